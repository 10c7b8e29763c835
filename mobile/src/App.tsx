import type { AxiosAdapter } from 'axios';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { createHttpClient } from './api/client';
import { ConfirmProvider } from './components/common/ConfirmProvider';
import { CrashBoundary } from './components/common/CrashBoundary';
import { ThemeProvider } from './components/common/ThemeProvider';
import { ToastHost } from './components/common/ToastHost';
import { useRestoreSession } from './hooks/auth/useRestoreSession';
import { useRetryRevocations } from './hooks/auth/useRevocations';
import { useNetworkSync } from './hooks/useNetworkSync';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/common/CrashScreen';
import type { AppServices } from './services';
import { createAppStore } from './store/store';

interface AppProps {
  services: AppServices;
  /** The HTTP transport. Defaults to the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
}

/** The background work that runs with or without a session. */
function AppEffects(): null {
  useRestoreSession();
  useNetworkSync();
  useRetryRevocations();
  return null;
}

export function App({ services, httpAdapter }: AppProps): ReactElement {
  const [store] = useState(() =>
    createAppStore({ services, httpClient: createHttpClient(httpAdapter) }),
  );
  const [persistor] = useState(() => persistStore(store));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppEffects />
            <PersistGate persistor={persistor}>
              <ThemeProvider>
                <ConfirmProvider>
                  <CrashBoundary
                    crashReporter={services.crashReporter}
                    Fallback={CrashScreen}
                  >
                    <RootNavigator />
                  </CrashBoundary>
                </ConfirmProvider>
                <ToastHost />
              </ThemeProvider>
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
