import express, { type Router } from 'express';
import type { CameraContext } from '../cameraContext';
import { HTTP_CHALLENGE, isDigestValid } from '../digestVerifier';
import { createDeviceOperations } from './deviceService';
import { createEventOperations } from './eventService';
import { createMediaOperations } from './mediaService';
import { buildEnvelope, buildFault, isAuthorized, parseEnvelope } from './soap';

const CONTENT_TYPE = 'application/soap+xml';

export function createOnvifRouter(
  camera: CameraContext,
  rtspOrigin: string,
): Router {
  const operations = {
    ...createDeviceOperations(camera),
    ...createMediaOperations(camera, rtspOrigin),
    ...createEventOperations(camera),
  };

  async function runOperation(request: express.Request): Promise<string> {
    const envelope = parseEnvelope(request.body);
    const [name = '', parameters = {}] = Object.entries(envelope.Body)[0] ?? [];
    const requiresToken =
      camera.state.onvifAuthentication === 'wsSecurity' &&
      name !== 'GetSystemDateAndTime';
    if (requiresToken && !isAuthorized(camera, envelope)) {
      return buildFault('NotAuthorized', 'Sender not Authorized');
    }
    const origin = `http://${request.host}`;
    return (
      operations[name]?.({ origin, path: request.path, parameters }) ??
      buildFault('ActionNotSupported', 'Optional action not implemented')
    );
  }

  return express
    .Router()
    .post(
      '/onvif/*service',
      express.text({ type: CONTENT_TYPE }),
      async (request, response) => {
        if (
          camera.state.onvifAuthentication === 'httpDigest' &&
          !isDigestValid(camera, request.method, request.get('authorization'))
        ) {
          response.status(401).set('WWW-Authenticate', HTTP_CHALLENGE).end();
          return;
        }
        const body = await runOperation(request);
        response
          .status(body.startsWith('<env:Fault>') ? 400 : 200)
          .type(CONTENT_TYPE)
          .send(buildEnvelope(body));
      },
    );
}
