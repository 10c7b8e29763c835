import { AppState, Platform } from 'react-native';
import type { AppServices, PushChannel } from '../../src/services';
import { registerForegroundService } from './foregroundService';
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
  const service =
    Platform.OS === 'android' ? registerForegroundService() : null;
  const channel = createSocketPushChannel({
    presenter: systemNotifications,
    storage,
    crashReporter,
    onStatusChange(status) {
      service?.applyStatus(status).catch(crashReporter.reportError);
    },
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

  // After a reboot or an update, BootReceiver.kt loads the bundle without rendering the app.
  sessionStore
    .loadSession()
    .then(session => session && channel.register(session))
    .catch(crashReporter.reportError);

  return channel;
}
