import { randomUUID } from 'node:crypto';
import { type Route, type RouteName, routes } from '@lintel/domain';
import { DISPATCH_INPUT, MONITORING_SETTINGS } from '../support/cases';
import { LOCATION_INPUT } from '../support/household';
import {
  type ActorName,
  createHexKey,
  JPEG_BYTES,
  type ResourceIds,
  SAFE_WORD,
} from './scenario';

/** Path parameters come from the scenario's ids by name. */
interface RouteEntry {
  allowed: ActorName[];
  body?(ids: ResourceIds): object;
  query?(ids: ResourceIds): Record<string, unknown>;
  /** A successful call invalidates the scenario, so each one gets its own. */
  isDestructive?: true;
  /** The route answers 409 while a case is open, so the case is cancelled before a permitted call. */
  needsClosedCase?: true;
  /** What a permitted caller gets when the test has no valid credential to send, or nothing to act on. */
  allowedStatus?: number;
  /** A refusal besides 401, 403 and 404. */
  refusedStatus?: number;
  /** The route succeeds without acting on another household's id. A separate test checks that. */
  ignoresForeignIds?: true;
}

const OWNER: ActorName[] = ['owner'];
export const HOUSEHOLD: ActorName[] = ['owner', 'member'];
export const USERS: ActorName[] = [
  ...HOUSEHOLD,
  'invitee',
  'removedMember',
  'otherHousehold',
];
export const STAFF: ActorName[] = ['caseAgent', 'idleAgent', 'operator'];
export const HUBS: ActorName[] = ['hub', 'otherHub'];
export const EVERYONE: ActorName[] = ['nobody', ...USERS, ...STAFF, ...HUBS];
const CASE_AGENT: ActorName[] = ['caseAgent'];
const OPERATOR: ActorName[] = ['operator'];

const isDestructive = true;
const needsClosedCase = true;

const buildEmail = () => ({ email: `${randomUUID()}@example.com` });
const buildWrongCode = () => ({ ...buildEmail(), code: '00000000' });
const buildWrongPasskey = () => ({
  challengeId: randomUUID(),
  credential: { id: 'AAAA' },
});
const buildRule = ({ modeId }: ResourceIds) => ({
  days: [2],
  startTime: '08:00',
  modeId,
});
const buildMode = ({ deviceId }: ResourceIds) => ({
  name: randomUUID().slice(0, 8),
  deviceRules: [{ deviceId, motion: true, record: true, notify: true }],
});

