import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { AdjustableClock } from '../../../dev/clock/adjustableClock';
import { createRandom, pickItem } from '../../../hub/scripts/training/random';
import { startServer } from '../../../server/src/server';
import { encodeClipChunks } from '../../support/clips';
import { waitUntil } from '../../support/waitUntil';
import { getNextMinuteMs } from '../support/scheduleTime';
import { createFaults } from './faults';
import { RECOVERY_TIMEOUT_MS, retryUntilSuccess } from './retry';
import type { System } from './system';
import { HomeWorkload } from './workload';

export const MIN_EVENT_COUNT = 1000;
export const MIN_FAULT_COUNT = 50;

const CLIP_DURATION_SEC = 2;
const ROUND_DURATION_MS = 1500;
const EVENTS_PER_HOME_AND_ROUND = 11;
const SCHEDULED_HOME_COUNT = 2;

/** Overlaps two faults with events, arming and emergency requests. Returns the faults' kinds. */
async function runRound(
  system: System,
  workloads: HomeWorkload[],
  seed: string,
  roundIndex: number,
) {
  const random = createRandom(`${seed} ${roundIndex}`);
  const candidates = createFaults(system, random);
  // The kinds take turns as the first fault, so that every seed covers them all.
  const [firstFault] = candidates.splice(roundIndex % candidates.length, 1);
  const faults = [firstFault!, pickItem(random, candidates)];

  const tasks: Promise<unknown>[] = [];
  function scheduleTask(task: (taskRandom: typeof random) => unknown) {
    // Each task has its own generator, so its choices do not depend on the order of timers.
    const taskRandom = createRandom(`${seed} ${roundIndex} ${tasks.length}`);
    tasks.push(
      delay(random(0, ROUND_DURATION_MS)).then(() => task(taskRandom)),
    );
  }
  for (const fault of faults) {
    scheduleTask(async taskRandom => {
      await fault.inject();
      await delay(taskRandom(100, 1000));
      await fault.repair();
    });
  }
  for (const workload of workloads) {
    for (let count = 0; count < EVENTS_PER_HOME_AND_ROUND; count++) {
      scheduleTask(taskRandom => workload.recordEvent(taskRandom));
    }
    scheduleTask(taskRandom => workload.requestHelp(taskRandom));
    if (!workload.isScheduled) {
      scheduleTask(taskRandom => workload.changeMode(taskRandom));
    }
  }
  await Promise.all(tasks);
  return faults.map(({ kind }) => kind);
}

/** Nothing restarts a server that crashes by itself, so that fails the run here. */
function waitForRecovery({ deployment, homes }: System) {
  return waitUntil(
    'every hub is connected',
    () => {
      for (const { isRunning, logLines } of deployment.servers) {
        assert(
          isRunning,
          `A server crashed:\n${logLines.slice(-30).join('\n')}`,
        );
      }
      return homes.every(({ hub }) => hub.isConnected);
    },
    RECOVERY_TIMEOUT_MS,
  );
}

function waitForEmptyQueues({ deployment, homes }: System) {
  return retryUntilSuccess(async () => {
    for (const { hub } of homes) {
      assert(await hub.isSpoolEmpty(), 'A hub still has spooled events');
    }
    const counts = await deployment.context.db.queryOne(sql`
      SELECT (SELECT count(*) FROM pending_pushes p JOIN sessions s ON s.id = p.session_id
          WHERE s.push_token IS NOT NULL) AS pushes,
        (SELECT count(*) FROM receiver_signals WHERE next_attempt_at IS NOT NULL) AS signals`);
    assert.deepEqual(counts, { pushes: 0, signals: 0 });
  });
}

/** Mail retries and the deletion of abandoned files take minutes, so a server with a later clock runs them. */
export async function runDelayedSweeps({ deployment }: System) {
  await Promise.all(deployment.servers.map(server => server.kill('SIGTERM')));
  const clock = new AdjustableClock();
  clock.advance(20 * MINUTE_MS);
  const server = await startServer({ ...deployment.context, clock });
  await server.runSweeps().finally(() => server.close());
}

/** Resolves once the system has worked off what the faults held up. */
export async function runSeededFaults(system: System, seed: string) {
  const clipChunks = await encodeClipChunks(CLIP_DURATION_SEC);
  const workloads = system.homes.map(
    home => new HomeWorkload(home, clipChunks),
  );
  const scheduleStartMs = getNextMinuteMs();
  await Promise.all(
    workloads
      .slice(0, SCHEDULED_HOME_COUNT)
      .map(workload => workload.createSchedule(scheduleStartMs)),
  );

  const faultKinds: string[] = [];
  const countEvents = () =>
    system.homes.reduce(
      (total, { hub }) => total + hub.spooledChunkCounts.size,
      0,
    );
  for (
    let index = 0;
    faultKinds.length < MIN_FAULT_COUNT || countEvents() < MIN_EVENT_COUNT;
    index++
  ) {
    faultKinds.push(...(await runRound(system, workloads, seed, index)));
    await waitForRecovery(system);
  }

  await waitForEmptyQueues(system);
  const scheduleEndMs = Math.max(
    getNextMinuteMs(),
    scheduleStartMs + MINUTE_MS,
  );
  await Promise.all(
    workloads.map(workload => workload.truncateSchedule(scheduleEndMs)),
  );
  return { workloads, faultKinds, eventCount: countEvents() };
}
