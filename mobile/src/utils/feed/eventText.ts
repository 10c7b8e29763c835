import {
  type CameraEvent,
  type EventDetail,
  LABEL_NAMES,
} from '@lintel/domain';

/** Returns "Person at Front Door". */
export function getEventTitle({
  labels,
  packageRemoved,
  deviceName,
}: CameraEvent): string {
  const subject = packageRemoved
    ? 'Package taken'
    : LABEL_NAMES[labels[0] ?? 'motion'];
  return `${subject} at ${deviceName}`;
}

export interface NotificationExplanation {
  /** `undelivered`: the server sent an alert, but nothing confirmed its arrival. */
  outcome: 'delivered' | 'undelivered' | 'suppressed';
  title: string;
  message: string;
}

type Decision = NonNullable<EventDetail['notification']>;

function describeReason({
  reason,
  label,
  modeName,
  zoneName,
}: Decision): string {
  switch (reason) {
    case 'sounded':
      return zoneName
        ? `${modeName} notifies for this camera, and the ${label} was in ${zoneName}.`
        : `${modeName} notifies for this camera.`;
    case 'quiet':
      return 'This camera had just alerted you, so that alert was updated without a sound.';
    case 'summary':
      return 'This event reached the server late, so it was part of one summary alert.';
    case 'mode':
      return `${modeName} does not notify for this camera.`;
    case 'preference':
      return `${LABEL_NAMES[label]} notifications were off in your settings.`;
    case 'zone':
      return `The ${label} stayed outside this camera’s activity zones.`;
    case 'snooze':
      return 'You had snoozed these alerts.';
  }
}

export function explainNotification(
  decision: Decision | null,
): NotificationExplanation {
  const message = decision
    ? describeReason(decision)
    : 'This happened before you joined this location.';
  if (!decision || !['sounded', 'quiet', 'summary'].includes(decision.reason)) {
    return { outcome: 'suppressed', title: 'You were not notified', message };
  }
  if (!decision.deliveredBy) {
    return {
      outcome: 'undelivered',
      title: 'Alert sent, arrival not confirmed',
      message,
    };
  }
  const title =
    decision.deliveredBy === 'email'
      ? 'You were notified by email'
      : 'You were notified';
  return { outcome: 'delivered', title, message };
}
