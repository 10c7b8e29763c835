import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { MINUTE_MS } from '@lintel/domain';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createMonitoredHousehold,
  getLatestCase,
  requestHelp,
  signInStaff,
} from '../support/cases';
import { reportEvent } from '../support/events';
import { useTestServer } from '../support/useTestServer';

const { sia: IoBrokerReceiver } = createRequire(import.meta.url)(
  'iobroker.sia/build/lib/sia.js',
);

const ACCOUNT_NUMBER = 'A1B2C3';

async function startIoBrokerReceiver(hexKey: string) {
  const receiver = new IoBrokerReceiver({
    host: '127.0.0.1',
    port: 0,
    sockend: true,
  });
  receiver.setAccounts([
    {
      accountnumber: ACCOUNT_NUMBER,
      aes: hexKey !== '',
      hex: true,
      password: hexKey,
    },
  ]);
  const acceptedMessages: { id: string; data_message: string }[] = [];
  receiver.on('sia', message => message && acceptedMessages.push(message));
  // It writes each NAK twice, and the second write can meet a closed connection.
  receiver.on('error', () => {});
  receiver.serverStartTCP();
  await once(receiver.servertcp, 'listening');
  afterAll(() => {
    receiver.servertcp.close();
    receiver.serverudp.close();
  });
  return {
    url: `tcp://127.0.0.1:${receiver.servertcp.address().port}`,
    acceptedMessages,
  };
}

describe.each([
  ['plain', 0],
  ['AES-128', 16],
  ['AES-192', 24],
  ['AES-256', 32],
])('iobroker.sia, %s', async (_name, keyBytes) => {
  const hexKey = randomBytes(keyBytes).toString('hex');
  const { url, acceptedMessages } = await startIoBrokerReceiver(hexKey);
  // It does not implement NULL heartbeats.
  const server = await useTestServer({
    settings: {
      RECEIVER_URL: url,
      RECEIVER_KEY: hexKey,
      RECEIVER_HEARTBEAT_SEC: '0',
    },
  });
  const operator = await signInStaff(server, { role: 'operator' });
  const home = await createMonitoredHousehold(server, {
    devices: [{ placement: 'indoor' }],
  });
  await operator.call('setReceiverAccount', {
    params: { locationId: home.locationId },
    body: { accountNumber: ACCOUNT_NUMBER },
  });

  async function raiseConfirmedAlarm() {
    await reportEvent(home);
    const { params } = await getLatestCase(home);
    await operator.call('claimCase', { params });
    await operator.call('confirmAlarm', { params });
  }

  /** It leaves the server's clock 60 s ahead, so delivery also depends on reading the receiver's NAK. */
  async function raiseUnclaimedAlarm() {
    await reportEvent(home);
    await server.advanceTime(MINUTE_MS);
  }

  test.each([
    [
      'a police request',
      ['PA001', 'OC001'],
      () => requestHelp(home, { type: 'police' }),
    ],
    [
      'a fire request',
      ['FA002', 'FC002'],
      () => requestHelp(home, { type: 'fire' }),
    ],
    [
      'a medical request',
      ['MA003', 'OC003'],
      () => requestHelp(home, { type: 'medical' }),
    ],
    ['a confirmed alarm', ['BV004', 'BC004'], raiseConfirmedAlarm],
    ['an unclaimed alarm', ['BA004', 'BC004'], raiseUnclaimedAlarm],
  ])(
    'acknowledges %s and its cancellation',
    async (_caseName, expectedCodes, openCase) => {
      await openCase();
      await server.runSweeps();
      const { params, readCase } = await getLatestCase(home);
      await home.owner.call('cancelCase', { params });
      await server.runSweeps();

      expect((await readCase()).handOff).toEqual({
        state: 'received',
        cancelState: 'received',
      });
      expect(acceptedMessages.splice(0)).toMatchObject(
        expectedCodes.map(code => ({
          id: hexKey ? '*SIA-DCS' : 'SIA-DCS',
          data_message: `#${ACCOUNT_NUMBER}|Nri1/${code}`,
        })),
      );
    },
  );
});
