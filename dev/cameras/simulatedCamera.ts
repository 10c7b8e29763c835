import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { CameraLogin } from '@lintel/domain';
import express from 'express';
import type { CameraContext, CameraState } from './cameraContext';
import {
  CAMERA_MODELS,
  type CameraModel,
  type CameraModelName,
} from './cameraModels';
import { listenOnLoopback } from './loopbackListener';
import { createOnvifRouter } from './onvif/onvifRouter';
import { createRtspServer } from './rtsp/rtspServer';
import type { SceneName } from './scenes/backgrounds';
import { createDahuaRouter } from './vendors/dahuaRouter';
import { createReolinkRouter } from './vendors/reolinkRouter';
import {
  type ActionControls,
  createActionControls,
} from './video/actionControls';
import { ClipPlayer } from './video/clipPlayer';
import { type Clip, loadSceneClip, loadVideoFileClip } from './video/clips';

export interface SimulatedCameraOptions {
  model?: CameraModelName;
  scene?: SceneName;
  /** Loops in place of the empty scene. */
  videoFile?: string;
  password?: string;
  /** Fixed ports let a hub find the camera again after a restart. The default is a free port. */
  rtspPort?: number;
  httpPort?: number;
}

export interface SimulatedCamera extends ActionControls {
  id: string;
  model: CameraModel;
  /** What a user enters in Add Device. */
  login: CameraLogin;
  onvifUrl: string;
  mainStreamUrl: string;
  subStreamUrl: string;
  state: CameraState;
  playVideoFile(videoFile: string): Promise<void>;
  pressDoorbell(): void;
  setPluggedIn(pluggedIn: boolean): void;
  /** Drops event subscriptions and API sessions without telling their clients. */
  forgetSubscriptions(): void;
  close(): Promise<void>;
}

function createInitialState(): CameraState {
  return {
    batteryPct: 82,
    clockOffsetMs: 0,
    stalled: false,
    videoEncoding: 'H264',
    onvifAuthentication: 'wsSecurity',
    pluggedIn: true,
    sirenOn: false,
    lightOn: false,
    eventSubscriptionCount: 0,
    subscriptionRenewalCount: 0,
    talkChannelCount: 0,
    talkSamples: [],
  };
}

function createHttpServer(camera: CameraContext, rtspOrigin: string): Server {
  const { protocol } = camera.model;
  const app = express();
  if (protocol !== 'rtsp') {
    app.use(createOnvifRouter(camera, rtspOrigin));
  }
  if (protocol === 'reolink') {
    app.use(createReolinkRouter(camera));
  }
  if (protocol === 'dahua') {
    app.use(createDahuaRouter(camera));
  }
  return createServer(app);
}

export async function startSimulatedCamera(
  options: SimulatedCameraOptions = {},
): Promise<SimulatedCamera> {
  const { scene = 'porch', videoFile, password = 'camera-password' } = options;
  const username = 'admin';
  const model: CameraModel = CAMERA_MODELS[options.model ?? 'onvifCamera'];
  const state = createInitialState();
  const events: CameraContext['events'] = new EventEmitter();
  const loadIdleClip = (hasParcel: boolean): Promise<Clip> =>
    videoFile
      ? loadVideoFileClip(videoFile)
      : loadSceneClip({ scene, hasParcel });
  const player = new ClipPlayer(await loadIdleClip(false));
  const camera = { model, username, password, state, player, events };

  const rtspServer = createRtspServer(camera);
  const rtsp = await listenOnLoopback(rtspServer, state, options.rtspPort);
  const rtspOrigin = `rtsp://${rtsp.authority}`;
  const httpServer = createHttpServer(camera, rtspOrigin);
  const http = await listenOnLoopback(httpServer, state, options.httpPort);
  const onvifUrl = `http://${http.authority}/onvif/device_service`;
  const mainStreamUrl = `${rtspOrigin}/main`;
  const address = model.protocol === 'rtsp' ? mainStreamUrl : onvifUrl;

  return {
    id: randomUUID(),
    model,
    login: { address, username, password },
    onvifUrl,
    mainStreamUrl,
    subStreamUrl: `${rtspOrigin}/sub`,
    state,
    ...createActionControls(player, scene, loadIdleClip),
    async playVideoFile(path) {
      await player.playClip(await loadVideoFileClip(path));
    },
    pressDoorbell() {
      // Like many real doorbells, it ignores its button during a call.
      if (state.talkChannelCount === 0) {
        player.playChime();
        events.emit('ring');
      }
    },
    setPluggedIn(pluggedIn) {
      state.pluggedIn = pluggedIn;
      if (!pluggedIn) {
        Object.assign(state, { sirenOn: false, lightOn: false });
        rtsp.dropConnections();
        http.dropConnections();
        events.emit('forgetSubscriptions');
      }
    },
    forgetSubscriptions() {
      events.emit('forgetSubscriptions');
    },
    async close() {
      player.close();
      await Promise.all([rtsp.close(), http.close()]);
    },
  };
}
