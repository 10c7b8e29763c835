// Runs thousands of hubs for its parent process, whose apps would otherwise wait behind them.
import { setMaxListeners } from 'node:events';
import { createMediaClient } from '../../../hub/src/uplink/mediaClient';
import { startConfirmingHub } from '../../support/confirmingHub';
import { buildEventReport } from '../../support/events';
import type { FleetCommand, FleetHub, FleetHubState } from './hubFleet';

const { signal } = new AbortController();
setMaxListeners(0, signal);
let hubs: ReturnType<typeof startHub>[] = [];

function startHub({ uploadsSnapshot, ...credentials }: FleetHub) {
  const hub = Object.assign(startConfirmingHub(credentials), {
    serverUrl: credentials.serverUrl,
    seenDeviceIds: new Set<string>(),
  });
  hub.uplink.on('config', ({ devices }) =>
    devices.forEach(({ deviceId }) => hub.seenDeviceIds.add(deviceId)),
  );
  if (uploadsSnapshot) {
    hub.uplink.on('connect', () => {
      const { deviceId } = hub.configs[0]!;
      createMediaClient(credentials, signal)
        .uploadSnapshot(deviceId, Buffer.from(deviceId))
        .catch(() => {});
    });
  }
  return hub;
}

function handleCommand(command: FleetCommand) {
  switch (command.name) {
    case 'start':
      hubs = command.hubs.map(startHub);
      return;
    case 'skipRetryDelays':
      return hubs.forEach(({ uplink }) => uplink.skipRetryDelay());
    case 'reportEvents':
      return hubs
        .filter(({ serverUrl }) => serverUrl === command.serverUrl)
        .forEach(({ uplink, configs }) =>
          uplink.send({
            type: 'event',
            event: buildEventReport(configs[0]!.deviceId),
          }),
        );
    case 'countConnected':
      return hubs.filter(({ uplink }) => uplink.isConnected).length;
    case 'listStates':
      return hubs.map(({ configs, seenDeviceIds }): FleetHubState => ({
        configs,
        seenDeviceIds: [...seenDeviceIds],
      }));
  }
}

process.on('message', (command: FleetCommand) =>
  process.send!({ result: handleCommand(command) }),
);
process.on('disconnect', () => process.exit());
