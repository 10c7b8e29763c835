import '../../../test/mobile/phone/selectAndroid';
import { notificationModule } from '../../../test/mobile/phone/nativeModules';
import type { PushMessage } from '@lintel/domain';
import { fileSystemModule } from '../../../test/mobile/phone/fileSystemModule';
import { buildPush, SESSION } from '../../../test/mobile/phone/pushFixtures';
import { ScriptedWebSocket } from '../../../test/mobile/phone/scriptedWebSocket';
import type { PushChannel } from '../../src/services';
import { keychainSessionStore } from '../sessionStore';
import { createPhonePushChannel } from './phonePushChannel';

const network = { subscribe: jest.fn() };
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
  jest.useFakeTimers();
  ScriptedWebSocket.install();
  await keychainSessionStore.saveSession(SESSION);
  channel = createPhonePushChannel({
    network,
    sessionStore: keychainSessionStore,
    crashReporter: { reportError: jest.fn(), recordFailedCall: jest.fn() },
    storage: { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() },
  });
  await jest.advanceTimersByTimeAsync(0);
  ScriptedWebSocket.latest.accept();
  await jest.advanceTimersByTimeAsync(0);
});

describe("Android's foreground service", () => {
  test('starts from the stored session, without the user interface', () => {
    expect(getLastNotification()).toMatchObject({
      title: 'Ready for alerts',
      android: { asForegroundService: true },
    });
  });

  test('says when the connection is lost', async () => {
    ScriptedWebSocket.latest.disconnect();
    await jest.advanceTimersByTimeAsync(0);
    expect(getLastNotification().title).toBe('Connecting to your server');
  });

  test('reconnects at once when the network changes', () => {
    network.subscribe.mock.lastCall[0](true);
    expect(ScriptedWebSocket.instances).toHaveLength(2);
  });

  test('stops at sign-out', async () => {
    await channel.unregister();
    await jest.advanceTimersByTimeAsync(0);
    expect(notificationModule.stopForegroundService).toHaveBeenCalled();
  });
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
    notificationModule.getDisplayedNotifications.mockResolvedValueOnce([
      { id: 'porch' },
    ]);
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
