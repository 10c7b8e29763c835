import {
  BUILT_IN_MODE_KINDS,
  BUILT_IN_MODE_NAMES,
  type BuiltInModeKind,
  DAY_MS,
  type Device,
  EVENT_RETENTION_DAYS,
  type EventDetail,
  getDefaultDeviceRule,
  type Location,
  type Membership,
  type Mode,
  type Role,
  type User,
} from '@lintel/domain';
import { getSampleMediaUrl } from './sampleMedia';

/** Monday 11 January 2027, at noon in the time zone of the test process. */
export const START_TIME = new Date(2027, 0, 11, 12);

let idCount = 0;

export function createId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export function createTimestamp(offsetMs = 0): string {
  return new Date(START_TIME.getTime() + offsetMs).toISOString();
}

export function buildUser(displayName: string): User {
  return {
    id: createId(),
    email: `${displayName.toLowerCase()}@example.com`,
    displayName,
    createdAt: createTimestamp(-18 * DAY_MS),
  };
}

export function buildDevice(
  fields: Pick<Device, 'locationId' | 'name'> & Partial<Device>,
): Device {
  const id = createId();
  const key = `${id}.jpg`;
  return {
    id,
    hubId: createId(),
    type: 'camera',
    model: 'Camera 2K',
    placement: 'outdoor',
    supportsZones: true,
    capabilities: { talk: true, siren: true, light: false },
    online: true,
    batteryPct: null,
    firmware: '1.4.2',
    lastSeenAt: createTimestamp(),
    confirmed: true,
    reported: {
      motion: false,
      record: false,
      recordingFailed: false,
      objectDetectionAvailable: true,
    },
    snapshot: { key, url: getSampleMediaUrl(key), takenAt: createTimestamp() },
    ...fields,
  };
}

export function getMode(
  location: Pick<Location, 'modes'>,
  kind: BuiltInModeKind,
): Mode {
  return location.modes.find(mode => mode.kind === kind)!;
}

/** A disarmed location whose built-in modes have the default rules for `devices`. */
export function buildLocation(
  fields: Pick<Location, 'id' | 'ownerId' | 'name'> & Partial<Location>,
  devices: Device[] = [],
): Location {
  const modes = BUILT_IN_MODE_KINDS.map(kind => ({
    id: createId(),
    locationId: fields.id,
    name: BUILT_IN_MODE_NAMES[kind],
    kind,
    deviceRules: devices.map(device => getDefaultDeviceRule(kind, device)),
  }));
  return {
    timeZone: 'America/New_York',
    countryCode: 'US',
    dispatchAddress: '100 Example Street, Springfield',
    currentModeId: getMode({ modes }, 'disarmed').id,
    scheduleEnabled: true,
    monitoringEnabled: false,
    modes,
    role: 'owner',
    entitled: true,
    nextScheduledChange: null,
    ...fields,
  };
}

export function buildMembership(
  location: Location,
  user: User,
  role: Role,
): Membership {
  return {
    id: createId(),
    userId: user.id,
    displayName: user.displayName,
    locationId: location.id,
    role,
    invitedEmail: user.email,
    status: 'active',
  };
}

export function buildEvent(
  location: Location,
  device: Device,
  { startedAt = createTimestamp(), ...fields }: Partial<EventDetail> = {},
): EventDetail {
  const id = createId();
  return {
    id,
    deviceId: device.id,
    deviceName: device.name,
    locationId: location.id,
    locationName: location.name,
    startedAt,
    durationSec: 18,
    labels: ['person'],
    packageRemoved: false,
    zoneId: null,
    zoneName: null,
    clipKey: `${id}.mp4`,
    clipState: 'ready',
    thumbKey: `${id}.jpg`,
    thumbUrl: getSampleMediaUrl(`${id}.jpg`),
    reviewed: false,
    missed: false,
    expiresAt: new Date(
      Date.parse(startedAt) + EVENT_RETENTION_DAYS * DAY_MS,
    ).toISOString(),
    notification: null,
    ...fields,
  };
}
