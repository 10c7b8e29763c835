import type { DeviceConfig } from '@lintel/domain';
import { pino } from 'pino';
import { CommandRegistry } from '../../hub/src/uplink/commandRegistry';
import type { ServerCredentials } from '../../hub/src/uplink/serverSocket';
import { Uplink } from '../../hub/src/uplink/uplink';
import { buildDeviceStatus } from './scriptedHub';

const logger = pino({ level: 'silent' });
const commands = new CommandRegistry();

/**
 * The hub's real uplink, with its timeouts and backoff, without cameras. It confirms every
 * configuration, and is light enough to run 10,000 times in one process.
 */
export function startConfirmingHub(credentials: ServerCredentials) {
  const controller = new AbortController();
  const uplink = new Uplink({ credentials, commands, logger });
  const stopped = uplink.run(controller.signal);
  const hub = {
    uplink,
    configs: [] as DeviceConfig[],
    async close() {
      controller.abort();
      await stopped;
    },
  };
  uplink.on('config', ({ devices }) => {
    hub.configs = devices;
    uplink.send({
      type: 'status',
      devices: devices.map(config => buildDeviceStatus(config)),
    });
  });
  return hub;
}
