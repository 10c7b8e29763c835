import { MemoryBackend } from '../../../test/mobile/standIns/backend/memoryBackend';
import { SESSION } from '../../../test/mobile/standIns/fixtures';
import { createTestServices } from '../../../test/mobile/standIns/testServices';
import { sessionRestored, sessionStarted } from '../store/slices/sessionSlice';
import { createAppStore } from '../store/store';
import { createHttpClient } from './client';
import { authService } from './services/authService';
import { mediaService } from './services/mediaService';

jest.useFakeTimers();

function createSignedInStore(adapter) {
  const services = createTestServices(SESSION);
  const store = createAppStore({
    services,
    httpClient: createHttpClient(adapter),
  });
  store.dispatch(sessionRestored(SESSION));
  const callApi = () =>
    store.dispatch(
      mediaService.endpoints.getMediaUrl.initiate({
        params: { key: 'private.mp4' },
      }),
    );
  return { services, store, callApi };
}

function createFailingAdapter(reason) {
  const backend = new MemoryBackend();
  backend.failAllRoutes(reason);
  return backend.adapter;
}

test('ten concurrent 401 responses end the session once', async () => {
  const { services, store, callApi } = createSignedInStore(
    createFailingAdapter('unauthenticated'),
  );
  await Promise.all(Array.from({ length: 10 }, callApi));
  expect(store.getState().session.credentials).toBeNull();
  expect(services.push.unregister).toHaveBeenCalledTimes(1);
});

test('a late 401 does not end the next session', async () => {
  const nextSession = { ...SESSION, token: 'next-token' };
  const { store, callApi } = createSignedInStore(config => {
    store.dispatch(sessionStarted(nextSession));
    return createFailingAdapter('unauthenticated')(config);
  });
  await callApi();
  expect(store.getState().session.credentials).toEqual(nextSession);
});

test('a call has a timeout of 8 s', async () => {
  const adapter = jest.fn(new MemoryBackend().adapter);
  await createSignedInStore(adapter).callApi();
  expect(adapter).toHaveBeenCalledWith(
    expect.objectContaining({ timeout: 8000 }),
  );
});

test('a failed call is recorded without its URL or token', async () => {
  const { services, callApi } = createSignedInStore(
    createFailingAdapter('internal'),
  );
  await callApi();
  expect(services.crashReporter.recordFailedCall.mock.calls).toEqual([
    [{ routeName: 'getMediaUrl', status: 500, reason: 'internal' }],
  ]);
});

describe("a captive portal's page counts as an unreachable server", () => {
  const portalAdapter = async config => ({
    config,
    status: 200,
    headers: {},
    data: '<html>Accept the terms</html>',
  });

  test('on a route with a response body', async () => {
    const { callApi } = createSignedInStore(portalAdapter);
    expect(await callApi()).toMatchObject({ error: { reason: 'unreachable' } });
  });

  test('on a route without a response body', async () => {
    const { store } = createSignedInStore(portalAdapter);
    expect(
      await store.dispatch(authService.endpoints.signOut.initiate(SESSION)),
    ).toMatchObject({ error: { reason: 'unreachable' } });
  });
});
