import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createHousehold,
  createLocation,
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

  it('lets a member leave', async () => {
    const { member, params } = await createSharedHome('member');
    await member.call('leaveLocation', { params });
    expect((await member.call('listLocations')).items).toEqual([]);
  });
});

describe('account deletion', () => {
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
