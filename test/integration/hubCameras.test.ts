import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { listDevices } from '../support/household';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';
import { waitUntil } from '../support/waitUntil';

const PASSWORDS = ['a@b@', 'p@ss:/?#%0X%41^!'];

const server = await useTestServer();
const owner = await server.signIn();
const logLines: string[] = [];
const home = await useHomes(server.url).startHome(owner, {
  cameras: [...PASSWORDS.map(password => ({ password })), {}],
  logger: pino({ level: 'debug' }, { write: line => logLines.push(line) }),
});

function waitUntilOnlineIs(
  online: boolean,
  cameraIndex: number,
  timeoutMs?: number,
) {
  return waitUntil(
    `camera ${cameraIndex} has online: ${online}`,
    async () => {
      const devices = await listDevices(owner, home.location);
      return devices[cameraIndex]!.online === online && devices;
    },
    timeoutMs,
  );
}

describe.concurrent('a real hub', () => {
  test(
    'reports a camera whose frames stop as offline within 15 s, then reconnects',
    { timeout: 60_000 },
    async () => {
      const { state } = home.cameras[2]!;
      state.stalled = true;
      await waitUntilOnlineIs(false, 2, 15_000);
      state.stalled = false;

      expect((await waitUntilOnlineIs(true, 2))[2]).toMatchObject({
        confirmed: true,
      });
    },
  );

  describe('with unplugged cameras', { concurrent: false }, () => {
    test('keeps the last picture of one, and leaves the other online', async () => {
      home.cameras[0]!.setPluggedIn(false);
      const [unplugged, other] = await waitUntilOnlineIs(false, 0);

      expect(unplugged!.snapshot).not.toBeNull();
      expect(other).toMatchObject({ online: true, confirmed: true });
    });

    test('logs their failures without a password, raw or encoded', async () => {
      for (const [index, password] of PASSWORDS.entries()) {
        home.cameras[index]!.setPluggedIn(false);
        await waitUntilOnlineIs(false, index);
        const log = logLines.join('');

        expect(log).toContain('Stream failed');
        expect(log).not.toContain(password);
        expect(log).not.toContain(encodeURIComponent(password));
      }
    });
  });
});
