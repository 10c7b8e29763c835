import { createPhonePushChannel } from '../../../mobile/native/push/phonePushChannel';
import { keychainSessionStore } from '../../../mobile/native/sessionStore';
import { SESSION } from './pushFixtures';
import { ScriptedWebSocket } from './scriptedWebSocket';

/** Starts as after a reboot, with a stored session and no user interface. Installs Jest's fake timers. */
export async function startPhonePushChannel() {
  jest.useFakeTimers();
  ScriptedWebSocket.install();
  await keychainSessionStore.saveSession(SESSION);
  const network = { subscribe: jest.fn() };
  const channel = createPhonePushChannel({
    network,
    sessionStore: keychainSessionStore,
    crashReporter: { reportError: jest.fn(), recordFailedCall: jest.fn() },
    storage: { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() },
  });
  await jest.advanceTimersByTimeAsync(0);
  ScriptedWebSocket.latest.accept();
  await jest.advanceTimersByTimeAsync(0);
  return { channel, network };
}
