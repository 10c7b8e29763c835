import { type Device, DAY_MS } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import {
  createId,
  createTimestamp,
  demoteToMember,
  enterText,
  FRONT_DOOR,
  MAPLE_STREET,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from '../standIns';

const LOCATION_PARAMS = { locationId: MAPLE_STREET.id };

function renderAsMember() {
  return renderApp({ setUp: ({ backend }) => demoteToMember(backend.state) });
}

describe('device settings', () => {
  async function openDevice(overrides?: Partial<Device>) {
    const app = await renderApp({
      setUp({ backend }) {
        backend.state.devices = [{ ...FRONT_DOOR, ...overrides }];
      },
    });
    await openScreen('DeviceSettings', { deviceId: FRONT_DOOR.id });
    return app;
  }

  test('a new name becomes the title', async () => {
    await openDevice();

    await pressButton(/^Name/);
    await enterText('Name', 'Porch');
    await pressButton('Rename');

    expect(screen.getByRole('heading', { name: 'Porch' })).toBeOnTheScreen();
  });

  test('the placement can be changed', async () => {
    await openDevice();

    await pressButton(/^Placement/);
    await pressControl('radio', /^Indoor/);

    expect(screen.getByText('Indoor doorbell')).toBeOnTheScreen();
  });

  test('removal waits for the confirmation', async () => {
    const { backend } = await openDevice();

    await pressButton('Remove device');
    expect(backend.state.devices).toHaveLength(1);
    await pressButton('Remove');

    expect(backend.state.devices).toEqual([]);
  });

  test('Activity zones is hidden for a model without them', async () => {
    await openDevice({ supportsZones: false });

    expect(screen.getByText('Placement')).toBeOnTheScreen();
    expect(screen.queryByText('Activity zones')).toBeNull();
  });

  test('an offline device does not show its last report as current', async () => {
    await openDevice({ online: false, confirmed: false });

    expect(screen.getByText('Disarmed · not confirmed')).toBeOnTheScreen();
    expect(screen.queryByText('Motion detection')).toBeNull();
  });

  test('a member can change nothing', async () => {
    await renderAsMember();

    await openScreen('DeviceSettings', { deviceId: FRONT_DOOR.id });

    expect(screen.getByText(FRONT_DOOR.firmware)).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', {
        name: /^(Name|Placement|Activity zones|Remove device)/,
      }),
    ).toEqual([]);
  });
});

describe('members', () => {
  async function openMembers() {
    const app = await renderApp();
    await openScreen('Members', LOCATION_PARAMS);
    return app;
  }

  async function inviteMember(email: string) {
    await pressButton('Invite someone');
    await enterText('Email', email);
    await pressButton('Send invitation');
  }

  test('an invitation is listed as not joined', async () => {
    await openMembers();

    await inviteMember(' Kim@Example.com ');

    expect(
      screen.getByRole('button', {
        name: 'kim@example.com, Member · Not joined yet',
      }),
    ).toBeOnTheScreen();
  });

  test('a refused invitation keeps the address and shows the reason', async () => {
    const { backend } = await openMembers();
    backend.failRoute('inviteMember', 'conflict', 'Already invited.', 'email');

    await inviteMember('sam@example.com');

    expect(screen.getByText('Already invited.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'sam@example.com',
    );
  });

  test('a member can be made an owner', async () => {
    await openMembers();

    await pressButton(/^Sam/);
    await pressControl('radio', /^Owner/);

    expect(screen.getByText('Owner · sam@example.com')).toBeOnTheScreen();
  });

  test('a removed member leaves the list', async () => {
    await openMembers();

    await pressButton(/^Sam/);
    await pressButton('Remove from Maple Street');
    await pressButton('Remove');

    expect(screen.queryByText(/sam@example.com/)).toBeNull();
  });

  test('a location that the user leaves is gone from Settings', async () => {
    await renderAsMember();
    await pressControl('tab', 'Settings');
    await pressButton(/^Maple Street/);

    await pressButton('Leave this location');
    await pressButton('Leave');

    expect(screen.getByText('Lake Cabin')).toBeOnTheScreen();
    expect(screen.queryByText('Maple Street')).toBeNull();
  });

  test('the creator of a location cannot leave it', async () => {
    await renderApp();

    await openScreen('LocationSettings', LOCATION_PARAMS);

    expect(screen.getByText('Members')).toBeOnTheScreen();
    expect(screen.queryByText('Leave this location')).toBeNull();
  });
});

test('History loads older entries on request', async () => {
  const { backend } = await renderApp();
  backend.overrideRoute('listHistory', ({ query: { cursor } }) => ({
    items: [
      {
        id: createId(),
        at: createTimestamp(cursor ? -DAY_MS : 0),
        category: 'mode',
        actorName: 'Schedule',
        text: 'Set Armed Home',
      },
    ],
    nextCursor: cursor ? undefined : 'older',
  }));
  await openScreen('History', LOCATION_PARAMS);

  await pressButton('Show older');

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  expect(screen.queryByText('Show older')).toBeNull();
});

test.each([
  ['schedule', 'Deleted the rule at 22:00', 'Deleted the rule at 10:00 PM'],
  ['mode', 'Created the mode After 22:00', 'Created the mode After 22:00'],
] as const)(
  'on a 12-hour phone, History shows the %s entry "%s" as "%s"',
  async (category, text, expectedText) => {
    const { backend } = await renderApp();
    backend.overrideRoute('listHistory', () => ({
      items: [
        {
          id: createId(),
          at: createTimestamp(0),
          category,
          actorName: 'Sam',
          text,
        },
      ],
    }));

    await openScreen('History', LOCATION_PARAMS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
