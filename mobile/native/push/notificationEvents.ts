import notifee, { type Event } from 'react-native-notify-kit';

type NotificationListener = (event: Event) => void;

// The library keeps only one background handler.
const listeners: NotificationListener[] = [];

/**
 * `listener` receives events in the foreground and in the background. Call it while the bundle
 * loads, because the library then delivers the event that started the process.
 */
export function addNotificationListener(listener: NotificationListener): void {
  listeners.push(listener);
  notifee.onBackgroundEvent(async event =>
    listeners.forEach(handleEvent => handleEvent(event)),
  );
  notifee.onForegroundEvent(listener);
}
