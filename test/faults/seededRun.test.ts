import path from 'node:path';
import {
  BUILT_IN_MODE_NAMES,
  type CameraEvent,
  getDefaultDeviceRule,
  MINUTE_MS,
} from '@lintel/domain';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { downloadBytes } from '../support/clips';
import { listDevices } from '../support/household';
import { listMediaFiles } from '../support/mediaFiles';
import {
  decodeClips,
  downloadClip,
  readCases,
  readFeed,
} from './seededRun/outcome';
import {
  MIN_EVENT_COUNT,
  MIN_FAULT_COUNT,
  runDelayedSweeps,
  runSeededFaults,
} from './seededRun/run';
import { startSystem, type System } from './seededRun/system';
import type { HomeWorkload } from './seededRun/workload';
import { useTeardown } from '../support/useTeardown';

const SEED = process.env.FAULT_SEED ?? '1';
const FRAMES_PER_CHUNK = 10;

const teardown = useTeardown();
const feeds = new Map<HomeWorkload, CameraEvent[]>();
let system: System;
let run: Awaited<ReturnType<typeof runSeededFaults>>;

const listSortedIds = (items: { id: string }[]) =>
  items.map(({ id }) => id).sort();

function selectRows(statement) {
  return system.deployment.context.db.query(statement);
}

async function listScheduledModeKinds({ home }: HomeWorkload) {
  const rows = await selectRows(sql`
    SELECT mode_kind AS kind FROM mode_changes
    WHERE location_id = ${home.locationId} AND source = 'schedule' ORDER BY id`);
  return rows.map(({ kind }) => kind);
}

function listSpooledEvents(workload: HomeWorkload) {
  return feeds
    .get(workload)!
    .filter(({ id }) => workload.home.hub.spooledChunkCounts.has(id));
}

beforeAll(async () => {
  system = await startSystem(teardown);
  run = await runSeededFaults(system, SEED);
  for (const workload of run.workloads) {
    feeds.set(workload, await readFeed(workload));
  }
  console.info(
    `Seed ${SEED}: ${run.eventCount} events, ${run.faultKinds.length} faults`,
  );
}, 20 * MINUTE_MS);

