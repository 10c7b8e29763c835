import notifee from 'react-native-notify-kit';
import { ensureChannel, NOTIFICATION_ICON } from './androidChannels';

/** Both methods are idempotent. Their calls must not overlap. */
interface ForegroundService {
  /** Rejects when Android forbids a start from the background. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Keeps the Android process alive while the app is closed. React Native runs
 * JavaScript timers in the background only while the service's task is pending.
 */
export function registerForegroundService(): ForegroundService {
  let isRunning = false;
  let finishTask: (() => void) | undefined;

  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    async start() {
      if (isRunning) {
        return;
      }
      await ensureChannel('connection');
      // The text omits the connection's state, which would become stale: Android drops
      // rapid updates, and the library restores the first version after a dismissal.
      await notifee.displayNotification({
        id: 'connection',
        title: 'Lintel is running',
        body: 'It stays open in the background to receive alerts.',
        android: {
          channelId: 'connection',
          smallIcon: NOTIFICATION_ICON,
          asForegroundService: true,
        },
      });
      isRunning = true;
    },
    async stop() {
      if (isRunning) {
        await notifee.stopForegroundService();
        finishTask?.();
        isRunning = false;
      }
    },
  };
}
