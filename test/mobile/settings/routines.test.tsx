import type { BuiltInModeKind, ScheduleRule } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import {
  createId,
  enterText,
  getMode,
  LAKE_CABIN,
  LIVING_ROOM,
  MAPLE_STREET,
  pressButton,
  pressControl,
  renderApp,
} from '../standIns';

function buildRule(
  days: number[],
  startTime: string,
  kind: BuiltInModeKind,
): ScheduleRule {
  const modeId = getMode(MAPLE_STREET, kind).id;
  return {
    id: createId(),
    locationId: MAPLE_STREET.id,
    days,
    startTime,
    modeId,
  };
}

const WEEKNIGHT_RULE = buildRule([1, 2, 3, 4, 5], '22:00', 'home');

async function openRoutines(rules: ScheduleRule[] = []) {
  const app = await renderApp();
  app.backend.state.scheduleRules = structuredClone(rules);
  await pressControl('tab', 'Routines');
  return app;
}

describe('schedule', () => {
  test('a new rule appears in the list', async () => {
    await openRoutines();

    await pressButton('Add rule');
    await pressControl('checkbox', 'Weekends');
    await enterText('Start time', '09:30');
    await pressControl('radio', /^Armed Away/);
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: '9:30 AM · Armed Away, Weekends' }),
    ).toBeOnTheScreen();
  });

  test('a rule needs a day', async () => {
    await openRoutines();

    await pressButton('Add rule');
    await pressButton('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('a failed save keeps the edit for a second attempt', async () => {
    const { backend } = await openRoutines([WEEKNIGHT_RULE]);
    await pressButton(/^10:00 PM/);
    await enterText('Start time', '23:15');
    backend.failRoute('updateScheduleRule', 'timeout');
    await pressButton('Save');
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();

    backend.clearFailures();
    await pressButton('Save');

    expect(screen.getByText('11:15 PM · Armed Home')).toBeOnTheScreen();
  });

  test('a deleted rule leaves the list', async () => {
    await openRoutines([WEEKNIGHT_RULE]);

    await pressButton(/^10:00 PM/);
    await pressButton('Delete rule');
    await pressButton('Delete');

    expect(screen.getByText('No schedule yet')).toBeOnTheScreen();
  });

  test('the list marks the older of two rules that share a time', async () => {
    await openRoutines([WEEKNIGHT_RULE, buildRule([5, 6], '22:00', 'away')]);

    expect(
      screen.getByRole('button', { name: /Armed Home/ }),
    ).toHaveTextContent(/Friday: a newer rule runs instead/);
  });

  test('the editor warns before a new rule overrides an older one', async () => {
    await openRoutines([WEEKNIGHT_RULE]);

    await pressButton('Add rule');
    await pressControl('checkbox', 'Monday');
    await pressControl('radio', /^Disarmed/);

    expect(
      screen.getByText('Monday: this rule runs, not the older one.'),
    ).toBeOnTheScreen();
  });

  test('the week chart describes each day for screen readers', async () => {
    await openRoutines([WEEKNIGHT_RULE, buildRule([6], '07:00', 'disarmed')]);

    expect(
      screen.getByLabelText(
        'Saturday: Armed Home from 12:00 AM, Disarmed from 7:00 AM',
      ),
    ).toBeOnTheScreen();
  });

  test('the switch pauses the schedule', async () => {
    await openRoutines([WEEKNIGHT_RULE]);

    await pressControl('switch', /^Follow schedule/);

    expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
  });

  test('the switch stays on when the server does not confirm the pause', async () => {
    const { backend } = await openRoutines([WEEKNIGHT_RULE]);
    backend.failLocation(MAPLE_STREET.id);

    await pressControl('switch', /^Follow schedule/);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('a location that fails to load does not show the rules of the previous one', async () => {
    const { backend } = await openRoutines([WEEKNIGHT_RULE]);
    backend.failLocation(LAKE_CABIN.id);

    await pressButton('Routines for Maple Street');
    await pressControl('radio', /^Lake Cabin/);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(/10:00 PM/)).toBeNull();
  });
});

describe('modes', () => {
  async function openModes() {
    const app = await openRoutines();
    await pressControl('radio', 'Modes');
    return app;
  }

  async function addMode(name: string) {
    await pressButton('Add custom mode');
    await enterText('Mode name', name);
    await pressControl('switch', 'Driveway: Detect motion');
    await pressButton('Save');
  }

  test('a custom mode is listed with its cameras', async () => {
    await openModes();

    await addMode('  Pet   sitter ');

    expect(
      screen.getByRole('button', { name: 'Pet sitter, 2 of 3 cameras' }),
    ).toBeOnTheScreen();
  });

  test('a custom mode can be deleted', async () => {
    await openModes();
    await addMode('Night');

    await pressButton(/^Night/);
    await pressButton('Delete mode');
    await pressButton('Delete');

    expect(screen.getByText('Armed Away')).toBeOnTheScreen();
    expect(screen.queryByText('Night')).toBeNull();
  });

  test('a built-in mode cannot be renamed or deleted', async () => {
    await openModes();

    await pressButton(/^Armed Home/);

    expect(screen.getAllByRole('switch')).toHaveLength(9);
    expect(screen.queryByText(/Mode name|Delete mode/)).toBeNull();
  });

  test('a device that is removed during editing is left out of the request', async () => {
    const { backend } = await openModes();
    await pressButton(/^Armed Home/);
    backend.state.devices = [LIVING_ROOM];
    await backend.emitChanged('devices');

    await pressControl('switch', 'Living Room: Detect motion');
    await pressButton('Save');

    expect(backend.getCalls('updateMode')[0]?.body.deviceRules).toEqual([
      { deviceId: LIVING_ROOM.id, motion: true, record: false, notify: false },
    ]);
  });

  test('going back with unsaved changes asks first', async () => {
    await openModes();
    await pressButton(/^Armed Home/);
    await pressControl('switch', 'Driveway: Notify');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
