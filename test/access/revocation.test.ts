import { CLOSE_CODE } from '@lintel/domain';
import { expect, it } from 'vitest';
import { UserClient } from '../../dev/api/apiClient';
import { addMember, listDevices } from '../support/household';
import { openTalkSocket, watchLive } from '../support/liveClient';
import { connectApp } from '../support/testSocket';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';

const REVOCATION_DEADLINE_MS = 2000;

const server = await useTestServer();
const peer = await server.startPeer();
const owner = await server.signIn();
const { location, locationId, deviceId } = await useHomes(server.url).startHome(
  owner,
);

const fetchIsOk = async (url: string) => (await fetch(url)).ok;

/** Opens every kind of access on one server, and returns a function that tells which still work. */
async function openAccess(member: UserClient, serverUrl: string) {
  const client = new UserClient(serverUrl, member.token, member.user);
  const app = await connectApp(client);
  const [device] = await listDevices(client, location);
  const snapshotUrl = serverUrl + new URL(device!.snapshot!.url).pathname;
  const live = await watchLive(client, deviceId, {}, serverUrl);
  return async () => ({
    request: (await client.send('listDevices', { params: { locationId } })).ok,
    mediaUrl: await fetchIsOk(snapshotUrl),
    liveStream: await fetchIsOk(live.mediaUrl),
    appSocket: app.socket.readyState === app.socket.OPEN,
  });
}

const REVOCATIONS: {
  name: string;
  keepsSession: boolean;
  revoke(member: UserClient, membershipId: string): Promise<void>;
}[] = [
  {
    name: 'signing out',
    keepsSession: false,
    revoke: member => member.call('signOut'),
  },
  {
    name: 'deleting the account',
    keepsSession: false,
    revoke: member => member.call('deleteAccount'),
  },
  {
    name: 'removing the member',
    keepsSession: true,
    revoke: (_member, membershipId) =>
      owner.call('removeMember', { params: { locationId, membershipId } }),
  },
];

it.each(REVOCATIONS)(
  '$name ends access on every server',
  async ({ revoke, keepsSession }) => {
    const member = await server.signIn();
    const membership = await addMember(owner, location, member);
    const readers = [
      await openAccess(member, server.url),
      await openAccess(member, peer.url),
    ];
    const talk = await openTalkSocket(peer.url, {
      token: member.token,
      deviceId,
    });
    await talk.waitForMessage('ready');
    const readAccess = () => Promise.all(readers.map(read => read()));
    const isTalkOpen = () => talk.socket.readyState === talk.socket.OPEN;
    const open = {
      request: true,
      mediaUrl: true,
      liveStream: true,
      appSocket: true,
    };
    expect(await readAccess()).toEqual([open, open]);
    expect(isTalkOpen()).toBe(true);

    await revoke(member, membership.id);

    const ended = {
      request: false,
      mediaUrl: false,
      liveStream: false,
      appSocket: keepsSession,
    };
    const deadline = { timeout: REVOCATION_DEADLINE_MS };
    await Promise.all([
      expect.poll(readAccess, deadline).toEqual([ended, ended]),
      expect.poll(isTalkOpen, deadline).toBe(false),
    ]);
  },
);

it("sends a removed member's open socket no more snapshots", async () => {
  const member = await server.signIn();
  const { id: membershipId } = await addMember(owner, location, member);
  const [memberApp, ownerApp] = [
    await connectApp({ ...member, serverUrl: peer.url }),
    await connectApp({ ...owner, serverUrl: peer.url }),
  ];
  memberApp.send({
    type: 'presence',
    foreground: true,
    watchedLocationIds: [],
  });
  await owner.call('removeMember', { params: { locationId, membershipId } });
  ownerApp.send({
    type: 'presence',
    foreground: true,
    watchedLocationIds: [locationId],
  });
  await ownerApp.waitForMessage('snapshot');
  await memberApp.close();
  expect(memberApp.listMessages('snapshot')).toEqual([]);
});

it('signs out only the chosen phone', async () => {
  const lostPhone = await server.signIn(owner.user.email);
  const [lostApp, ownApp] = [
    await connectApp({ ...lostPhone, serverUrl: peer.url }),
    await connectApp(owner),
  ];
  const [lostSession] = (await lostPhone.call('listSessions')).items;
  await owner.call('revokeSession', { params: { sessionId: lostSession!.id } });
  expect([await lostApp.closed, ownApp.socket.readyState]).toEqual([
    CLOSE_CODE.unauthenticated,
    ownApp.socket.OPEN,
  ]);
});
