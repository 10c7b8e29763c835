import type { AxiosAdapter } from 'axios';
import { type ReactElement, useEffect, useState } from 'react';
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
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/common/CrashScreen';
import type { AppServices } from './services';
import { networkChanged } from './store/slices/connectionSlice';
import { sessionRestored } from './store/slices/sessionSlice';
import { createAppStore } from './store/store';

interface AppProps {
  services: AppServices;
  /** The HTTP transport. Defaults to the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
}

export function App({ services, httpAdapter }: AppProps): ReactElement {
  const [store] = useState(() =>
    createAppStore({ services, httpClient: createHttpClient(httpAdapter) }),
  );
  const [persistor] = useState(() => persistStore(store));

  useEffect(() => {
    void services.sessionStore
      .loadSession()
      .catch((error: unknown) => {
        services.crashReporter.reportError(error);
        return null;
      })
      .then(session => store.dispatch(sessionRestored(session)));
  }, [services, store]);

  useEffect(
    () =>
      services.network.subscribe(hasNetwork =>
        store.dispatch(networkChanged(hasNetwork)),
      ),
    [services, store],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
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
