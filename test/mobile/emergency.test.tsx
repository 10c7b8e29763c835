import { SECOND_MS } from '@lintel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import {
  advanceTime,
  demoteToMember,
  enterText,
  expireTrial,
  flushUpdates,
  MAPLE_STREET,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from './standIns';
import { caseHandlers } from './standIns/backend/caseHandlers';

const getHoldButton = () => screen.getByLabelText(/^Hold to /);

async function openEmergency(setUp?) {
  const app = await renderApp({ setUp });
  await pressButton('Emergency');
  return app;
}

async function holdButton(durationMs = 2 * SECOND_MS) {
  fireEvent(getHoldButton(), 'pressIn');
  await advanceTime(durationMs);
  await flushUpdates();
}

async function openPoliceCase() {
  const app = await openEmergency();
  await holdButton();
  return app;
}

describe('Emergency', () => {
  test('a 2 s hold requests the chosen kind of help once', async () => {
    const { backend } = await openEmergency();
    await pressControl('radio', 'Fire');
    await holdButton(5 * SECOND_MS);
    expect(backend.state.cases).toMatchObject([
      { locationId: MAPLE_STREET.id, type: 'fire', practice: false },
    ]);
  });

  test('letting go early sends nothing', async () => {
    const { backend } = await openEmergency();
    await holdButton(1.8 * SECOND_MS);
    fireEvent(getHoldButton(), 'pressOut');
    await advanceTime(SECOND_MS);
    expect(backend.state.cases).toEqual([]);
  });

  test('a screen reader confirms in place of holding', async () => {
    const { backend } = await openEmergency();
    fireEvent(getHoldButton(), 'accessibilityAction');
    await pressButton('Yes, send police');
    expect(backend.state.cases).toHaveLength(1);
  });

  test('a failed request says that help is not confirmed', async () => {
    await openEmergency(({ backend }) =>
      backend.failRoute('createCase', 'timeout'),
    );
    await holdButton();
    expect(screen.getByText('Help is not confirmed')).toBeOnTheScreen();
  });

  test('going back while sending opens the case above the Dashboard', async () => {
    const { backend } = await openEmergency();
    backend.overrideRoute('createCase', async (request, state) => {
      await new Promise(resolve => setTimeout(resolve, SECOND_MS));
      return caseHandlers.createCase(request, state);
    });
    await holdButton();
    await pressButton('Back');
    await screen.findByText('Police request');
    await pressButton('Back');
    expect(screen.getByLabelText(/^Mode: /)).toBeOnTheScreen();
  });

  test('offline, the dialer replaces the hold button', async () => {
    const { services } = await openEmergency();
    await services.network.setConnected(false);
    await pressButton('Call emergency services');
    expect(getHoldButton()).toBeDisabled();
    expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  });

  test('help can be requested although the Dashboard timed out', async () => {
    const { backend } = await openEmergency();
    backend.failRoute('getDashboard', 'timeout');
    await backend.emitChanged('devices');
    await flushUpdates();
    expect(screen.getByText('Your server is not answering')).toBeOnTheScreen();
    await holdButton();
    expect(backend.state.cases).toHaveLength(1);
  });

  test('the screen does not scroll during the hold', async () => {
    await openEmergency();
    await holdButton(SECOND_MS);
    expect(
      screen.UNSAFE_getAllByType(ScrollView).at(-1)!.props.scrollEnabled,
    ).toBe(false);
  });

  test('a lapsed plan disables the button and gives the reason', async () => {
    await openEmergency(({ backend }) => expireTrial(backend.state));
    expect(getHoldButton()).toBeDisabled();
    expect(screen.getByText(/needs a Lintel plan/)).toBeOnTheScreen();
  });

  test('a disabled button does not ask for a hold', async () => {
    await openEmergency(({ backend }) => expireTrial(backend.state));
    expect(getHoldButton()).toHaveTextContent(/Not available/);
  });

  test('the lack of an agent is shown before the hold, which stays enabled', async () => {
    await openEmergency(({ backend }) =>
      backend.overrideRoute('getResponderAvailability', () => ({
        agentOnDuty: false,
        receiverAvailable: false,
      })),
    );
    expect(screen.getByText('No agent is on duty')).toBeOnTheScreen();
    expect(getHoldButton()).toBeEnabled();
  });

  test('with "All locations" the user chooses one first', async () => {
    await renderApp();
    await openScreen('Emergency', {});
    await pressButton(/^Lake Cabin/);
    expect(
      screen.getByText('Available in the United States only'),
    ).toBeOnTheScreen();
  });
});

