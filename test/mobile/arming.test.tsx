import { HOUR_MS, SECOND_MS } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  BackendError,
  createTimestamp,
  getMode,
  LAKE_CABIN,
  MAPLE_STREET,
  pressButton,
  pressControl,
  renderApp,
} from './standIns';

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
  await pressButton(/^Location: /);
  await pressControl('radio', /^All locations/);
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