describe(`after ${MIN_EVENT_COUNT} events and ${MIN_FAULT_COUNT} faults`, () => {
  test('every spooled event is in its Feed exactly once', () => {
    for (const workload of run.workloads) {
      expect(listSortedIds(listSpooledEvents(workload))).toEqual(
        [...workload.home.hub.spooledChunkCounts.keys()].sort(),
      );
    }
  });

  test('no Feed has an event that its hub did not record', () => {
    for (const [{ requestedEventIds }, feed] of feeds) {
      expect(feed.filter(({ id }) => !requestedEventIds.has(id))).toEqual([]);
    }
  });

  test('no event is left uploading', () => {
    const events = [...feeds.values()].flat();
    expect(events.filter(({ clipState }) => clipState === 'uploading')).toEqual(
      [],
    );
  });

  test('every spooled event has its own thumbnail', async () => {
    await Promise.all(
      run.workloads.map(async workload => {
        for (const { id, thumbUrl } of listSpooledEvents(workload)) {
          expect(String(await downloadBytes(thumbUrl))).toBe(id);
        }
      }),
    );
  });

  test('every spooled event has its own playable clip, with all that was spooled', async () => {
    const clips: Buffer[] = [];
    let totalFrameCount = 0;
    await Promise.all(
      run.workloads.map(async workload => {
        for (const event of listSpooledEvents(workload)) {
          const { content, frameCount } = await downloadClip(workload, event);
          const chunkCount = workload.home.hub.spooledChunkCounts.get(
            event.id,
          )!;
          expect(content.includes(event.id), event.id).toBe(true);
          expect(frameCount, event.id).toBeGreaterThanOrEqual(
            chunkCount * FRAMES_PER_CHUNK,
          );
          clips.push(content);
          totalFrameCount += frameCount;
        }
      }),
    );

    expect(await decodeClips(clips)).toMatchObject({
      errors: '',
      frameCount: totalFrameCount,
    });
  });

  test('every due alert was shown once, and no other', async () => {
    for (const { home } of run.workloads) {
      // A doorbell notifies in every built-in mode, an indoor camera only in Armed Away.
      const dueEvents = await selectRows(sql`
        SELECT id FROM events WHERE device_id = ${home.doorbellId}
          OR (device_id = ${home.indoorCameraId} AND mode_name = ${BUILT_IN_MODE_NAMES.away})`);
      expect(home.phone.listNotifiedEventIds().sort()).toEqual(
        listSortedIds(dueEvents),
      );
    }
  });

  test('every schedule rule fired once', async () => {
    for (const workload of run.workloads) {
      // The last rule may be due only now.
      await expect
        .poll(() => listScheduledModeKinds(workload), {
          timeout: 2 * MINUTE_MS,
        })
        .toEqual(workload.scheduleRules.map(({ kind }) => kind));
    }
  });

  test('every device runs the mode that was set last, and has confirmed it', async () => {
    for (const workload of run.workloads) {
      const { owner, location, hub } = workload.home;
      const expectedConfigs = (await listDevices(owner, location)).map(
        device => {
          const { notify, ...config } = getDefaultDeviceRule(
            workload.finalModeKind,
            device,
          );
          return config;
        },
      );

      await expect.poll(() => hub.configs).toMatchObject(expectedConfigs);
      await expect
        .poll(() => listDevices(owner, location))
        .toMatchObject([{ confirmed: true }, { confirmed: true }]);
    }
  });

  test('no emergency case is lost or doubled', async () => {
    for (const workload of run.workloads) {
      const cases = (await readCases(workload)).filter(
        ({ type }) => type !== 'alarm',
      );
      expect(new Map(cases.map(({ id, status }) => [id, status]))).toEqual(
        workload.caseStatuses,
      );
    }
  });

  test('the alarm centre received every emergency case that is still open', async () => {
    const cases = (await Promise.all(run.workloads.map(readCases))).flat();
    const openCases = cases.filter(
      ({ type, status }) => type !== 'alarm' && status === 'requested',
    );
    expect(
      openCases.filter(({ handOff }) => handOff?.state !== 'received'),
    ).toEqual([]);
  });

  test('all people seen in Armed Away are in one alarm case, where nobody disarmed', async () => {
    for (const { home } of run.workloads.filter(
      ({ isScheduled }) => isScheduled,
    )) {
      const caseIds = await selectRows(sql`
        SELECT DISTINCT c.case_id AS id FROM events e LEFT JOIN case_events c ON c.event_id = e.id
        WHERE e.location_id = ${home.locationId} AND 'person' = ANY(e.labels)
          AND e.mode_name = ${BUILT_IN_MODE_NAMES.away}`);
      expect(caseIds).toEqual([{ id: expect.any(String) }]);
    }
  });
});

describe('20 minutes later', () => {
  beforeAll(() => runDelayedSweeps(system));

  test('every ring was mailed to the member who has no phone', () => {
    for (const [{ home }, feed] of feeds) {
      const rings = feed.filter(({ labels }) => labels.includes('ring'));
      const mails = system.deployment.mail.mails.filter(
        ({ to, subject }) =>
          to === home.member.user.email &&
          subject === 'Someone rang at Front Door',
      );
      // A mail is sent again if its server was killed before it could record the delivery.
      expect(mails.length).toBeGreaterThanOrEqual(rings.length);
    }
  });

  test('storage holds exactly the files that the database names', async () => {
    const fileNames = (await listMediaFiles(system.storage)).map(file =>
      path.basename(file),
    );
    expect(fileNames.sort()).toEqual(
      listSortedIds(await selectRows(sql`SELECT name AS id FROM media_files`)),
    );
  });
});
