import { randomUUID } from 'node:crypto';
import { normalizeText } from '@lintel/domain';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  createMonitoredHousehold,
  getLatestCase,
} from '../../../test/support/cases';
import { connectPhone, reportEvent } from '../../../test/support/events';
import {
  addMember,
  createHousehold,
  createLocation,
  insertHubWithDevices,
  listDevices,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

async function inviteNewAddress() {
  const owner = await server.signIn();
  const location = await createLocation(owner);
  const email = `${randomUUID()}@example.com`;
  const { id } = await owner.call('inviteMember', {
    params: { locationId: location.id },
    body: { email: email.toUpperCase(), role: 'member' },
  });
  return {
    owner,
    email,
    params: { locationId: location.id, membershipId: id, invitationId: id },
  };
}

describe('invitations', () => {
  it('mails the invitee', async () => {
    const { email } = await inviteNewAddress();
    await expect
      .poll(() => server.mail.mails.find(mail => mail.to === email)?.subject)
      .toContain('invited you to Maple Street');
  });

  it.each(['Café "Ünter" <b>', '=?utf-8?Q?Reset_your_code?='])(
    "keeps the location name %j as text in the mail's subject",
    async name => {
      const owner = await server.signIn();
      const { id: locationId } = await createLocation(owner, { name });
      const email = `${randomUUID()}@example.com`;
      await owner.call('inviteMember', {
        params: { locationId },
        body: { email, role: 'member' },
      });
      await expect
        .poll(() =>
          normalizeText(
            server.mail.mails.find(({ to }) => to === email)?.subject ?? '',
          ),
        )
        .toContain(name);
    },
  );

  it('shows the invitation after the first sign-in', async () => {
    const invitee = await server.signIn((await inviteNewAddress()).email);
    expect(await invitee.call('getDashboard')).toMatchObject({
      locations: [],
      invitations: [{ locationName: 'Maple Street' }],
    });
  });

  it('shares the location once accepted', async () => {
    const { email, params } = await inviteNewAddress();
    const invitee = await server.signIn(email);
    await invitee.call('acceptInvitation', { params });
    expect(await invitee.call('getDashboard')).toMatchObject({
      locations: [{ role: 'member' }],
      invitations: [],
    });
  });

  it('removes a declined invitation', async () => {
    const { owner, email, params } = await inviteNewAddress();
    await (await server.signIn(email)).call('declineInvitation', { params });
    expect((await owner.call('listMembers', { params })).items).toMatchObject([
      { userId: owner.user.id },
    ]);
  });

  it('does not let a membership be declined once it is active', async () => {
    const { owner, params } = await inviteNewAddress();
    const [creator] = (await owner.call('listMembers', { params })).items;
    await expect(
      owner.call('declineInvitation', {
        params: { invitationId: creator!.id },
      }),
    ).rejects.toThrow('404');
  });

  it('refuses a withdrawn invitation', async () => {
    const { owner, email, params } = await inviteNewAddress();
    await owner.call('removeMember', { params });
    const invitee = await server.signIn(email);
    expect((await invitee.send('acceptInvitation', { params })).status).toBe(
      404,
    );
  });

  it('refuses a second invitation to the same address', async () => {
    const { owner, email, params } = await inviteNewAddress();
    await expect(
      owner.call('inviteMember', { params, body: { email, role: 'owner' } }),
    ).rejects.toThrow('already a member or invited');
  });
});

describe('roles', () => {
  async function createSharedHome(role: 'owner' | 'member') {
    const [owner, member] = [await server.signIn(), await server.signIn()];
    const location = await createLocation(owner);
    const { id } = await addMember(owner, location, member, role);
    return {
      owner,
      member,
      params: { locationId: location.id, membershipId: id },
    };
  }

  it("gives a promoted member the owner's routes", async () => {
    const { owner, member, params } = await createSharedHome('member');
    await owner.call('setMemberRole', { params, body: { role: 'owner' } });
    expect((await member.send('listMembers', { params })).status).toBe(200);
  });

  it("does not let a second owner remove the location's creator", async () => {
    const { member, params } = await createSharedHome('owner');
    const [creator] = (await member.call('listMembers', { params })).items;
    await expect(
      member.call('removeMember', {
        params: { ...params, membershipId: creator!.id },
      }),
    ).rejects.toThrow('always stays its owner');
  });

  it("withdraws a removed owner's pending invitations", async () => {
    const { owner, member, params } = await createSharedHome('owner');
    const invitee = await server.signIn();
    await member.call('inviteMember', {
      params,
      body: { email: invitee.user.email, role: 'owner' },
    });
    await owner.call('removeMember', { params });
    expect((await invitee.call('listInvitations')).items).toEqual([]);
  });

  it("withdraws a demoted owner's pending invitations", async () => {
    const { owner, member, params } = await createSharedHome('owner');
    const invitee = await server.signIn();
    await member.call('inviteMember', {
      params,
      body: { email: invitee.user.email, role: 'owner' },
    });
    await owner.call('setMemberRole', { params, body: { role: 'member' } });
    expect((await invitee.call('listInvitations')).items).toEqual([]);
  });

  it('lets a member leave', async () => {
    const { member, params } = await createSharedHome('member');
    await member.call('leaveLocation', { params });
    expect((await member.call('listLocations')).items).toEqual([]);
  });
});

describe("a second owner's hub", () => {
  async function createHomeWithSecondHub() {
    const [owner, secondOwner] = [await server.signIn(), await server.signIn()];
    const location = await createLocation(owner);
    const { id } = await addMember(owner, location, secondOwner, 'owner');
    const { hubId } = await insertHubWithDevices(
      server,
      secondOwner,
      location,
      [{}, {}],
    );
    return {
      owner,
      secondOwner,
      location,
      params: { locationId: location.id, membershipId: id },
      readHub: () =>
        server.context.db.queryOne(
          sql`SELECT owner_id AS "ownerId" FROM hubs WHERE id = ${hubId}`,
        ),
    };
  }

  it.each([
    ['removeMember', 'owner'],
    ['setMemberRole', 'owner'],
    ['leaveLocation', 'secondOwner'],
    ['deleteAccount', 'secondOwner'],
  ] as const)(
    "passes to the location's creator on %s, with its cameras",
    async (routeName, actor) => {
      const home = await createHomeWithSecondHub();
      await home[actor].send(routeName, {
        params: home.params,
        body: { role: 'member' },
      });
      expect(await home.readHub()).toEqual({ ownerId: home.owner.user.id });
      expect(await listDevices(home.owner, home.location)).toHaveLength(2);
    },
  );

  it('stays theirs when it also serves their own location, and the creator is told', async () => {
    const { owner, secondOwner, location, params, readHub } =
      await createHomeWithSecondHub();
    const [device] = await listDevices(owner, location);
    const ownLocation = await createLocation(secondOwner);
    await server.context.db.query(
      sql`UPDATE devices SET location_id = ${ownLocation.id} WHERE id = ${device!.id}`,
    );
    await owner.call('removeMember', { params });
    expect(await readHub()).toEqual({ ownerId: secondOwner.user.id });
    const pushes = await (await connectPhone(owner)).listPushes();
    expect(pushes.map(push => push.title)).toContain(
      `${secondOwner.user.displayName} still owns a hub at Maple Street`,
    );
  });
});

describe('account deletion', () => {
  async function listTablesMatching(pattern: string) {
    const { db } = server.context;
    const tables = await db.query<{ name: string }>(sql`
      SELECT schemaname || '.' || tablename AS name FROM pg_tables
      WHERE schemaname IN ('public', 'graphile_worker')`);
    const matches = await Promise.all(
      tables.map(({ name }) =>
        db.query(
          sql`SELECT ${name} AS name FROM ${raw(name)} item WHERE item::text ~ ${pattern} LIMIT 1`,
        ),
      ),
    );
    return matches.flat();
  }

  it('leaves no row that names the user, their location or their camera', async () => {
    const home = await createMonitoredHousehold(server);
    const { owner, locationId, deviceId } = home;
    await reportEvent(home);
    await owner.call('cancelCase', {
      params: (await getLatestCase(home)).params,
    });
    const pattern = [
      owner.user.id,
      owner.user.displayName,
      locationId,
      deviceId,
    ].join('|');
    expect(await listTablesMatching(pattern)).not.toEqual([]);

    await owner.call('deleteAccount');
    await server.runSweeps();
    expect(await listTablesMatching(pattern)).toEqual([]);
  });

  it("removes the owner's locations for their members", async () => {
    const { owner, location } = await createHousehold(server);
    const member = await server.signIn();
    await addMember(owner, location, member);
    await owner.call('deleteAccount');
    expect((await member.call('listLocations')).items).toEqual([]);
  });

  it("releases the owner's hub", async () => {
    const { owner, hub } = await createHousehold(server);
    await owner.call('deleteAccount');
    expect(
      await hub.waitForMessage('config', config => !config.claimed),
    ).toMatchObject({ devices: [] });
  });
});
