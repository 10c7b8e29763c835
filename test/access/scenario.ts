import { randomBytes, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { ApiClient } from '../../dev/api/apiClient';
import { hashToken } from '../../server/src/core/tokens';
import { insertPasskey } from '../../server/src/passkeys/passkeyQueries';
import {
  createMonitoredHousehold,
  getLatestCase,
  signInStaff,
} from '../support/cases';
import { getEvent, reportEvent } from '../support/events';
import {
  addMember,
  createHousehold,
  type Household,
} from '../support/household';
import type { ScriptedHub } from '../support/scriptedHub';
import type { TestServer } from '../support/testServer';

export const SAFE_WORD = 'blue heron';
export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

type ScenarioServer = Pick<TestServer, 'url' | 'context' | 'signIn'>;
export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type ActorName = keyof Scenario['actors'];
export type ResourceIds = Scenario['ids'];

export const createHexKey = () => randomBytes(32).toString('hex');

/** The hub obeys every command, so any refusal in these tests is the server's. */
function answerAllCommands(hub: ScriptedHub) {
  const result = {
    streamId: randomUUID(),
    probeId: randomUUID(),
    sirenOn: false,
    sirenRemainingSec: 0,
    lightOn: false,
    model: 'Test camera',
    firmware: '1.0',
    supportsZones: true,
    supportsRing: false,
    capabilities: { talk: true, siren: true, light: true },
  };
  const otherResults = new Map<string, unknown>([
    ['discoverCameras', []],
    ['startTalk', null],
    ['writeTalkAudio', null],
    ['stopTalk', null],
  ]);
  hub.onMessage(message => {
    if (message.type === 'command') {
      const { id, name } = message;
      hub.send({
        type: 'commandResult',
        id,
        result: otherResults.has(name) ? otherResults.get(name) : result,
      });
    }
  });
}

async function createHouseholdActors(
  server: ScenarioServer,
  { owner, location, locationId }: Household,
) {
  const [member, invitee, removedMember] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signIn(),
  ]);
  const membership = await addMember(owner, location, member);
  const formerMembership = await addMember(owner, location, removedMember);
  await owner.call('removeMember', {
    params: { locationId, membershipId: formerMembership.id },
  });
  const invitation = await owner.call('inviteMember', {
    params: { locationId },
    body: { email: invitee.user.email, role: 'owner' },
  });
  return {
    actors: { owner, member, invitee, removedMember },
    ids: { membershipId: membership.id, invitationId: invitation.id },
  };
}

async function createOwnerResources(
  { context }: ScenarioServer,
  { owner, location, locationId, hubId }: Household,
) {
  const params = { locationId };
  const claimToken = createHexKey();
  await context.db.query(sql`
    INSERT INTO hub_registrations (hub_id, claim_token_hash, name, public_key, public_key_mac)
    VALUES (${hubId}, ${hashToken(claimToken)}, 'Hub', ${createHexKey()}, ${createHexKey()})`);
  await owner.call('setSafeWord', { params, body: { safeWord: SAFE_WORD } });
  const mode = await owner.call('createMode', {
    params,
    body: { name: 'Night', deviceRules: [] },
  });
  await owner.call('setScheduleEnabled', { params, body: { enabled: false } });
  const rule = await owner.call('createScheduleRule', {
    params,
    body: { days: [1], startTime: '07:00', modeId: location.currentModeId },
  });
  const credential = {
    id: randomUUID(),
    publicKey: new Uint8Array(1),
    counter: 0,
  };
  const passkey = await insertPasskey(
    context.db,
    owner.user.id,
    'Phone',
    credential,
    context.clock.now(),
  );
  const [session] = (await owner.call('listSessions')).items;
  return {
    claimToken,
    modeId: mode.id,
    ruleId: rule.id,
    passkeyId: passkey!.id,
    sessionId: session!.id,
  };
}

/** A home that has one of every resource and an open alarm case, with every kind of caller around it. */
export async function createScenario(server: ScenarioServer) {
  const dispatchAddress = `${randomUUID()} Street`;
  const [home, otherHome, caseAgent, idleAgent, operator] = await Promise.all([
    createMonitoredHousehold(server, { location: { dispatchAddress } }),
    createHousehold(server),
    signInStaff(server),
    signInStaff(server),
    signInStaff(server, { role: 'operator' }),
  ]);
  const { owner, locationId, deviceId, hub, hubId } = home;
  answerAllCommands(hub);
  const household = await createHouseholdActors(server, home);
  const ownerIds = await createOwnerResources(server, home);

  const { eventId } = await reportEvent(home);
  await hub.api.call('uploadThumbnail', {
    params: { eventId },
    binaryBody: JPEG_BYTES,
  });
  const { caseId } = await getLatestCase(home);
  await caseAgent.call('claimCase', { params: { caseId } });
  const { thumbKey } = await getEvent(owner, eventId);

  return {
    home,
    otherHome,
    dispatchAddress,
    actors: {
      ...household.actors,
      nobody: new ApiClient(server.url),
      otherHousehold: otherHome.owner,
      caseAgent,
      idleAgent,
      operator,
      hub: hub.api,
      otherHub: otherHome.hub.api,
    },
    ids: {
      ...household.ids,
      ...ownerIds,
      locationId,
      deviceId,
      hubId,
      eventId,
      caseId,
      key: thumbKey,
      userId: owner.user.id,
      staffId: idleAgent.staffMember.id,
    },
  };
}
