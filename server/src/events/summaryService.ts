import {
  addMilliseconds,
  isRoutineLabel,
  LABEL_NAMES,
  MINUTE_MS,
  SECOND_MS,
  sortLabels,
} from '@lintel/domain';
import type { NewAlert } from '../alerts/outboxQueries';
import { enqueueAlerts } from '../alerts/outboxService';
import type { Context } from '../core/context';
import { formatLocalTime } from '../core/localTime';
import { lockLocations } from '../locations/locationQueries';
import { claimSummary, findDueSummary, type Summary } from './summaryQueries';

/** A hub's backlog is taken as finished when no late event has arrived for this long. */
const BACKLOG_IDLE_MS = 5 * SECOND_MS;
const MAX_SUMMARY_DELAY_MS = MINUTE_MS;

function buildSummaryAlert(summary: Summary): NewAlert {
  const { userId, locationId, labels } = summary;
  const counts = sortLabels(labels).map(
    label =>
      `${LABEL_NAMES[label]}: ${labels.filter(other => other === label).length}`,
  );
  const since = formatLocalTime(summary.firstStartedAt, summary.timeZone);
  return {
    userId,
    locationId,
    category: 'event',
    title: `${labels.length} earlier ${labels.length === 1 ? 'event' : 'events'} at ${summary.locationName}`,
    body: `${counts.join(', ')}. Recorded while the connection was down, from ${since}.`,
    collapseKey: `summary:${summary.eventIds[0]}`,
    sound: true,
    target: { type: 'feed', locationId },
    reportedEventIds: summary.eventIds,
    isMailLimited: labels.every(isRoutineLabel),
  };
}

/** Sends one member the summary of their late events. Resolves to false when none is due. */
export async function sendDueSummary({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  const due = await findDueSummary(
    db,
    addMilliseconds(now, -BACKLOG_IDLE_MS),
    addMilliseconds(now, -MAX_SUMMARY_DELAY_MS),
  );
  if (!due) {
    return false;
  }
  await db.runTransaction(async tx => {
    await lockLocations(tx, [due.locationId]);
    const summary = await claimSummary(tx, due.membershipId);
    if (summary) {
      await enqueueAlerts(tx, [buildSummaryAlert(summary)], now);
    }
  });
  return true;
}
