import {
  addMilliseconds,
  EVENT_RETENTION_MS,
  type EventReport,
  normalizeDetections,
} from '@lintel/domain';
import { enqueueAlerts } from '../alerts/outboxService';
import { handlePersonEvent } from '../cases/alarmService';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import {
  findEnteredZone,
  planNotification,
  type ReportedEvent,
} from './eventNotifications';
import {
  findReportState,
  lockDeviceLocation,
  upsertEvent,
} from './eventReportQueries';

async function applyReport(
  tx: Transaction,
  event: ReportedEvent,
  now: Date,
): Promise<void> {
  const { locationId, detections } = event;
  const startedAt = new Date(event.startedAt);
  const plans = event.recipients.map(recipient =>
    planNotification(event, recipient),
  );
  await upsertEvent(
    tx,
    {
      ...event,
      expiresAt: addMilliseconds(startedAt, EVENT_RETENTION_MS),
      labels: detections.map(({ label }) => label),
      zone: findEnteredZone(event, detections),
    },
    plans.map(({ record }) => record),
    now,
  );
  await enqueueAlerts(
    tx,
    plans.flatMap(({ alert }) => alert ?? []),
    now,
  );
  const person = detections.find(({ label }) => label === 'person');
  if (person && event.monitoringEnabled) {
    const { id: eventId, deviceId, hasZones: deviceHasZones } = event;
    const insideZone = person.zoneIds.length > 0;
    await handlePersonEvent(
      tx,
      { eventId, locationId, deviceId, startedAt, deviceHasZones, insideZone },
      now,
    );
  }
  tx.publish(locationChanged, { locationId, topics: ['events'] });
}

/**
 * Stores an event with its alerts in one transaction. A repeated or superseded
 * revision changes nothing. Resolves to false when the hub should discard the event.
 */
export async function storeEventReport(
  { db, clock }: Context,
  hubId: string,
  report: EventReport,
): Promise<boolean> {
  if (report.ageMs >= EVENT_RETENTION_MS) {
    return false;
  }
  const now = clock.now();
  const reportedStart = addMilliseconds(now, -report.ageMs);
  return db.runTransaction(async tx => {
    if (!(await lockDeviceLocation(tx, hubId, report.deviceId))) {
      return false;
    }
    const state = await findReportState(tx, report, reportedStart, now);
    if (!state || state.isRefused) {
      return false;
    }
    if (report.revision > state.storedRevision) {
      const event = {
        ...report,
        ...state,
        detections: normalizeDetections(report.detections, state.entitled),
        packageRemoved: report.packageRemoved && state.entitled,
        hasZones: state.areZonesConfirmed && state.zones.length > 0,
      };
      await applyReport(tx, event, now);
    }
    return true;
  });
}
