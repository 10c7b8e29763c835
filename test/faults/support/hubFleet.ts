import { once } from 'node:events';
import path from 'node:path';
import type { DeviceConfig } from '@lintel/domain';
import type { ServerCredentials } from '../../../hub/src/uplink/serverSocket';
import { startProcess } from '../../support/childProcess';

export interface FleetHub extends ServerCredentials {
  /** After each connect, as a real hub does. The picture's bytes are the device's id. */
  uploadsSnapshot: boolean;
}

export interface FleetHubState {
  configs: DeviceConfig[];
  /** The devices of every configuration that the hub has received. */
  seenDeviceIds: string[];
}

export type FleetCommand =
  | { name: 'start'; hubs: FleetHub[] }
  | { name: 'reportEvents'; serverUrl: string }
  | { name: 'skipRetryDelays' | 'countConnected' | 'listStates' };

/** Controls a process that runs hubFleetMain.ts. Send one command at a time. */
export async function startHubFleet(hubs: FleetHub[]) {
  const { child, close } = await startProcess(
    process.execPath,
    ['--import', 'tsx', path.join(import.meta.dirname, 'hubFleetMain.ts')],
    {
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  async function sendCommand<Result>(command: FleetCommand): Promise<Result> {
    child.send(command);
    const [{ result }] = await once(child, 'message');
    return result;
  }

  await sendCommand({ name: 'start', hubs });
  return {
    skipRetryDelays: () => sendCommand({ name: 'skipRetryDelays' }),
    /** Every hub of that server reports one event, and does not repeat it. */
    reportEvents: (serverUrl: string) =>
      sendCommand({ name: 'reportEvents', serverUrl }),
    countConnected: () => sendCommand<number>({ name: 'countConnected' }),
    listStates: () => sendCommand<FleetHubState[]>({ name: 'listStates' }),
    close,
  };
}