describe('Case status', () => {
  test('polling shows a dispatch and removes Cancel', async () => {
    const { backend } = await openPoliceCase();
    backend.state.cases[0].status = 'dispatched';
    await advanceTime(4 * SECOND_MS);
    expect(screen.getByText('Help has been dispatched')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel request')).toBeNull();
  });

  test('a cancellation that loses to a dispatch says so', async () => {
    const { backend } = await openPoliceCase();
    backend.failRoute('cancelCase', 'conflict', 'Help is already on its way.');
    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');
    expect(screen.getByText('Help is already on its way.')).toBeOnTheScreen();
  });

  test('an unanswered case tells the user to call 911', async () => {
    const { backend } = await openPoliceCase();
    backend.state.cases[0].unanswered = true;
    await backend.emitChanged('cases');
    await flushUpdates();
    expect(screen.getByText(/Call 911/)).toBeOnTheScreen();
  });

  test('an open case shows on the Dashboard', async () => {
    await openPoliceCase();
    await pressButton('Back');
    expect(screen.getByText('Police request · Maple Street')).toBeOnTheScreen();
  });
});

describe('Monitoring', () => {
  const ALEX = { name: 'Alex', phone: '212 555 0123' };
  const SAM = { name: 'Sam', phone: '212 555 0124' };

  async function openMonitoring(changeState?) {
    const app = await renderApp({
      setUp: ({ backend }) => changeState?.(backend.state),
    });
    await openScreen('Monitoring', { locationId: MAPLE_STREET.id });
    return app;
  }

  test('turning it on asks for a contact', async () => {
    const { backend } = await openMonitoring();
    await pressControl('switch', 'Monitor Maple Street');
    await enterText('Name', ALEX.name);
    await enterText('Phone number', ALEX.phone);
    await pressButton('Turn on monitoring');
    expect(backend.state.monitoring).toMatchObject({
      enabled: true,
      contacts: [ALEX],
    });
  });

  test('the switch stays off when saving fails', async () => {
    const { backend } = await openMonitoring(
      state => (state.monitoring.contacts = [ALEX]),
    );
    backend.failRoute('setMonitoring', 'timeout');
    await pressControl('switch', 'Monitor Maple Street');
    expect(screen.getByLabelText('Monitor Maple Street')).not.toBeChecked();
  });

  test('the notice of a missing address leads to the form', async () => {
    await openMonitoring(state => (state.locations[0].dispatchAddress = ''));
    await pressButton('Add address');
    expect(screen.getByLabelText('Street address')).toBeOnTheScreen();
  });

  test('contacts can be reordered', async () => {
    const { backend } = await openMonitoring(
      state => (state.monitoring.contacts = [ALEX, SAM]),
    );
    await pressButton('Move Sam up');
    expect(backend.state.monitoring.contacts).toEqual([SAM, ALEX]);
  });

  test('removing a contact waits for the confirmation', async () => {
    const { backend } = await openMonitoring(
      state => (state.monitoring.contacts = [ALEX, SAM]),
    );
    await pressButton(/^2\. Sam/);
    await pressButton('Remove contact');
    expect(backend.state.monitoring.contacts).toHaveLength(2);
    await pressButton('Remove');
    expect(backend.state.monitoring.contacts).toEqual([ALEX]);
  });

  test('a saved safe word shows as set', async () => {
    await openMonitoring();
    await pressButton(/^Safe word/);
    await enterText('Safe word', 'blue heron');
    await pressButton('Save');
    expect(screen.getByLabelText(/^Safe word.*, Set$/)).toBeOnTheScreen();
  });

  test('a practice request is marked as practice', async () => {
    await openMonitoring();
    await pressButton(/^Practice asking for help/);
    await holdButton();
    expect(screen.getByText('Practice: Police request')).toBeOnTheScreen();
  });

  test('a member sees the status without the switch', async () => {
    await openMonitoring(demoteToMember);
    expect(screen.getByText('Monitoring is off')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('the Dashboard warns when monitoring is not protecting', async () => {
    await renderApp({
      setUp({ backend: { state } }) {
        state.locations[0].monitoringEnabled = true;
        Object.assign(state.monitoring, {
          state: 'notProtecting',
          problem: 'camerasOffline',
        });
      },
    });
    expect(screen.getByText('Not protecting · Maple Street')).toBeOnTheScreen();
  });
});
