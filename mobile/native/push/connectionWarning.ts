import { MINUTE_MS } from '@lintel/domain';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { ensureChannel, NOTIFICATION_ICON } from './androidChannels';
import { addNotificationListener } from './notificationEvents';

const WARNING_ID = 'connectionWarning';

/** Longer than three heartbeat intervals of the push socket. */
const WARNING_DELAY_MS = 3 * MINUTE_MS;

/**
 * Replaces the previous schedule. The warning uses an Android alarm, which, unlike a
 * JavaScript timer, also fires in deep sleep and after the process has ended.
 */
export async function scheduleConnectionWarning(): Promise<void> {
  await ensureChannel('connection');
  await notifee.createTriggerNotification(
    {
      id: WARNING_ID,
      title: 'Alerts can’t reach this phone',
      body: 'Check your connection, then open Lintel.',
      android: { channelId: 'connection', smallIcon: NOTIFICATION_ICON },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + WARNING_DELAY_MS,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Keeps the schedule. */
export function hideConnectionWarning(): Promise<void> {
  return notifee.cancelDisplayedNotification(WARNING_ID);
}

export function cancelConnectionWarning(): Promise<void> {
  return notifee.cancelNotification(WARNING_ID);
}

export function addConnectionWarningListener(listener: () => void): void {
  addNotificationListener(({ type, detail }) => {
    if (
      type === EventType.DELIVERED &&
      detail.notification?.id === WARNING_ID
    ) {
      listener();
    }
  });
}
