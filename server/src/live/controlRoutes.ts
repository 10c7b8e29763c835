import {
  getControlsCommand,
  MAX_TALK_MESSAGE_BYTES,
  routes,
  setControlCommand,
  TALK_SOCKET_PATH,
} from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { sendDeviceCommand } from './liveService';
import { TalkSession } from './talkSession';

export function registerCameraControls(host: FeatureHost): void {
  const { handleRoute, sockets } = host;
  handleRoute(routes.getControls, ({ params }) =>
    sendDeviceCommand(host, getControlsCommand, params),
  );
  handleRoute(routes.setSiren, ({ params, body }) =>
    sendDeviceCommand(host, setControlCommand, {
      ...params,
      ...body,
      control: 'siren',
    }),
  );
  handleRoute(routes.setLight, ({ params, body }) =>
    sendDeviceCommand(host, setControlCommand, {
      ...params,
      ...body,
      control: 'light',
    }),
  );
  sockets.addEndpoint({
    path: TALK_SOCKET_PATH,
    maxMessageBytes: MAX_TALK_MESSAGE_BYTES,
    // The first message authenticates.
    authorize: async () => null,
    accept: socket => new TalkSession(host, socket).start(),
  });
}
