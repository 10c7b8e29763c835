import { describe, expect, it } from 'vitest';
import { createNetworkManagerAdapter } from './networkManager';

const CREDENTIALS = { ssid: 'Home; $(reboot)', password: 'a "long" password' };

const createAdapter = (exitCode, output = '') =>
  createNetworkManagerAdapter(async () => ({ exitCode, output }));

describe('the NetworkManager adapter', () => {
  it.each([
    [0, '', null],
    [
      4,
      'Error: Connection activation failed: (7) Secrets were required, but not provided.',
      'wrongPassword',
    ],
    [
      4,
      'Error: Connection activation failed: (5) IP configuration could not be reserved.',
      'joinFailed',
    ],
    [10, "Error: No network with SSID 'Home' found.", 'networkNotFound'],
  ])('reads exit code %d with %j as %s', async (exitCode, output, expected) => {
    expect(await createAdapter(exitCode, output).joinNetwork(CREDENTIALS)).toBe(
      expected,
    );
  });

  it('joins a hidden network', async () => {
    const adapter = createNetworkManagerAdapter(async (_program, args) => ({
      exitCode:
        args.includes('hidden') && args.includes(CREDENTIALS.ssid) ? 0 : 10,
      output: '',
    }));

    expect(await adapter.joinNetwork(CREDENTIALS)).toBeNull();
  });

  it.each([
    [0, true],
    [1, false],
    ['ENOENT', true],
  ])(
    "reads nm-online's result %s as connected: %s",
    async (exitCode, expected) => {
      const { signal } = new AbortController();

      expect(await createAdapter(exitCode).hasNetworkConnection(signal)).toBe(
        expected,
      );
    },
  );
});
