import { SECOND_MS } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import { openLiveView } from './live/liveViewSteps';
import {
  advanceTime,
  delayResponse,
  flushUpdates,
  MAPLE_STREET,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from './standIns';
import { caseHandlers } from './standIns/backend/caseHandlers';
import { locationHandlers } from './standIns/backend/locationHandlers';

const RESPONSE_DELAY_MS = 2 * SECOND_MS;

async function waitForLateResponse() {
  await advanceTime(RESPONSE_DELAY_MS);
  await flushUpdates();
}

describe('an older response does not overwrite', () => {
  test('a light that was switched on', async () => {
    const controls = { sirenOn: false, sirenRemainingSec: 0, lightOn: false };
    await openLiveView(({ backend }) =>
      backend.overrideRoute(
        'getControls',
        delayResponse(() => controls, RESPONSE_DELAY_MS),
      ),
    );
    await pressControl('switch', 'Light');
    await waitForLateResponse();
    expect(screen.getByRole('switch', { name: 'Light' })).toBeChecked();
  });

  test('a saved monitoring setting', async () => {
    const { backend } = await renderApp();
    backend.state.monitoring.contacts = [
      { name: 'Sam', phone: '212 555 0124' },
    ];
    await openScreen('Monitoring', { locationId: MAPLE_STREET.id });
    backend.overrideRoute(
      'getMonitoring',
      delayResponse(caseHandlers.getMonitoring, RESPONSE_DELAY_MS),
    );
    await backend.emitChanged('monitoring');
    await pressControl('switch', 'Monitor Maple Street');
    await waitForLateResponse();
    expect(screen.getByLabelText('Monitor Maple Street')).toBeChecked();
  });

  test('a cancelled case', async () => {
    const { backend } = await renderApp();
    const body = {
      locationId: MAPLE_STREET.id,
      type: 'police',
      practice: false,
    };
    const { id: caseId } = caseHandlers.createCase({ body }, backend.state);
    await openScreen('CaseStatus', { caseId });
    backend.overrideRoute(
      'getCase',
      delayResponse(caseHandlers.getCase, RESPONSE_DELAY_MS),
    );
    await backend.emitChanged('cases');
    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');
    await waitForLateResponse();
    expect(
      screen.getByText('Agents are no longer working on this.'),
    ).toBeOnTheScreen();
  });
});

test('a Dashboard response received in the background is not shown as current', async () => {
  const { backend } = await renderApp();
  backend.overrideRoute(
    'getDashboard',
    delayResponse(locationHandlers.getDashboard, RESPONSE_DELAY_MS),
  );
  await backend.emitChanged('devices');
  await setAppState('background');
  await waitForLateResponse();
  await setAppState('active');
  expect(screen.getByText('Checking cameras…')).toBeOnTheScreen();
});
