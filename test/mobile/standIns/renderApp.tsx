import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../../mobile/src/App';
import { TabNavigator } from '../../../mobile/src/navigation/TabNavigator';
import type { StackParamList } from '../../../mobile/src/navigation/types';
import { MemoryBackend } from './backend/memoryBackend';
import { MemorySocket } from './backend/memorySocket';
import { START_TIME } from './fixtureBuilders';
import { SESSION } from './fixtures';
import { createTestServices, type TestServices } from './testServices';
import { flushUpdates } from './userActions';

export interface TestApp {
  backend: MemoryBackend;
  services: TestServices;
}

interface RenderOptions {
  signedIn?: boolean;
  /** Runs before the first render. */
  setUp?(app: TestApp): unknown;
}

async function mountApp({ backend, services }: TestApp): Promise<void> {
  render(<App services={services} httpAdapter={backend.adapter} />);
  await flushUpdates();
}

/** Renders the whole app on the stand-ins. It installs Jest's fake timers, set to START_TIME. */
export async function renderApp({
  signedIn = true,
  setUp,
}: RenderOptions = {}): Promise<TestApp> {
  jest.useFakeTimers({ now: START_TIME });
  const backend = new MemoryBackend();
  const services = createTestServices(signedIn ? SESSION : null);
  Object.assign(globalThis, {
    WebSocket: new Proxy(MemorySocket, {
      construct: (_target, [url]) => backend.acceptSocket(url),
    }),
  });
  const app = { backend, services };
  await setUp?.(app);
  await mountApp(app);
  return app;
}

/** Starts the app again with the same storage and backend. */
export async function restartApp(app: TestApp): Promise<void> {
  await flushUpdates();
  screen.unmount();
  await mountApp(app);
}

/** Opens a screen of the signed-in app without going through the screens that lead to it. */
export async function openScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
): Promise<void> {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  await act(async () => navigation.navigate(name, params));
  await flushUpdates();
}
