import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@lintel/domain';
import { afterAll, beforeEach } from 'vitest';
import { startLoopbackReceiver } from '../../dev/receiver/loopbackReceiver';
import { createMonitoredHousehold, signInStaff } from './cases';
import { useTestServer } from './useTestServer';

/** A server with a primary and a backup alarm receiver, which both acknowledge when a test starts. */
export async function useReceivers() {
  const key = randomBytes(16);
  const primary = await startLoopbackReceiver(key);
  const backup = await startLoopbackReceiver(key);
  afterAll(() => Promise.all([primary.close(), backup.close()]));
  const server = await useTestServer({
    settings: {
      RECEIVER_URL: primary.url,
      RECEIVER_BACKUP_URL: backup.url,
      RECEIVER_KEY: key.toString('hex'),
    },
  });
  const operator = await signInStaff(server, { role: 'operator' });

  function setResponses(response: typeof primary.response) {
    primary.response = backup.response = response;
  }

  beforeEach(async () => {
    setResponses('ACK');
    primary.clock = backup.clock = server.clock;
    // The next heartbeats reset what the server knows of both receivers.
    await server.advanceTime(MINUTE_MS);
  });

  async function createHome(
    options?: Parameters<typeof createMonitoredHousehold>[1],
  ) {
    const home = await createMonitoredHousehold(server, options);
    const accountNumber = randomBytes(6).toString('hex').toUpperCase();
    await operator.call('setReceiverAccount', {
      params: { locationId: home.locationId },
      body: { accountNumber },
    });

    /** What `receiver` got for this home, once everything that is due has been sent: "PA001 ACK". */
    async function listSignals(receiver = primary) {
      await server.runSweeps();
      return receiver.messages
        .filter(({ account }) => account === accountNumber)
        .map(({ data, response }) => `${data.split('/')[1]} ${response}`);
    }
    return { ...home, accountNumber, listSignals };
  }

  return { server, primary, backup, operator, setResponses, createHome };
}
