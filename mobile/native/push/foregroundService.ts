import notifee from 'react-native-notify-kit';
import { createTaskQueue } from '../taskQueue';
import { ensureChannel, NOTIFICATION_ICON } from './androidChannels';
import type { PushStatus } from './socketPushChannel';

const STATUS_TEXT = {
  connected: {
    title: 'Ready for alerts',
    body: 'Lintel is connected to your server.',
  },
  connecting: {
    title: 'Connecting to your server',
    body: 'Alerts cannot reach this phone until it connects.',
  },
};

interface ForegroundService {
  /** Rejects when Android forbids a start from the background. A later call tries again. */
  applyStatus(status: PushStatus): Promise<void>;
}

/**
 * Keeps the Android process alive while the app is closed. React Native runs
 * JavaScript timers in the background only while the service's task is pending.
 */
export function registerForegroundService(): ForegroundService {
  const enqueueTask = createTaskQueue();
  let appliedStatus: PushStatus = 'stopped';
  let finishTask: (() => void) | undefined;

  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  async function updateService(status: PushStatus): Promise<void> {
    if (status === appliedStatus) {
      return;
    }
    if (status === 'stopped') {
      await notifee.stopForegroundService();
      finishTask?.();
    } else {
      await ensureChannel('connection');
      await notifee.displayNotification({
        id: 'connection',
        ...STATUS_TEXT[status],
        android: {
          channelId: 'connection',
          smallIcon: NOTIFICATION_ICON,
          asForegroundService: true,
        },
      });
    }
    appliedStatus = status;
  }

  return { applyStatus: status => enqueueTask(() => updateService(status)) };
}
