import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { build } from 'esbuild';
import express, { type Express, type RequestHandler } from 'express';
import { z } from 'zod';
import type { SimulatedCamera } from '../cameras/simulatedCamera';
import {
  CAMERA_COMMANDS,
  type CameraCommand,
  type SimulatorState,
} from './simulatorApi';

const PAGE_DIRECTORY = path.join(import.meta.dirname, 'page');

interface SimulatorOptions {
  /** The page and the app share an origin, because the server refuses passkeys from a cross-origin frame. */
  serveApp: RequestHandler;
  uploadDirectory: string;
  cameras: SimulatedCamera[];
  getState(): Promise<SimulatorState>;
}

async function runCameraCommand(
  camera: SimulatedCamera,
  command: CameraCommand,
): Promise<void> {
  switch (command) {
    case 'ring':
      return camera.pressDoorbell();
    case 'unplug':
    case 'replug':
      return camera.setPluggedIn(command === 'replug');
    case 'drainBattery':
    case 'chargeBattery':
      camera.state.batteryPct = command === 'drainBattery' ? 10 : 100;
      return;
    default:
      return camera.playAction(command);
  }
}

/** The inbox holds sign-in codes, so other websites must not reach it, even by DNS rebinding. */
const requireOwnOrigin: RequestHandler = (request, response, next) => {
  const isLoopback = ['localhost', '127.0.0.1'].includes(request.hostname);
  if (isLoopback && request.get('Sec-Fetch-Site') !== 'cross-site') {
    next();
  } else {
    response.sendStatus(403);
  }
};

async function bundlePageScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
    bundle: true,
    minify: true,
    jsx: 'automatic',
    write: false,
  });
  return outputFiles[0]!.text;
}

/** Serves the page that shows the app beside the inbox and the cameras' controls. */
export async function createSimulatorApp({
  serveApp,
  cameras,
  uploadDirectory,
  getState,
}: SimulatorOptions): Promise<Express> {
  const script = await bundlePageScript();
  const getCamera = (id: string): SimulatedCamera => {
    const camera = cameras.find(candidate => candidate.id === id);
    if (!camera) {
      throw new Error(`No simulated camera has the id ${id}`);
    }
    return camera;
  };

  return express()
    .get('/', (_request, response) =>
      response.sendFile('index.html', { root: PAGE_DIRECTORY }),
    )
    .get('/styles.css', (_request, response) =>
      response.sendFile('styles.css', { root: PAGE_DIRECTORY }),
    )
    .get('/main.js', (_request, response) => response.type('js').send(script))
    .use('/api', requireOwnOrigin)
    .get('/api/state', async (_request, response) =>
      response.json(await getState()),
    )
    .post(
      '/api/cameras/:id/commands/:command',
      async ({ params }, response) => {
        await runCameraCommand(
          getCamera(params.id),
          z.enum(CAMERA_COMMANDS).parse(params.command),
        );
        response.sendStatus(204);
      },
    )
    .post('/api/cameras/:id/video', async (request, response) => {
      const camera = getCamera(request.params.id);
      const videoPath = path.join(
        uploadDirectory,
        `upload-${cameras.indexOf(camera)}`,
      );
      await pipeline(request, createWriteStream(videoPath));
      await camera.playVideoFile(videoPath).then(
        () => response.sendStatus(204),
        () =>
          response
            .status(422)
            .type('text')
            .send('FFmpeg could not read that file as a video.'),
      );
    })
    .use(serveApp);
}
