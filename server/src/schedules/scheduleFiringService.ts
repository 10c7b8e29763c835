import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import {
  findLatestOccurrence,
  findNextOccurrence,
  normalizeTimeZone,
  type Occurrence,
} from '@lintel/domain/scheduleTiming';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { runLocationTransaction } from '../locations/locationTransaction';
import { updateCurrentModes } from '../modes/armingQueries';
import { propagateModeChanges } from '../modes/armingService';
import {
  hasDueSchedule,
  type LocationSchedule,
  lockDueLocations,
  postponeSchedule,
  selectSchedules,
  updateNextOccurrences,
} from './scheduleQueries';

/** Small enough that a batch delays a concurrent arming request by milliseconds. */
const BATCH_SIZE = 25;

/** After downtime only the latest missed rule applies, and a newer manual change overrides it. */
function findDueOccurrence(
  schedule: LocationSchedule,
  now: Date,
): Occurrence | null {
  if (!schedule.nextAt || new Date(schedule.nextAt) > now) {
    return null;
  }
  const occurrence = findLatestOccurrence(schedule, now);
  return occurrence && occurrence.at > new Date(schedule.modeSetManuallyAt ?? 0)
    ? occurrence
    : null;
}

function describeFiring(
  modeName: string | undefined,
  dueAt: Date,
  now: Date,
): string {
  const minutesLate = Math.floor((now.getTime() - dueAt.getTime()) / MINUTE_MS);
  return minutesLate > 0
    ? `Set ${modeName}, ${minutesLate} min late`
    : `Set ${modeName}`;
}

async function applyDueOccurrences(
  tx: Transaction,
  schedules: LocationSchedule[],
  now: Date,
): Promise<void> {
  const due = schedules.flatMap(schedule => {
    const occurrence = findDueOccurrence(schedule, now);
    return occurrence
      ? [{ ...occurrence, locationId: schedule.locationId }]
      : [];
  });
  if (due.length === 0) {
    return;
  }
  const appliedModes = await updateCurrentModes(tx, due, 'schedule', now);
  const modeNames = new Map(appliedModes.map(mode => [mode.modeId, mode.name]));
  const changes = due.map(({ locationId, modeId, at }) => ({
    locationId,
    actorName: 'Schedule',
    text: describeFiring(modeNames.get(modeId), at, now),
  }));
  await propagateModeChanges(tx, changes, now);
}

async function storeNextOccurrences(
  tx: Transaction,
  schedules: LocationSchedule[],
  now: Date,
): Promise<void> {
  const occurrences = schedules.map(schedule => ({
    locationId: schedule.locationId,
    ...(schedule.enabled ? findNextOccurrence(schedule, now) : null),
  }));
  await updateNextOccurrences(tx, occurrences);
  for (const { locationId } of schedules) {
    tx.publish(locationChanged, {
      locationId,
      topics: ['locations', 'schedule'],
    });
  }
}

/**
 * A server with a newer Node can store a time zone that this one does not know. That schedule
 * is postponed, because its error would otherwise roll back every batch that it leads.
 */
async function selectComputableSchedules(
  { logger }: Context,
  tx: Transaction,
  locationIds: string[],
  now: Date,
): Promise<LocationSchedule[]> {
  const schedules: LocationSchedule[] = [];
  for (const schedule of await selectSchedules(tx, locationIds)) {
    const { locationId, timeZone } = schedule;
    try {
      schedules.push({ ...schedule, timeZone: normalizeTimeZone(timeZone) });
    } catch (err) {
      logger.error({ err, locationId }, 'Schedule has an unknown time zone');
      await postponeSchedule(tx, locationId, addMilliseconds(now, MINUTE_MS));
    }
  }
  return schedules;
}

/** Fires one batch. Firing and advancing share a transaction, so each rule fires once. */
export async function fireDueSchedules(context: Context): Promise<boolean> {
  const { db, clock } = context;
  // Most sweeps find nothing, and then need no transaction.
  if (!(await hasDueSchedule(db, clock.now()))) {
    return false;
  }
  return db.runTransaction(async tx => {
    const locationIds = await lockDueLocations(tx, clock.now(), BATCH_SIZE);
    if (locationIds.length > 0) {
      const now = clock.now();
      const schedules = await selectComputableSchedules(
        context,
        tx,
        locationIds,
        now,
      );
      await applyDueOccurrences(tx, schedules, now);
      await storeNextOccurrences(tx, schedules, now);
    }
    return locationIds.length === BATCH_SIZE;
  });
}

/** Runs a change that affects when the schedule fires. The change itself fires nothing. */
export function runScheduleEdit<Result>(
  context: Context,
  locationId: string,
  edit: (tx: Transaction, now: Date) => Promise<Result>,
): Promise<Result> {
  return runLocationTransaction(context, locationId, async (tx, now) => {
    // A rule that fell due just before the edit would otherwise be skipped.
    await applyDueOccurrences(tx, await selectSchedules(tx, [locationId]), now);
    const result = await edit(tx, now);
    await storeNextOccurrences(
      tx,
      await selectSchedules(tx, [locationId]),
      now,
    );
    return result;
  });
}
