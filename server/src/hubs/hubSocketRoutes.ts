import {
  HUB_SOCKET_PATH,
  MAX_HUB_MESSAGE_BYTES,
  SECOND_MS,
} from '@lintel/domain';
import { authenticateHub } from '../access/accessService';
import { hubConfigChanged } from '../core/changes';
import { busReconnected } from '../core/db/bus';
import { readBearerToken } from '../core/tokens';
import type { FeatureHost } from '../featureHost';
import { readTextBody } from '../http/requestBody';
import {
  FORWARDED_COMMAND_PATH,
  runForwardedCommand,
} from './hubCommandService';
import { serverEvicted } from './serverRegistryService';

export function registerHubSocket({
  context,
  hubs,
  sockets,
  router,
  addSweep,
  onClose,
}: FeatureHost): void {
  sockets.addEndpoint({
    path: HUB_SOCKET_PATH,
    maxMessageBytes: MAX_HUB_MESSAGE_BYTES,
    authorize: request =>
      hubs.limitConnectionWork(() =>
        authenticateHub(context, readBearerToken(request)),
      ),
    accept: (socket, { hubId }) => hubs.acceptSocket(socket, hubId),
  });
  router.post(
    FORWARDED_COMMAND_PATH,

    async (request, response) => {
      response.json({
        result: await runForwardedCommand(
          context,
          hubs,
          await readTextBody(request),
        ),
      });
    },
  );

  context.bus.subscribe(hubConfigChanged, ({ hubId }) =>
    hubs.pushConfig(hubId),
  );
  context.bus.subscribe(busReconnected, () => hubs.pushAllConfigs());
  context.bus.subscribe(serverEvicted, ({ serverId }) => {
    if (serverId === context.serverId) {
      hubs.disconnectAll();
    }
  });

  addSweep({
    name: 'hubDisconnects',
    intervalMs: 2 * SECOND_MS,
    run: () => hubs.retryFailedDisconnects(),
  });
  onClose(() => hubs.close());
}
