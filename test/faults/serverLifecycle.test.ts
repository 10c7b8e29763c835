import { MINUTE_MS } from '@lintel/domain';
import pg from 'pg';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runLocationTransaction } from '../../server/src/locations/locationTransaction';
import { requestHelp } from '../support/cases';
import { startDeployment } from '../support/deployment';
import { createHousehold, setMode } from '../support/household';
import { waitUntil } from '../support/waitUntil';
import { startPostgresCluster } from './support/postgresCluster';
import { useTeardown } from '../support/useTeardown';

const teardown = useTeardown();
const postgres = teardown.add(await startPostgresCluster());
const deployment = teardown.add(
  await startDeployment({ settings: { DATABASE_URL: postgres.url } }),
);
const [server] = deployment.servers;
const { db } = deployment.context;

function fetchStatus(path) {
  return fetch(server.url + path).then(
    response => response.status,
    () => null,
  );
}

describe('SIGTERM during a request', () => {
  let household, armingResult, exitCode;

  beforeAll(async () => {
    household = await createHousehold(deployment);
    const blocker = new pg.Client(postgres.url);
    await blocker.connect();
    await blocker.query('BEGIN; SELECT FROM locations FOR UPDATE');
    const arming = setMode(household.owner, household.location, 'away');
    await waitUntil('the request waits for the lock', () =>
      db.queryOptional(sql`SELECT FROM pg_locks WHERE NOT granted`),
    );

    const exit = server.kill('SIGTERM');
    await waitUntil(
      'the server refuses connections',
      async () => (await fetchStatus('/health')) === null,
    );
    await blocker.end();
    [armingResult, exitCode] = await Promise.all([arming, exit]);
  });
  afterAll(() => server.start());

  test('lets the request finish', () => {
    expect(armingResult.locationId).toBe(household.locationId);
  });

  test('marks its hubs offline at once', async () => {
    expect(await db.query(sql`SELECT online FROM devices`)).toEqual([
      { online: false },
    ]);
  });

  test('exits with code 0, and logs no warning or error', () => {
    expect(exitCode).toBe(0);
    expect(
      server.logLines.filter(line => !line.startsWith('{"level":30')),
    ).toEqual([]);
  });
});

describe('while PostgreSQL is down', () => {
  test('the server is alive but not ready, and becomes ready by itself', async () => {
    await postgres.stop('fast');
    expect([await fetchStatus('/health'), await fetchStatus('/ready')]).toEqual(
      [200, 503],
    );

    await postgres.start();
    await expect.poll(() => fetchStatus('/ready')).toBe(200);
  });

  test('SIGTERM still stops the server cleanly', async () => {
    await postgres.stop('fast');
    const exitCode = await server.kill('SIGTERM');
    await postgres.start();
    await server.start();

    expect(exitCode).toBe(0);
  });
});

test('invitations are mailed after PostgreSQL has restarted', async () => {
  const { owner, locationId } = await createHousehold(deployment);
  await postgres.stop('immediate');
  await postgres.start();

  await owner.call('inviteMember', {
    params: { locationId },
    body: { email: 'guest@example.com', role: 'member' },
  });

  await expect
    .poll(() => deployment.mail.mails.map(mail => mail.to), {
      timeout: MINUTE_MS,
    })
    .toContain('guest@example.com');
});

test(
  "a server that goes silent while it holds a home's lock does not block an emergency request",
  async () => {
    const household = await createHousehold(deployment);
    let emergency;

    // This process stands for that server: its transaction stays open until the request is answered.
    const transaction = runLocationTransaction(
      deployment.context,
      household.locationId,
      async () => {
        emergency = await requestHelp(household);
      },
    );

    await expect(transaction).rejects.toThrow();
    expect(await emergency.readCase()).toMatchObject({ status: 'requested' });
  },
  MINUTE_MS,
);
