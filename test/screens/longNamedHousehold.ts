import { seedEvent } from '../../dev/seed/seedEvents';
import { enableMonitoring } from '../support/cases';
import { createArmedHousehold } from '../support/events';
import {
  addMember,
  createLocation,
  type Household,
} from '../support/household';
import type { TestServer } from '../support/testServer';
import { seedActiveSchedule, seedSnapshot } from './seedSteps';

/** Each has the greatest length that its schema allows. */
export const LONGEST_NAMES = {
  location: 'Grandmother’s Farmhouse on Lake Wanahtoo',
  device: 'Workshop Entrance by the Maple',
  mode: 'Weekend Away with House Sitter',
  zone: 'Walkway from Mailbox to Garage',
  user: 'Wilhelmina Montgomery-Featherstonehaughs',
  address:
    '14250 North Example Boulevard, Building C, Apartment 1204, second gate past the water tower on the north shore of Lake Wanahtoo, Township of Upper Springfield Heights, Westmoreland County, 62704-12345',
  hub: 'raspberrypi-in-the-cupboard-by-the-porch',
  phone: 'Wilhelmina’s Samsung Galaxy Z Fold Special Edition 5G (work)',
};

export const LONG_EMAIL =
  'wilhelmina.montgomery.featherstonehaugh@mail.example.com';

const DEVICES = [
  { name: LONGEST_NAMES.device, type: 'doorbell', scene: 'porch' },
  { name: 'Driveway', type: 'floodlight', scene: 'driveway' },
  { name: 'Living Room', placement: 'indoor', scene: 'livingRoom' },
] as const;

async function seedMedia({ context }: TestServer, household: Household) {
  const { hub, devices } = household;
  for (const { name, scene } of DEVICES.toReversed()) {
    const device = devices.find(candidate => candidate.name === name)!;
    await seedSnapshot(household, device.id, scene, 'personLeft');
    await seedEvent(context, {
      scene,
      device,
      hubClient: hub.api,
      hoursAgo: 0,
      action: 'personLeft',
      labels:
        device.type === 'doorbell' ? ['ring', 'person', 'package'] : ['person'],
    });
  }
}

async function seedSettings({ owner, locationId, deviceId }: Household) {
  await owner.call('createMode', {
    params: { locationId },
    body: { name: LONGEST_NAMES.mode, deviceRules: [] },
  });
  const polygon = [
    { x: 0.39, y: 0.58 },
    { x: 0.62, y: 0.58 },
    { x: 0.87, y: 1 },
    { x: 0.14, y: 1 },
  ];
  await owner.call('replaceZones', {
    params: { deviceId },
    body: { zones: [{ name: LONGEST_NAMES.zone, polygon }] },
  });
  await enableMonitoring(
    { owner, locationId },
    {
      contacts: [
        { name: LONGEST_NAMES.user, phone: '(212) 555-0123' },
        { name: 'Sam', phone: '(212) 555-0124' },
      ],
    },
  );
}

/** An armed, monitored location with events, a member and unhealthy devices, and an empty one in Canada. */
export async function createLongNamedHousehold(server: TestServer) {
  const signIn = () => server.signIn(LONG_EMAIL);
  const household = await createArmedHousehold(
    { ...server, signIn },
    {
      location: {
        name: LONGEST_NAMES.location,
        dispatchAddress: LONGEST_NAMES.address,
      },
      devices: [...DEVICES],
    },
  );
  const { owner, location, hub, devices } = household;
  await owner.call('updateProfile', {
    body: { displayName: LONGEST_NAMES.user },
  });
  await createLocation(owner, { name: 'Lake Cabin', countryCode: 'CA' });
  const member = await server.signIn('sam@example.com');
  await addMember(owner, location, member);
  await seedMedia(server, household);
  await seedActiveSchedule(household);
  await seedSettings(household);
  hub.setDeviceStatus(devices[0]!.id, { batteryPct: 12 });
  hub.setDeviceStatus(devices[1]!.id, { recordingFailed: true });
  hub.setDeviceStatus(devices[2]!.id, { online: false });
  return { ...household, member };
}
