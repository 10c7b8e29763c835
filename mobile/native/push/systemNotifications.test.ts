import '../../../test/mobile/phone/nativeModules';
import type { PushMessage } from '@lintel/domain';
import { DeviceEventEmitter } from 'react-native';
import { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { notificationModule } from '../../../test/mobile/phone/notificationModule';
import { buildPush } from '../../../test/mobile/phone/pushFixtures';
import { systemNotifications } from './systemNotifications';

const handlePress = jest.fn();
systemNotifications.setPressHandler(handlePress);

async function displayPush(message: PushMessage) {
  await systemNotifications.displayNotification(message);
  return notificationModule.displayNotification.mock.lastCall![0];
}

test('on iOS a ring sounds, is time-sensitive and has its picture', async () => {
  const { ios } = await displayPush(
    buildPush({ category: 'ring', imageUrl: 'https://localhost/a.jpg' }),
  );
  expect(ios).toMatchObject({
    sound: 'default',
    interruptionLevel: 'timeSensitive',
    attachments: [{ url: expect.stringMatching(/^file:.*\.jpg$/) }],
  });
});

test('on iOS a quiet update is passive and has no sound', async () => {
  const { ios } = await displayPush(buildPush({ sound: false }));
  expect([ios.interruptionLevel, ios.sound]).toEqual(['passive', undefined]);
});

test.each([AuthorizationStatus.DENIED, AuthorizationStatus.NOT_DETERMINED])(
  'reports a push as not displayed with authorization status %i',
  async authorizationStatus => {
    notificationModule.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus,
    });
    expect(await systemNotifications.displayNotification(buildPush())).toBe(
      false,
    );
  },
);

test.each([
  'app.notifee.notification-event',
  'app.notifee.notification-event-background',
])('a tap, but not a dismissal, in %s returns the push', async eventName => {
  const message = buildPush();
  const detail = { notification: await displayPush(message) };
  DeviceEventEmitter.emit(eventName, { type: EventType.DISMISSED, detail });
  DeviceEventEmitter.emit(eventName, { type: EventType.PRESS, detail });
  expect(handlePress.mock.calls).toEqual([[message]]);
});
