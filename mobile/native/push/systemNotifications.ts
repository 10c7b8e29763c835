import type { PushMessage } from '@lintel/domain';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import { downloadTemporaryFile, toFileUri } from '../files/localFiles';
import { ensureChannel, type ChannelId } from './androidChannels';
import { buildNotification, readPushMessage } from './localNotification';
import type { NotificationPresenter } from './notificationPresenter';

// Given a remote URL, the library delays the notification by up to 20 s.
const IMAGE_TIMEOUT_MS = 1500;

/** Resolves to null when the download fails or times out. */
function downloadImage(url: string): Promise<string | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), IMAGE_TIMEOUT_MS);
    downloadTemporaryFile(url, 'notification.jpg')
      .then(path => resolve(toFileUri(path)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

// Both systems accept a notification without an error when the user has turned them off.
async function isAllowed(message: PushMessage): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(message.category))
  );
}

// `onlyAlertOnce` silences an update only while the notification that it replaces is displayed.
async function selectChannel(message: PushMessage): Promise<ChannelId> {
  if (message.sound) {
    return message.category;
  }
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.some(({ id }) => id === message.collapseKey)
    ? message.category
    : 'quiet';
}

export const systemNotifications: NotificationPresenter = {
  async displayNotification(message) {
    if (!(await isAllowed(message))) {
      return false;
    }
    const imageUri =
      message.imageUrl && (await downloadImage(message.imageUrl));
    const channelId = await selectChannel(message);
    await ensureChannel(channelId);
    await notifee.displayNotification(
      buildNotification({ message, channelId, imageUri }),
    );
    return true;
  },

  clearNotifications: () => notifee.cancelDisplayedNotifications(),

  // The library holds the tap that launched the app until these listeners exist.
  // `getInitialNotification` would report it a second time, and again on each relaunch from Recents.
  setPressHandler(handler) {
    function handleEvent({ type, detail }: Event): void {
      const message =
        type === EventType.PRESS && readPushMessage(detail.notification);
      if (message) {
        handler(message);
      }
    }
    notifee.onBackgroundEvent(async event => handleEvent(event));
    notifee.onForegroundEvent(handleEvent);
  },
};
