import {
  type ActivityZone,
  DAY_MS,
  type EmergencyCase,
  type HistoryEntry,
  HOUR_MS,
  type Invitation,
  LABELS,
  type Monitoring,
  type Passkey,
  type ScheduleRule,
  type Session,
  type Snooze,
  type Subscription,
} from '@lintel/domain';
import {
  buildDevice,
  buildEvent,
  buildLocation,
  buildMembership,
  buildUser,
  createId,
  createTimestamp,
} from './fixtureBuilders';

export const SESSION = {
  serverUrl: 'https://lintel.example.com',
  token: 'session-token',
};
export const SIGN_IN_CODE = '24681357';

/** The signed-in user. */
export const USER = buildUser('Alex');
export const OTHER_USER = buildUser('Sam');

const MAPLE_STREET_ID = createId();
const LAKE_CABIN_ID = createId();

export const FRONT_DOOR = buildDevice({
  locationId: MAPLE_STREET_ID,
  name: 'Front Door',
  type: 'doorbell',
  model: 'Doorbell 2K',
  batteryPct: 82,
});
export const DRIVEWAY = buildDevice({
  locationId: MAPLE_STREET_ID,
  hubId: FRONT_DOOR.hubId,
  name: 'Driveway',
  type: 'floodlight',
  capabilities: { talk: true, siren: true, light: true },
});
export const LIVING_ROOM = buildDevice({
  locationId: MAPLE_STREET_ID,
  hubId: FRONT_DOOR.hubId,
  name: 'Living Room',
  placement: 'indoor',
  supportsZones: false,
  capabilities: { talk: false, siren: false, light: false },
});
const GARDEN = buildDevice({
  locationId: LAKE_CABIN_ID,
  name: 'Garden',
});

export const MAPLE_STREET = buildLocation(
  { id: MAPLE_STREET_ID, ownerId: USER.id, name: 'Maple Street' },
  [FRONT_DOOR, DRIVEWAY, LIVING_ROOM],
);
export const LAKE_CABIN = buildLocation(
  {
    id: LAKE_CABIN_ID,
    ownerId: USER.id,
    name: 'Lake Cabin',
    timeZone: 'America/Vancouver',
    countryCode: 'CA',
    dispatchAddress: '',
  },
  [GARDEN],
);

export const PERSON_EVENT = buildEvent(MAPLE_STREET, FRONT_DOOR, {
  startedAt: createTimestamp(-HOUR_MS),
  missed: true,
  notification: {
    reason: 'sounded',
    label: 'person',
    modeName: 'Armed Away',
    zoneName: null,
    deliveredBy: 'push',
  },
});
const VEHICLE_EVENT = buildEvent(MAPLE_STREET, DRIVEWAY, {
  startedAt: createTimestamp(-3 * HOUR_MS),
  labels: ['vehicle'],
});
const MOTION_EVENT = buildEvent(LAKE_CABIN, GARDEN, {
  startedAt: createTimestamp(-DAY_MS),
  labels: ['motion'],
});

const TRIAL: Subscription = {
  userId: USER.id,
  tier: 'trial',
  trialEndsAt: createTimestamp(12 * DAY_MS),
  renewsAt: null,
  cancelled: false,
  upgradeRequestedAt: null,
  entitled: true,
  daysLeft: 12,
};

function buildSession(phoneName: string, current: boolean): Session {
  return {
    id: createId(),
    phoneName,
    createdAt: USER.createdAt,
    lastSeenAt: createTimestamp(current ? 0 : -2 * DAY_MS),
    current,
  };
}

export const INITIAL_STATE = {
  user: USER,
  subscription: TRIAL,
  sessions: [buildSession('iPhone 17', true), buildSession('Pixel 9', false)],
  passkeys: [] as Passkey[],
  notificationPrefs: LABELS.map(label => ({
    userId: USER.id,
    label,
    enabled: true,
  })),
  locations: [MAPLE_STREET, LAKE_CABIN],
  devices: [FRONT_DOOR, DRIVEWAY, LIVING_ROOM, GARDEN],
  memberships: [
    buildMembership(MAPLE_STREET, USER, 'owner'),
    buildMembership(MAPLE_STREET, OTHER_USER, 'member'),
    buildMembership(LAKE_CABIN, USER, 'owner'),
  ],
  invitations: [] as Invitation[],
  scheduleRules: [] as ScheduleRule[],
  zones: [] as ActivityZone[],
  /** Newest first, as is `history`. */
  events: [PERSON_EVENT, VEHICLE_EVENT, MOTION_EVENT],
  history: [] as (HistoryEntry & { locationId: string })[],
  snoozes: [] as Snooze[],
  cases: [] as EmergencyCase[],
  /** Shared by all locations. */
  monitoring: {
    enabled: false,
    state: 'off',
    problem: null,
    exitDelaySec: 0,
    zonesOnly: false,
    excludedDeviceIds: [],
    contacts: [],
    entryNotes: '',
    hasSafeWord: false,
  } as Monitoring,
};

export type BackendState = typeof INITIAL_STATE;

/** Makes the signed-in user a member of every location, and OTHER_USER its owner. */
export function demoteToMember(state: BackendState): void {
  for (const location of state.locations) {
    Object.assign(location, { role: 'member', ownerId: OTHER_USER.id });
  }
}

export function expireTrial(state: BackendState): void {
  Object.assign(state.subscription, {
    tier: 'none',
    trialEndsAt: createTimestamp(-DAY_MS),
    entitled: false,
    daysLeft: null,
  });
  for (const location of state.locations) {
    location.entitled = false;
  }
}
