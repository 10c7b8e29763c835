import { MINUTE_MS } from '../durations';
import type { NotificationDecision } from '../events/event';
import type { EventDetection } from '../events/eventReport';
import { isHigherLabel, type Label, sortLabels } from '../events/labels';

/** After a push that sounded, the same or a lower label from that camera is quiet for this long. */
export const QUIET_PERIOD_MS = 2 * MINUTE_MS;

/** An event that is older than this when it is reported goes into a summary push. */
export const LATE_EVENT_AGE_MS = 5 * MINUTE_MS;

type Reason = NotificationDecision['reason'];

export interface NotifyRuleEvent {
  /** At least one, highest priority first. */
  detections: EventDetection[];
  ageMs: number;
  /** The device's `notify` rule in the mode that was active at the event's start. */
  modeNotifies: boolean;
  /** False without a plan, and when the hub did not test the event against the current zones. */
  hasZones: boolean;
}

export interface NotifyRuleRecipient {
  disabledLabels: Label[];
  isSnoozed: boolean;
  /** The labels that earlier pushes for this event have covered. */
  notifiedLabels: Label[];
  /** The last push from this camera that sounded for the user. */
  lastSounded: { label: Label; ageMs: number } | null;
}

export interface NotifyRuleResult {
  label: Label;
  reason: Reason;
  /** The recipient's `notifiedLabels` for the event's next report. */
  notifiedLabels: Label[];
}

/** A ring has no position, so zones never exclude it. */
function isWithinZones(
  { label, zoneIds }: EventDetection,
  hasZones: boolean,
): boolean {
  return !hasZones || label === 'ring' || zoneIds.length > 0;
}

function findSuppressionReason(
  detection: EventDetection,
  event: NotifyRuleEvent,
  recipient: NotifyRuleRecipient,
): Reason | null {
  if (!event.modeNotifies) {
    return 'mode';
  }
  if (recipient.disabledLabels.includes(detection.label)) {
    return 'preference';
  }
  if (!isWithinZones(detection, event.hasZones)) {
    return 'zone';
  }
  return recipient.isSnoozed && detection.label !== 'ring' ? 'snooze' : null;
}

function needsPush(label: Label, notifiedLabels: Label[]): boolean {
  return label === 'package'
    ? !notifiedLabels.includes(label)
    : notifiedLabels.every(notified => isHigherLabel(label, notified));
}

function getPushReason(
  label: Label,
  event: NotifyRuleEvent,
  { lastSounded }: NotifyRuleRecipient,
): Reason {
  if (event.ageMs > LATE_EVENT_AGE_MS) {
    return 'summary';
  }
  const isQuiet =
    label !== 'ring' &&
    lastSounded !== null &&
    lastSounded.ageMs < QUIET_PERIOD_MS &&
    !isHigherLabel(label, lastSounded.label);
  return isQuiet ? 'quiet' : 'sounded';
}

/** Judges one report for one user. Returns null when an earlier push already covers it. */
export function decideNotification(
  event: NotifyRuleEvent,
  recipient: NotifyRuleRecipient,
): NotifyRuleResult | null {
  const { notifiedLabels } = recipient;
  const allowedLabels: Label[] = [];
  const suppressions: NotifyRuleResult[] = [];
  for (const detection of event.detections) {
    const reason = findSuppressionReason(detection, event, recipient);
    if (reason) {
      suppressions.push({ label: detection.label, reason, notifiedLabels });
    } else {
      allowedLabels.push(detection.label);
    }
  }

  const label = allowedLabels.find(allowed =>
    needsPush(allowed, notifiedLabels),
  );
  if (label) {
    return {
      label,
      reason: getPushReason(label, event, recipient),
      notifiedLabels: sortLabels([...notifiedLabels, ...allowedLabels]),
    };
  }
  return notifiedLabels.length > 0 ? null : (suppressions[0] ?? null);
}
