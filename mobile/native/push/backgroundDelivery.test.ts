import '../../../test/mobile/phone/selectAndroid';
import '../../../test/mobile/phone/nativeModules';
import { LOW_POWER_HEARTBEAT_INTERVAL_MS, MINUTE_MS } from '@lintel/domain';
import {
  displayedNotifications,
  fireDueTriggers,
  notificationModule,
} from '../../../test/mobile/phone/notificationModule';
import { startPhonePushChannel } from '../../../test/mobile/phone/phonePush';
import { ScriptedWebSocket } from '../../../test/mobile/phone/scriptedWebSocket';

const WARNING_TITLE = 'Alerts can’t reach this phone';

let phone: Awaited<ReturnType<typeof startPhonePushChannel>>;

function listDisplayedTitles() {
  return [...displayedNotifications.values()].map(({ title }) => title);
}

async function advanceAwake(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  fireDueTriggers();
  await jest.advanceTimersByTimeAsync(0);
}

/** The clock advances, but JavaScript timers do not. */
async function advanceInDeepSleep(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceAwake(0);
}

async function receiveHeartbeats(heartbeatCount: number) {
  for (let count = 0; count < heartbeatCount; count++) {
    await advanceAwake(LOW_POWER_HEARTBEAT_INTERVAL_MS);
    ScriptedWebSocket.latest.deliver({ type: 'heartbeat' });
  }
}

async function signOut() {
  await phone.channel.unregister();
  await advanceAwake(0);
}

beforeEach(async () => {
  phone = await startPhonePushChannel();
});
afterEach(signOut);

describe('the foreground service', () => {
  test('starts from the stored session, without the user interface', () => {
    expect(displayedNotifications.get('connection').android).toMatchObject({
      asForegroundService: true,
    });
  });

  test('starts at the next heartbeat after Android refused', async () => {
    await signOut();
    notificationModule.displayNotification
      .mockRejectedValueOnce(new Error('StartNotAllowed'))
      .mockRejectedValueOnce(new Error('StartNotAllowed'));
    phone = await startPhonePushChannel();
    expect(listDisplayedTitles()).toEqual([]);
    await receiveHeartbeats(2);
    expect(listDisplayedTitles()).toEqual(['Lintel is running']);
  });

  test('stops at sign-out', async () => {
    await signOut();
    expect(notificationModule.stopForegroundService).toHaveBeenCalled();
  });
});

describe('the socket', () => {
  test('requests low-power heartbeats', () => {
    expect(ScriptedWebSocket.latest.sentMessages[0]).toMatchObject({
      lowPower: true,
    });
  });

  test('stays open between low-power heartbeats', async () => {
    await receiveHeartbeats(10);
    expect(ScriptedWebSocket.instances).toHaveLength(1);
  });

  test('reconnects at once when the network changes', () => {
    phone.network.subscribe.mock.lastCall[0](true);
    expect(ScriptedWebSocket.instances).toHaveLength(2);
  });

  test('reconnects every 3 minutes in deep sleep', async () => {
    ScriptedWebSocket.latest.disconnect();
    await advanceInDeepSleep(3 * MINUTE_MS);
    await advanceInDeepSleep(3 * MINUTE_MS);
    expect(ScriptedWebSocket.instances).toHaveLength(3);
  });
});

describe('the connection warning', () => {
  test('does not appear while heartbeats arrive', async () => {
    await receiveHeartbeats(4);
    expect(listDisplayedTitles()).not.toContain(WARNING_TITLE);
  });

  test('appears after 3 minutes of failed attempts', async () => {
    ScriptedWebSocket.latest.disconnect();
    await advanceAwake(3 * MINUTE_MS);
    expect(listDisplayedTitles()).toContain(WARNING_TITLE);
  });

  test('appears when the socket becomes silent in deep sleep', async () => {
    await advanceInDeepSleep(3 * MINUTE_MS);
    expect(listDisplayedTitles()).toContain(WARNING_TITLE);
  });

  test('disappears when the socket connects', async () => {
    await advanceInDeepSleep(3 * MINUTE_MS);
    ScriptedWebSocket.latest.accept();
    await advanceAwake(0);
    expect(listDisplayedTitles()).not.toContain(WARNING_TITLE);
  });

  test('does not appear after sign-out', async () => {
    await signOut();
    await advanceInDeepSleep(3 * MINUTE_MS);
    expect(listDisplayedTitles()).toEqual([]);
  });
});
