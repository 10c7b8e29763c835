import express, { type Request, type Response, type Router } from 'express';
import type { CameraContext } from '../cameraContext';
import { HTTP_CHALLENGE, isDigestValid } from '../digestVerifier';

/** One press produces several events. */
const RING_EVENTS = [
  'Code=CallNoAnswered;action=Start;index=0',
  'Code=_DoTalkAction_;action=Pulse;index=0;data={\n   "Action" : "Invite",\n   "CallID" : "1"\n}\n',
  'Code=_DoTalkAction_;action=Pulse;index=0;data={\n   "Action" : "Hangup",\n   "CallID" : "1"\n}\n',
];

function streamEvents(
  { events, state }: CameraContext,
  request: Request,
  response: Response,
): void {
  const writePart = (text: string): void => {
    response.write(
      `--myboundary\r\nContent-Type: text/plain\r\nContent-Length: ${text.length}\r\n\r\n${text}\r\n\r\n`,
    );
  };
  const writeRing = (): void => RING_EVENTS.forEach(writePart);
  const heartbeatMs = Number(request.query.heartbeat ?? 60) * 1000;
  const heartbeat = setInterval(() => writePart('Heartbeat'), heartbeatMs);
  const endStream = (): void => {
    clearInterval(heartbeat);
    events.off('ring', writeRing).off('forgetSubscriptions', endStream);
    state.eventSubscriptionCount--;
    response.off('close', endStream).end();
  };

  response.type('multipart/x-mixed-replace; boundary=myboundary');
  response.on('close', endStream).flushHeaders();
  events.on('ring', writeRing).on('forgetSubscriptions', endStream);
  state.eventSubscriptionCount++;
}

function controlOutputs(
  { model, state }: CameraContext,
  { query }: Request,
  response: Response,
): void {
  const hasLight = model.features.includes('light');
  const hasSiren = model.features.includes('siren');
  if (!hasLight && !hasSiren) {
    response.status(400).send('Error\r\nBad Request!\r\n');
  } else if (query.action === 'getCaps') {
    response.send(
      `caps.SupportControlLight=${Number(hasLight)}\r\ncaps.SupportControlSpeaker=${Number(hasSiren)}\r\n`,
    );
  } else {
    const output = query['info[0].Type'] === '1' ? 'lightOn' : 'sirenOn';
    state[output] = query['info[0].IO'] === '1';
    response.send('OK\r\n');
  }
}

export function createDahuaRouter(camera: CameraContext): Router {
  const deviceClass = camera.model.features.includes('ring') ? 'DB' : 'IPC';
  return express
    .Router()
    .use('/cgi-bin', (request, response, next) => {
      response.type('text/plain');
      if (isDigestValid(camera, request.method, request.get('authorization'))) {
        next();
      } else {
        response.status(401).set('WWW-Authenticate', HTTP_CHALLENGE).end();
      }
    })
    .get('/cgi-bin/magicBox.cgi', (_request, response) => {
      response.send(`class=${deviceClass}\r\n`);
    })
    .get('/cgi-bin/coaxialControlIO.cgi', (request, response) =>
      controlOutputs(camera, request, response),
    )
    .get('/cgi-bin/eventManager.cgi', (request, response) =>
      streamEvents(camera, request, response),
    );
}
