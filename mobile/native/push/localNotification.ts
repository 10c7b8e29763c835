import {
  parseSocketMessage,
  pushMessageSchema,
  type PushMessage,
} from '@lintel/domain';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidStyle,
  type Notification,
  type NotificationIOS,
} from 'react-native-notify-kit';
import { NOTIFICATION_ICON, type ChannelId } from './androidChannels';

interface NotificationContent {
  message: PushMessage;
  channelId: ChannelId;
  imageUri: string | null;
}

// The library renders text as HTML on Android. It contains names that users typed, and line breaks.
function convertToHtml(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function buildAndroidFields({
  message,
  channelId,
  imageUri,
}: NotificationContent): Notification {
  return {
    title: convertToHtml(message.title),
    body: convertToHtml(message.body),
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      onlyAlertOnce: !message.sound,
      timestamp: Date.parse(message.createdAt),
      showTimestamp: true,
      pressAction: { id: 'default' },
      // Do Not Disturb lets this category through unless the user has excluded alarms.
      ...(message.category === 'case' && { category: AndroidCategory.ALARM }),
      // Android 7 has no channels and takes the sound from the notification.
      ...(message.sound && { sound: 'default' }),
      ...(message.body && {
        style: {
          type: AndroidStyle.BIGTEXT,
          text: convertToHtml(message.body),
        },
      }),
      ...(imageUri && {
        largeIcon: imageUri,
        style: {
          type: AndroidStyle.BIGPICTURE,
          picture: imageUri,
          largeIcon: null,
        },
      }),
    },
  };
}

function getIosAlertOptions(message: PushMessage): NotificationIOS {
  if (!message.sound) {
    return {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false },
    };
  }
  return {
    sound: 'default',
    interruptionLevel:
      message.category === 'account' ? 'active' : 'timeSensitive',
  };
}

function buildIosFields({
  message,
  imageUri,
}: NotificationContent): Notification {
  return {
    title: message.title,
    body: message.body,
    ios: {
      ...getIosAlertOptions(message),
      attachments: imageUri ? [{ url: imageUri }] : [],
    },
  };
}

export function buildNotification(content: NotificationContent): Notification {
  return {
    id: content.message.collapseKey,
    // The system stores `data`, so it omits the signed image URL.
    data: { message: JSON.stringify({ ...content.message, imageUrl: null }) },
    ...(Platform.OS === 'android'
      ? buildAndroidFields(content)
      : buildIosFields(content)),
  };
}

/** Returns null for a notification that carries no push, such as the foreground service's. */
export function readPushMessage(
  notification: Notification | undefined,
): PushMessage | null {
  return parseSocketMessage(
    pushMessageSchema,
    String(notification?.data?.message),
  );
}
