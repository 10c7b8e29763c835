import { HOUR_MS, SECOND_MS } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  BackendError,
  buildDevice,
  buildLocation,
  createId,
  createTimestamp,
  delayResponse,
  flushUpdates,
  getMode,
  LAKE_CABIN,
  MAPLE_STREET,
  pressButton,
  pressControl,
  renderApp,
  USER,
} from './standIns';
import { locationHandlers } from './standIns/backend/locationHandlers';
import { routineHandlers } from './standIns/backend/routineHandlers';

async function chooseAllLocations() {
  await pressButton(/^Location: /);
  await pressControl('radio', /^All locations/);
}

async function chooseArmedAway() {
  await pressButton(/^Mode: /);
  await pressControl('radio', /^Armed Away/);
}

test('a confirmed mode closes the picker and shows on the button', async () => {
  await renderApp();
  await chooseArmedAway();
  expect(screen.queryByText(/^Set mode/)).toBeNull();
  expect(
    screen.getByLabelText('Mode: Armed Away. 3 of 3 cameras confirmed'),
  ).toBeOnTheScreen();
});

test('an offline camera is named in a warning', async () => {
  await renderApp({
    setUp: ({ backend }) => (backend.state.devices[1].online = false),
  });
  await chooseArmedAway();
  expect(
    screen.getByText(
      'Armed. Driveway is offline and will arm when it reconnects.',
    ),
  ).toBeOnTheScreen();
});

test('a home with every camera offline is not confirmed and offers Retry', async () => {
  await renderApp({
    setUp: ({ backend }) =>
      backend.state.devices.forEach(device => (device.online = false)),
  });
  await chooseArmedAway();
  expect(screen.getByText(/^Not confirmed\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry Maple Street')).toBeOnTheScreen();
});

test('Retry repeats the request of the failed location only', async () => {
  const { backend } = await renderApp();
  await chooseAllLocations();
  backend.failLocation(LAKE_CABIN.id);
  await chooseArmedAway();
  await pressButton('Retry Lake Cabin');
  expect(
    backend.getCalls('setLocationMode').map(call => call.params.locationId),
  ).toEqual([MAPLE_STREET.id, LAKE_CABIN.id, LAKE_CABIN.id]);
});

test('a failed request is not sent again when the network returns', async () => {
  const { backend, services } = await renderApp();
  backend.failAllRoutes();
  await chooseArmedAway();
  await services.network.setConnected(false);
  backend.clearFailures();
  await services.network.setConnected(true);
  await advanceTime(6 * SECOND_MS);
  expect(backend.getCalls('setLocationMode')).toHaveLength(1);
});

test('a failure after the picker was closed is still shown', async () => {
  const { backend } = await renderApp();
  backend.overrideRoute(
    'setLocationMode',
    () =>
      new Promise((_resolve, reject) =>
        setTimeout(reject, SECOND_MS, new BackendError('timeout')),
      ),
  );
  await chooseArmedAway();
  await pressButton('Close');
  await advanceTime(SECOND_MS);
  expect(screen.getByText('No answer. Not confirmed.')).toBeOnTheScreen();
});

test('one tap pauses a schedule that would end the chosen mode', async () => {
  const nextScheduledChange = {
    at: createTimestamp(HOUR_MS),
    modeId: getMode(MAPLE_STREET, 'disarmed').id,
  };
  const { backend } = await renderApp({
    setUp: app =>
      Object.assign(app.backend.state.locations[0], { nextScheduledChange }),
  });
  await chooseArmedAway();
  await pressButton('Pause the schedule of Maple Street');
  expect(backend.state.locations[0].scheduleEnabled).toBe(false);
});

test('an older Dashboard response does not overwrite a confirmed mode', async () => {
  const { backend } = await renderApp();
  backend.overrideRoute(
    'getDashboard',
    delayResponse(locationHandlers.getDashboard, 3 * SECOND_MS),
  );
  backend.state.locations[0].name = 'Oak Lane';
  await backend.emitChanged('locations');
  await chooseArmedAway();
  await advanceTime(3 * SECOND_MS);
  expect(screen.getByLabelText('Location: Oak Lane')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Mode: Armed Away/)).toBeOnTheScreen();
});

describe('while a request is pending', () => {
  async function startSlowArming() {
    const app = await renderApp();
    app.backend.overrideRoute(
      'setLocationMode',
      delayResponse(routineHandlers.setLocationMode, 7 * SECOND_MS),
    );
    await chooseArmedAway();
    await pressButton('Close');
    return app;
  }

  test('a reopened picker accepts no other mode', async () => {
    await startSlowArming();
    await pressButton(/^Mode: /);
    expect(screen.getByRole('radio', { name: /^Armed Home/ })).toBeDisabled();
  });

  test('another change is shown within 1 s', async () => {
    const { backend } = await startSlowArming();
    backend.state.locations[0].name = 'Oak Lane';
    await backend.emitChanged('locations');
    await advanceTime(SECOND_MS);
    await flushUpdates();
    expect(screen.getByLabelText('Location: Oak Lane')).toBeOnTheScreen();
  });

  test('several change reports cause one Dashboard request', async () => {
    const { backend } = await startSlowArming();
    const initialCallCount = backend.getCalls('getDashboard').length;
    await backend.emitChanged('locations');
    await flushUpdates();
    await backend.emitChanged('devices');
    await advanceTime(2 * SECOND_MS);
    expect(backend.getCalls('getDashboard')).toHaveLength(initialCallCount + 1);
  });
});

describe('arming four locations', () => {
  const locations = ['Ash', 'Birch', 'Cedar', 'Elm'].map(name =>
    buildLocation({ id: createId(), ownerId: USER.id, name }),
  );
  const devices = locations.map(({ id }) =>
    buildDevice({ locationId: id, name: 'Porch' }),
  );

  async function renderFourLocations() {
    const app = await renderApp({
      setUp: ({ backend }) =>
        Object.assign(
          backend.state,
          JSON.parse(JSON.stringify({ locations, devices, events: [] })),
        ),
    });
    await chooseAllLocations();
    return app;
  }

  test('lists a failure first and groups the confirmed locations', async () => {
    const { backend } = await renderFourLocations();
    backend.failLocation(locations[3].id);
    await chooseArmedAway();
    expect(screen.getByLabelText('Results')).toHaveTextContent(
      /Elm.*Retry.*3 locationsArmed\.\sAsh, Birch and Cedar/,
    );
  });

  test('a slow location does not hold back the other results', async () => {
    const { backend } = await renderFourLocations();
    backend.overrideRoute('setLocationMode', (request, state) => {
      const delayMs =
        request.params.locationId === locations[0].id ? 7 * SECOND_MS : 0;
      return delayResponse(routineHandlers.setLocationMode, delayMs)(
        request,
        state,
      );
    });
    await chooseArmedAway();
    await advanceTime(500);
    expect(
      screen.getByText(/^Armed\.\sBirch, Cedar and Elm/),
    ).toBeOnTheScreen();
  });
});
