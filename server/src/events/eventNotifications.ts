import {
  decideNotification,
  type EventDetection,
  type EventReport,
  isHigherLabel,
  isRoutineLabel,
  type Label,
  LABEL_NAMES,
  type NotifyRuleEvent,
  type NotifyRuleResult,
} from '@lintel/domain';
import type { NewAlert } from '../alerts/outboxQueries';
import { buildThumbnailKey } from '../media/mediaKeys';
import type {
  RecipientRecord,
  RecipientRow,
  ReportState,
  StoredDecision,
} from './eventReportQueries';

/** A report, with its detections normalized, and the state that it is judged by. */
export type ReportedEvent = EventReport & ReportState & NotifyRuleEvent;

/** The first zone that any of `detections` entered, if it still exists. */
export function findEnteredZone(
  { zones }: ReportState,
  detections: EventDetection[],
): ReportState['zones'][number] | undefined {
  const [zoneId] = detections.flatMap(detection => detection.zoneIds);
  return zones.find(zone => zone.id === zoneId);
}

function buildTitle(
  { deviceName, packageRemoved }: ReportedEvent,
  label: Label,
): string {
  if (label === 'ring') {
    return `Someone rang at ${deviceName}`;
  }
  const verb = label === 'package' && packageRemoved ? 'taken' : 'detected';
  return `${LABEL_NAMES[label]} ${verb} at ${deviceName}`;
}

/**
 * A camera has one notification, but a lower label never hides a higher one: as a quiet
 * update it names the higher one, and with sound it starts a new notification.
 */
function buildAlert(
  event: ReportedEvent,
  { userId, lastSounded }: RecipientRow,
  { label, reason }: NotifyRuleResult,
): NewAlert {
  const alert: NewAlert = {
    userId,
    locationId: event.locationId,
    category: label === 'ring' ? 'ring' : 'event',
    title: buildTitle(event, label),
    body: event.locationName,
    imageKey: buildThumbnailKey(event.id, event.thumbnailVersion),
    collapseKey: lastSounded?.collapseKey ?? `event:${event.id}`,
    sound: reason === 'sounded',
    target: { type: 'event', eventId: event.id },
    reportedEventIds: [event.id],
    isMailLimited: isRoutineLabel(label),
  };
  if (!lastSounded || !isHigherLabel(lastSounded.label, label)) {
    return alert;
  }
  return alert.sound
    ? { ...alert, collapseKey: `event:${event.id}` }
    : {
        ...alert,
        body: `${alert.body} · Just before: ${LABEL_NAMES[lastSounded.label]}`,
      };
}

/** After a second push for a package, Event Detail still explains the push for the higher label. */
function mergeDecision(
  event: ReportedEvent,
  previous: StoredDecision | null,
  result: NotifyRuleResult,
): StoredDecision {
  if (
    previous?.notifiedLabels.length &&
    isHigherLabel(previous.label, result.label)
  ) {
    return { ...previous, notifiedLabels: result.notifiedLabels };
  }
  const detections = event.detections.filter(
    ({ label }) => label === result.label,
  );
  return {
    ...result,
    zoneName: findEnteredZone(event, detections)?.name ?? null,
  };
}

/** Returns what to store for one member, and the push to send them, if any. */
export function planNotification(
  event: ReportedEvent,
  recipient: RecipientRow,
): { record: RecipientRecord; alert?: NewAlert } {
  const { membershipId, hasAppOpen, decision } = recipient;
  const result = decideNotification(event, {
    ...recipient,
    notifiedLabels: decision?.notifiedLabels ?? [],
  });
  const record = {
    membershipId,
    missed: !hasAppOpen,
    decision: result ? mergeDecision(event, decision, result) : decision,
    needsSummary: result?.reason === 'summary',
  };
  if (result?.reason !== 'sounded' && result?.reason !== 'quiet') {
    return { record };
  }
  const alert = buildAlert(event, recipient, result);
  const soundedPush = { label: result.label, collapseKey: alert.collapseKey };
  return { alert, record: alert.sound ? { ...record, soundedPush } : record };
}
