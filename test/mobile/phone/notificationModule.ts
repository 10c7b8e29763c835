import { DeviceEventEmitter, Platform } from 'react-native';

/** The lowest limit among Android's makers. */
const ANDROID_NOTIFICATION_LIMIT = 24;
const DELIVERED_EVENT_TYPE = 3;
const DISPLAYED_NOTIFICATION_TYPE = 1;

/** By id, in the order of their first display. */
export const displayedNotifications = new Map();
const triggers = new Map();

// Android's alarms keep running in deep sleep, so tests advance them separately from Jest's timers.
export function fireDueTriggers() {
  for (const [id, { notification, timestamp }] of [...triggers]) {
    if (timestamp <= Date.now()) {
      triggers.delete(id);
      displayNotification(notification);
    }
  }
}

function displayNotification(notification) {
  const isDiscarded =
    Platform.OS === 'android' &&
    displayedNotifications.size >= ANDROID_NOTIFICATION_LIMIT &&
    !displayedNotifications.has(notification.id);
  if (!isDiscarded) {
    displayedNotifications.set(notification.id, notification);
  }
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: DELIVERED_EVENT_TYPE,
    detail: { notification },
  });
}

export const notificationModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  getDisplayedNotifications: async () =>
    [...displayedNotifications].map(([id, notification]) => ({
      id,
      notification,
    })),
  isChannelBlocked: jest.fn(async () => false),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async notification =>
    displayNotification(notification),
  ),
  async createTriggerNotification(notification, { timestamp }) {
    triggers.set(notification.id, { notification, timestamp });
  },
  cancelDisplayedNotifications: async () => displayedNotifications.clear(),
  async cancelAllNotificationsWithIds(ids: string[], notificationType: number) {
    for (const id of ids) {
      displayedNotifications.delete(id);
      if (notificationType !== DISPLAYED_NOTIFICATION_TYPE) {
        triggers.delete(id);
      }
    }
  },
  stopForegroundService: jest.fn(async () => {}),
};

beforeEach(() => {
  displayedNotifications.clear();
  triggers.clear();
});