/** Written apart from the routes' own `access` fields, so that a wrong declaration fails too. */
export const ROUTE_TABLE: Record<RouteName, RouteEntry> = {
  requestSignInCode: { allowed: EVERYONE, body: buildEmail },
  verifySignInCode: {
    allowed: EVERYONE,
    body: buildWrongCode,
    allowedStatus: 400,
  },
  startPasskeySignIn: { allowed: EVERYONE },
  verifyPasskeySignIn: {
    allowed: EVERYONE,
    body: buildWrongPasskey,
    allowedStatus: 400,
  },
  signOut: { allowed: USERS, isDestructive },

  getProfile: { allowed: USERS },
  updateProfile: { allowed: USERS, body: () => ({ displayName: 'Ana' }) },
  deleteAccount: { allowed: USERS, isDestructive, needsClosedCase },
  listSessions: { allowed: USERS },
  revokeSession: { allowed: OWNER, isDestructive },
  listPasskeys: { allowed: USERS },
  startPasskeyRegistration: { allowed: USERS },
  createPasskey: {
    allowed: USERS,
    body: buildWrongPasskey,
    allowedStatus: 400,
  },
  deletePasskey: { allowed: OWNER, isDestructive },
  getSubscription: { allowed: USERS },
  requestUpgrade: { allowed: USERS },
  cancelSubscription: { allowed: USERS },

  getDashboard: { allowed: USERS },
  listLocations: { allowed: USERS },
  createLocation: { allowed: USERS, body: () => LOCATION_INPUT },
  updateLocation: { allowed: OWNER, body: () => LOCATION_INPUT, isDestructive },
  deleteLocation: { allowed: OWNER, isDestructive, needsClosedCase },
  listHistory: { allowed: HOUSEHOLD },

  listMembers: { allowed: OWNER },
  inviteMember: {
    allowed: OWNER,
    body: () => ({ ...buildEmail(), role: 'member' }),
  },
  setMemberRole: {
    allowed: OWNER,
    body: () => ({ role: 'owner' }),
    isDestructive,
  },
  removeMember: { allowed: OWNER, isDestructive },
  leaveLocation: { allowed: ['member'], isDestructive, refusedStatus: 409 },
  listInvitations: { allowed: USERS },
  acceptInvitation: { allowed: ['invitee'], isDestructive },
  declineInvitation: { allowed: ['invitee'], isDestructive },

  setLocationMode: {
    allowed: HOUSEHOLD,
    body: ({ modeId }) => ({ modeId }),
    isDestructive,
  },
  createMode: { allowed: OWNER, body: buildMode },
  updateMode: { allowed: OWNER, body: buildMode },
  deleteMode: { allowed: OWNER, isDestructive },
  setScheduleEnabled: { allowed: OWNER, body: () => ({ enabled: false }) },
  listScheduleRules: { allowed: HOUSEHOLD },
  createScheduleRule: { allowed: OWNER, body: buildRule },
  updateScheduleRule: { allowed: OWNER, body: buildRule },
  deleteScheduleRule: { allowed: OWNER, isDestructive },

  listDevices: { allowed: HOUSEHOLD },
  updateDevice: {
    allowed: OWNER,
    body: () => ({ name: 'Porch', placement: 'outdoor' }),
  },
  deleteDevice: { allowed: OWNER, isDestructive, needsClosedCase },
  listZones: { allowed: HOUSEHOLD },
  replaceZones: { allowed: OWNER, body: () => ({ zones: [] }) },

  registerHub: {
    allowed: EVERYONE,
    body: () => ({
      name: 'Hub',
      token: createHexKey(),
      claimToken: createHexKey(),
      publicKey: createHexKey(),
      publicKeyMac: createHexKey(),
    }),
  },
  claimHub: {
    allowed: OWNER,
    body: ({ claimToken }) => ({ claimToken }),
    refusedStatus: 409,
  },
  listHubs: { allowed: USERS },
  deleteHub: { allowed: OWNER, isDestructive, needsClosedCase },
  discoverCameras: { allowed: OWNER },
  probeCamera: { allowed: OWNER, body: () => ({ sealedLogin: 'AAAA' }) },
  createDevice: {
    allowed: OWNER,
    body: ({ hubId }) => ({
      hubId,
      probeId: randomUUID(),
      name: 'Garage',
      type: 'camera',
      placement: 'indoor',
    }),
  },
  reconnectDevice: { allowed: OWNER, body: () => ({ probeId: randomUUID() }) },

  listEvents: {
    allowed: USERS,
    ignoresForeignIds: true,
    query: ({ locationId, deviceId }) => ({
      location: locationId,
      device: deviceId,
    }),
  },
  reviewMissedEvents: { allowed: USERS },
  getEvent: { allowed: HOUSEHOLD },
  setEventReviewed: { allowed: HOUSEHOLD, body: () => ({ reviewed: true }) },
  deleteEvent: { allowed: HOUSEHOLD, isDestructive, needsClosedCase },
  getMediaUrl: { allowed: HOUSEHOLD },
  uploadSnapshot: { allowed: ['hub'] },
  uploadThumbnail: { allowed: ['hub'] },
  uploadClipChunk: { allowed: ['hub'] },
  completeClip: { allowed: ['hub'], body: () => ({ chunkCount: 1 }) },

  // These get an invalid signature, which no bearer token can make up for. See revocation.test.ts for valid ones.
  downloadMedia: { allowed: [] },
  getLivePlaylist: { allowed: [] },
  getLiveSnapshot: { allowed: [] },
  getLiveFile: { allowed: [] },

  startLiveSession: { allowed: HOUSEHOLD, body: () => ({}) },
  getControls: { allowed: HOUSEHOLD },
  setSiren: { allowed: HOUSEHOLD, body: () => ({ on: true }) },
  setLight: { allowed: HOUSEHOLD, body: () => ({ on: true }) },

  registerPushToken: { allowed: USERS, body: () => ({ token: randomUUID() }) },
  sendTestAlert: { allowed: USERS },
  listNotificationPrefs: { allowed: USERS },
  setNotificationPref: { allowed: USERS, body: () => ({ enabled: true }) },
  startSnooze: {
    allowed: HOUSEHOLD,
    body: ({ deviceId }) => ({ deviceId, durationMinutes: 5 }),
  },
  endSnooze: { allowed: HOUSEHOLD },

  getResponderAvailability: { allowed: USERS },
  createCase: {
    allowed: HOUSEHOLD,
    body: ({ locationId }) => ({ locationId, type: 'fire' }),
  },
  getCase: { allowed: HOUSEHOLD },
  cancelCase: { allowed: HOUSEHOLD, isDestructive },
  listCases: { allowed: HOUSEHOLD },
  getMonitoringStatus: { allowed: HOUSEHOLD },
  getMonitoring: { allowed: OWNER },
  setMonitoring: {
    allowed: OWNER,
    ignoresForeignIds: true,
    body: ({ deviceId }) => ({
      ...MONITORING_SETTINGS,
      enabled: false,
      excludedDeviceIds: [deviceId],
    }),
    isDestructive,
  },
  setSafeWord: { allowed: OWNER, body: () => ({ safeWord: SAFE_WORD }) },
  deleteSafeWord: { allowed: OWNER, isDestructive },

  requestStaffCode: { allowed: EVERYONE, body: buildEmail },
  verifyStaffCode: {
    allowed: EVERYONE,
    body: buildWrongCode,
    allowedStatus: 400,
  },
  signOutStaff: { allowed: STAFF, isDestructive },
  setOnDuty: { allowed: STAFF, body: () => ({ onDuty: true }) },
  watchQueue: { allowed: STAFF },
  getAgentCase: { allowed: STAFF },
  claimCase: { allowed: CASE_AGENT, refusedStatus: 409 },
  releaseCase: { allowed: [...CASE_AGENT, ...OPERATOR], isDestructive },
  addCaseNote: {
    allowed: CASE_AGENT,
    body: () => ({ text: 'Calling you now.' }),
  },
  checkSafeWord: { allowed: CASE_AGENT, body: () => ({ safeWord: SAFE_WORD }) },
  confirmAlarm: { allowed: CASE_AGENT },
  dispatchCase: {
    allowed: CASE_AGENT,
    body: () => DISPATCH_INPUT,
    isDestructive,
  },
  closeCase: {
    allowed: CASE_AGENT,
    body: () => ({ outcome: 'falseAlarm' }),
    isDestructive,
  },
  recordCancelCall: { allowed: STAFF, allowedStatus: 409 },
  openCaseClip: { allowed: CASE_AGENT },
  startAgentLiveSession: { allowed: CASE_AGENT, body: () => ({}) },

  listStaff: { allowed: OPERATOR },
  addStaffMember: {
    allowed: OPERATOR,
    body: () => ({ ...buildEmail(), displayName: 'Ana', role: 'agent' }),
  },
  setStaffRole: {
    allowed: OPERATOR,
    body: () => ({ role: 'operator' }),
    isDestructive,
  },
  removeStaffMember: { allowed: OPERATOR, isDestructive },
  listAccountPlans: { allowed: OPERATOR },
  grantPlan: { allowed: OPERATOR },
  revokePlan: { allowed: OPERATOR, isDestructive },
  declineUpgradeRequest: { allowed: OPERATOR },
  getReceiverHealth: { allowed: OPERATOR },
  listReceiverAccounts: { allowed: OPERATOR },
  setReceiverAccount: {
    allowed: OPERATOR,
    body: () => ({ accountNumber: 'ABC123' }),
  },
};

export function buildRouteRequest(
  routeName: RouteName,
  ids: ResourceIds,
  clipChunk: Buffer,
) {
  const { body, query } = ROUTE_TABLE[routeName];
  const route: Route = routes[routeName];
  return {
    params: {
      ...ids,
      label: 'person',
      index: 0,
      signature: 'a.b',
      token: 'a.b',
      streamId: randomUUID(),
      fileName: 'init.mp4',
    },
    query: query?.(ids),
    body: body?.(ids),
    binaryBody: { 'image/jpeg': JPEG_BYTES, 'video/mp4': clipChunk }[
      route.binaryBody!
    ],
  };
}
