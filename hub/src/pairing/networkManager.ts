import { execFile } from 'node:child_process';
import { HOTSPOT_ADDRESS, type WifiFailure } from '@lintel/domain';
import type { WifiAdapter } from './pairingEnvironment';

const HOTSPOT_PROFILE = 'lintel-hotspot';
const CLIENT_PROFILE = 'lintel-wifi';
const STARTUP_TIMEOUT_SEC = 30;
const JOIN_TIMEOUT_SEC = 45;
const NM_ONLINE_OFFLINE = 1;
const NMCLI_NOT_FOUND = 10;

interface ProgramResult {
  /** An errno name such as `ENOENT` when the program did not run. */
  exitCode: number | string;
  output: string;
}

type ProgramRunner = (
  program: string,
  args: string[],
  signal?: AbortSignal,
) => Promise<ProgramResult>;

/** Never rejects, because execFile's error quotes the arguments, which include passwords. */
export const runProgram: ProgramRunner = (program, args, signal) =>
  new Promise(resolve => {
    const env = { ...process.env, LC_ALL: 'C.UTF-8', LANGUAGE: 'C' };
    execFile(program, args, { env, signal }, (error, stdout, stderr) =>
      resolve({
        exitCode: error ? (error.code ?? 1) : 0,
        output: stdout + stderr,
      }),
    );
  });

function classifyJoinFailure({ exitCode, output }: ProgramResult): WifiFailure {
  if (exitCode === NMCLI_NOT_FOUND) {
    return 'networkNotFound';
  }
  // After a failed handshake, NetworkManager asks for the password again.
  return /Secrets were required|802-11-wireless-security\.psk/.test(output)
    ? 'wrongPassword'
    : 'joinFailed';
}

export function createNetworkManagerAdapter(run: ProgramRunner): WifiAdapter {
  async function runRequiredCommand(args: string[]): Promise<void> {
    const { exitCode, output } = await run('nmcli', args);
    if (exitCode !== 0) {
      throw new Error(`nmcli exited with ${exitCode}: ${output.trim()}`);
    }
  }

  async function deleteProfile(name: string): Promise<void> {
    await run('nmcli', ['connection', 'delete', 'id', name]);
  }

  return {
    async hasNetworkConnection(signal) {
      // A hotspot that a crash left open would count as a connection.
      await deleteProfile(HOTSPOT_PROFILE);
      const args = ['--quiet', `--timeout=${STARTUP_TIMEOUT_SEC}`];
      const { exitCode } = await run('nm-online', args, signal);
      // Without NetworkManager, as in a container, the host provides the network.
      return exitCode !== NM_ONLINE_OFFLINE;
    },

    async startHotspot({ ssid, password }) {
      const properties = {
        'connection.id': HOTSPOT_PROFILE,
        'connection.autoconnect': 'no',
        'wifi.mode': 'ap',
        'wifi.band': 'bg',
        'wifi.ssid': ssid,
        'wifi-sec.key-mgmt': 'wpa-psk',
        'wifi-sec.proto': 'rsn',
        'wifi-sec.pairwise': 'ccmp',
        'wifi-sec.group': 'ccmp',
        'wifi-sec.psk': password,
        'ipv4.method': 'shared',
        'ipv4.addresses': `${HOTSPOT_ADDRESS.host}/24`,
      };
      await runRequiredCommand([
        ...['connection', 'add', 'save', 'no', 'type', 'wifi'],
        ...Object.entries(properties).flat(),
      ]);
      await runRequiredCommand(['connection', 'up', 'id', HOTSPOT_PROFILE]);
    },

    stopHotspot: () => deleteProfile(HOTSPOT_PROFILE),

    async joinNetwork({ ssid, password }) {
      // The radio could not scan while it was a hotspot.
      await run('nmcli', ['device', 'wifi', 'list', '--rescan', 'yes']);
      const args = [
        ...['--wait', String(JOIN_TIMEOUT_SEC)],
        ...['device', 'wifi', 'connect', ssid, 'name', CLIENT_PROFILE],
        ...(password ? ['password', password] : []),
      ];
      let result = await run('nmcli', args);
      if (result.exitCode === NMCLI_NOT_FOUND) {
        result = await run('nmcli', [...args, 'hidden', 'yes']);
      }
      return result.exitCode === 0 ? null : classifyJoinFailure(result);
    },

    forgetNetwork: () => deleteProfile(CLIENT_PROFILE),
  };
}
