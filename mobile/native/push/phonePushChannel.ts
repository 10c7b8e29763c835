import { AppState, Platform } from 'react-native';
import type { AppServices, PushChannel } from '../../src/services';
import { setUpBackgroundDelivery } from './backgroundDelivery';
import { createSocketPushChannel } from './socketPushChannel';
import { systemNotifications } from './systemNotifications';

type PhonePushDependencies = Pick<
  AppServices,
  'crashReporter' | 'network' | 'sessionStore' | 'storage'
>;

/** Lives as long as the process, which on Android also runs without a user interface. */
export function createPhonePushChannel({
  crashReporter,
  network,
  sessionStore,
  storage,
}: PhonePushDependencies): PushChannel {
  const channel = createSocketPushChannel({
    presenter: systemNotifications,
    storage,
    crashReporter,
    onStatus:
      Platform.OS === 'android'
        ? setUpBackgroundDelivery(() => channel.reconnect(), crashReporter)
        : undefined,
  });

  // A suspension or a change of network breaks the socket without closing it.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      channel.reconnect();
    }
  });
  network.subscribe(isConnected => {
    if (isConnected) {
      channel.reconnect();
    }
  });

  // Android loads the bundle without rendering the app after a reboot, an update or a connection warning.
  sessionStore
    .loadSession()
    .then(session => session && channel.register(session))
    .catch(crashReporter.reportError);

  return channel;
}
