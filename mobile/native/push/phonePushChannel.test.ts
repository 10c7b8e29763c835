import '../../../test/mobile/phone/selectAndroid';
import '../../../test/mobile/phone/nativeModules';
import type { PushMessage } from '@lintel/domain';
import { AppRegistry } from 'react-native';
import { EventType } from 'react-native-notify-kit';
import { fileSystemModule } from '../../../test/mobile/phone/fileSystemModule';
import {
  displayedNotifications,
  notificationModule,
} from '../../../test/mobile/phone/notificationModule';
import { startPhonePushChannel } from '../../../test/mobile/phone/phonePush';
import { buildPush } from '../../../test/mobile/phone/pushFixtures';
import { ScriptedWebSocket } from '../../../test/mobile/phone/scriptedWebSocket';
import type { PushChannel } from '../../src/services';

let channel: PushChannel;

function getLastNotification() {
  return notificationModule.displayNotification.mock.lastCall![0];
}

async function deliverPush(overrides: Partial<PushMessage>, elapsedMs = 0) {
  ScriptedWebSocket.latest.deliver({
    type: 'push',
    message: buildPush(overrides),
  });
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return getLastNotification();
}

beforeEach(async () => {
  ({ channel } = await startPhonePushChannel());
});

test('a tap that Android delivers before the app renders reaches the first handler', async () => {
  const notification = await deliverPush({ target: { type: 'plan' } });
  AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification },
  });
  const handleOpen = jest.fn();
  channel.onOpen(handleOpen);
  expect(handleOpen.mock.lastCall[0].target).toEqual({ type: 'plan' });
});

describe("Android's notifications", () => {
  test('a ring sounds on its own channel', async () => {
    expect((await deliverPush({ category: 'ring' })).android).toMatchObject({
      channelId: 'ring',
      onlyAlertOnce: false,
    });
    expect(notificationModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'ring', sound: 'default', importance: 4 }),
    );
  });

  test('a quiet update replaces the displayed notification', async () => {
    await deliverPush({ collapseKey: 'porch' });
    expect(
      await deliverPush({ sound: false, collapseKey: 'porch' }),
    ).toMatchObject({
      id: 'porch',
      android: { channelId: 'event', onlyAlertOnce: true },
    });
  });

  test('a quiet update stays quiet after the user dismissed the notification', async () => {
    expect((await deliverPush({ sound: false })).android.channelId).toBe(
      'quiet',
    );
  });

  test('a device name is not rendered as HTML', async () => {
    expect((await deliverPush({ title: 'Ring at <b>Shed' })).title).toBe(
      'Ring at &lt;b&gt;Shed',
    );
  });

  test("a case's advice stays on its own line", async () => {
    const { android } = await deliverPush({ body: 'No answer\nCall 911 now.' });
    expect(android.style.text).toBe('No answer<br>Call 911 now.');
  });

  test.each([
    ['case', 'alarm'],
    ['event', undefined],
  ] as const)(
    'for Do Not Disturb, a push of category %s has the category %s',
    async (category, expected) => {
      expect((await deliverPush({ category })).android.category).toBe(expected);
    },
  );

  test('the picture is a local file, and its signed URL is not stored', async () => {
    const notification = await deliverPush({
      imageUrl: 'https://localhost/files/signature/a.jpg',
    });
    expect(notification.android.style.picture).toMatch(/^file:/);
    expect(JSON.stringify(notification)).not.toContain('signature');
  });

  test('a slow picture delays the notification by at most 1.5 s', async () => {
    fileSystemModule.downloadFile.mockReturnValueOnce(new Promise(() => {}));
    const notification = await deliverPush(
      { imageUrl: 'https://localhost/a.jpg' },
      1500,
    );
    expect(notification.title).toBe('Person detected at Front Door');
  });

  test('a push on a channel that the user blocked is not acknowledged', async () => {
    notificationModule.isChannelBlocked.mockResolvedValueOnce(true);
    await deliverPush({});
    expect(ScriptedWebSocket.latest.sentMessages.at(-1)).toMatchObject({
      type: 'subscribePush',
    });
  });
});

describe('with 60 notifications that the user has not dismissed', () => {
  async function deliverEvents() {
    for (let index = 1; index <= 60; index++) {
      await deliverPush({
        collapseKey: `event:${index}`,
        createdAt: new Date(Date.UTC(2027, 1, 1, 0, index)).toISOString(),
      });
    }
  }

  test('an alarm is still displayed', async () => {
    await deliverEvents();
    await deliverPush({ category: 'case', collapseKey: 'case' });
    expect(displayedNotifications.has('case')).toBe(true);
  });

  test('the oldest events are removed', async () => {
    await deliverEvents();
    expect(
      ['event:1', 'event:59', 'event:60'].filter(id =>
        displayedNotifications.has(id),
      ),
    ).toEqual(['event:59', 'event:60']);
  });

  test('an earlier alarm is not removed', async () => {
    await deliverPush({ category: 'case', collapseKey: 'case' });
    await deliverEvents();
    expect(displayedNotifications.has('case')).toBe(true);
  });
});
