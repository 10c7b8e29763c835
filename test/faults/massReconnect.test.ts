import { MINUTE_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../dev/api/apiClient';
import { updateDesiredConfigs } from '../../server/src/devices/deviceStateQueries';
import { updateCurrentModes } from '../../server/src/modes/armingQueries';
import { insertBulkHouseholds } from '../support/bulkHouseholds';
import { requestHelp } from '../support/cases';
import { startDeployment } from '../support/deployment';
import { useTeardown } from '../support/useTeardown';
import { startHubFleet } from './support/hubFleet';
import { startReadingApp, storeOwnPictures } from './support/readingApp';

const HUB_COUNT = 10_000;
const UPLOADING_HUB_COUNT = 400;
const APP_COUNT = 20;
const RECONNECT_TIMEOUT_MS = 5 * MINUTE_MS;

const teardown = useTeardown();
const deployment = teardown.add(
  await startDeployment({
    serverCount: 2,
    settings: { DATABASE_POOL_SIZE: '10' },
  }),
);
const { servers, context } = deployment;
const households = await insertBulkHouseholds(context, HUB_COUNT);
let fleet, apps, hubStates;

/** Neighbours get different modes, so that a mix-up shows. */
const getModeKind = index => ['away', 'home', 'disarmed'][index % 3];
const listIds = text =>
  text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

/** A killed server's hubs count as connected for some seconds, so the hubs are asked too. */
function waitUntilAllConfirmed() {
  return vi.waitFor(
    async () => {
      expect(await fleet.countConnected()).toBe(HUB_COUNT);
      expect(
        await context.db.queryOne(
          sql`SELECT count(*) FROM devices WHERE online AND reported_version = desired_version`,
        ),
      ).toEqual({ count: HUB_COUNT });
    },
    { timeout: RECONNECT_TIMEOUT_MS, interval: 250 },
  );
}

function changeEveryMode() {
  const selections = households.map(({ locationId, modeIds }, index) => ({
    locationId,
    modeId: modeIds[getModeKind(index)],
  }));
  return context.db.runTransaction(async tx => {
    await updateCurrentModes(tx, selections, 'user', new Date());
    await updateDesiredConfigs(
      tx,
      selections.map(({ locationId }) => locationId),
      new Date(),
    );
  });
}

beforeAll(async () => {
  const appHouseholds = households.filter(
    (_household, index) => index % (HUB_COUNT / APP_COUNT) === 0,
  );
  await Promise.all(
    appHouseholds.map(household => storeOwnPictures(deployment.url, household)),
  );
  fleet = teardown.add(
    await startHubFleet(
      households.map(({ hubToken }, index) => ({
        serverUrl: servers[index % 2].url,
        token: hubToken,
        uploadsSnapshot: index % (HUB_COUNT / UPLOADING_HUB_COUNT) === 0,
      })),
    ),
  );
  await waitUntilAllConfirmed();

  await Promise.all(servers.map(server => server.kill('SIGKILL')));
  await changeEveryMode();
  await Promise.all(servers.map(server => server.start()));

  apps = appHouseholds.map((household, index) =>
    startReadingApp(servers[index % 2].url, household),
  );
  await fleet.skipRetryDelays();
  await waitUntilAllConfirmed().finally(() =>
    Promise.all(apps.map(app => app.close())),
  );
  hubStates = await fleet.listStates();
}, 3 * RECONNECT_TIMEOUT_MS);

describe(`after ${HUB_COUNT} hubs reconnect at once while apps read`, () => {
  test("every hub runs its home's mode", () => {
    const mismatches = hubStates.filter(
      ({ configs }, index) =>
        configs[0].motion !== (getModeKind(index) !== 'disarmed'),
    );
    expect(mismatches).toEqual([]);
  });

  test('every hub was sent its own devices only', () => {
    expect(hubStates.map(hub => hub.seenDeviceIds)).toEqual(
      households.map(household => household.deviceIds),
    );
  });

  test('no read failed', () => {
    expect(apps.flatMap(app => app.errors)).toEqual([]);
  });

  test("no answer, picture or socket message had another household's data", () => {
    const householdsById = new Map(
      households.flatMap(household =>
        listIds(JSON.stringify(household)).map(id => [id, household]),
      ),
    );
    for (const { household, answers } of apps) {
      const mentionedHouseholds = listIds(answers.join()).flatMap(
        id => householdsById.get(id) ?? [],
      );
      expect(new Set(mentionedHouseholds)).toEqual(new Set([household]));
    }
  });
});

describe(`when the ${HUB_COUNT / 2} hubs of one server report an event at once`, () => {
  beforeAll(async () => {
    await fleet.reportEvents(servers[0].url);
  });

  test('an emergency request succeeds', async () => {
    const [{ sessionToken, locationId }] = households;
    const { readCase } = await requestHelp({
      owner: new ApiClient(servers[0].url, sessionToken),
      locationId,
    });
    expect(await readCase()).toMatchObject({ status: 'requested' });
  });

  test('every event is stored at the first attempt', async () => {
    await expect
      .poll(() => context.db.queryOne(sql`SELECT count(*) FROM events`), {
        timeout: 2 * MINUTE_MS,
        interval: 250,
      })
      .toEqual({ count: APP_COUNT + HUB_COUNT / 2 });
  });
});
