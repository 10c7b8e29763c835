import type { PushMessage } from '@lintel/domain';
import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type DisplayedNotification,
} from 'react-native-notify-kit';
import { downloadTemporaryFile, toFileUri } from '../files/localFiles';
import { ensureChannel, type ChannelId } from './androidChannels';
import { buildNotification, readPushMessage } from './localNotification';
import { addNotificationListener } from './notificationEvents';
import { removeExcessNotifications } from './notificationLimit';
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
function selectChannel(
  message: PushMessage,
  displayed: DisplayedNotification[],
): ChannelId {
  return message.sound || displayed.some(({ id }) => id === message.collapseKey)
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
    const displayed = await notifee.getDisplayedNotifications();
    if (Platform.OS === 'android') {
      await removeExcessNotifications(displayed, message.collapseKey);
    }
    const channelId = selectChannel(message, displayed);
    await ensureChannel(channelId);
    await notifee.displayNotification(
      buildNotification({ message, channelId, imageUri }),
    );
    return true;
  },

  clearNotifications: () => notifee.cancelDisplayedNotifications(),

  // `getInitialNotification` would report the launching tap a second time, and again on each relaunch from Recents.
  setPressHandler(handler) {
    addNotificationListener(({ type, detail }) => {
      const message =
        type === EventType.PRESS && readPushMessage(detail.notification);
      if (message) {
        handler(message);
      }
    });
  },
};
