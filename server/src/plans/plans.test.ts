import { DAY_MS } from '@lintel/domain';
import { expect, it } from 'vitest';
import { createZone } from '../../../test/support/cases';
import {
  connectPhone,
  createArmedHousehold,
} from '../../../test/support/events';
import { addMember, createHousehold } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { grantPaidPlan, revokePlan } from './planService';

const server = await useTestServer();

it('grants nothing for an upgrade request', async () => {
  const user = await server.signIn();
  await revokePlan(server.context, user.user.id);
  expect(await user.call('requestUpgrade')).toMatchObject({
    tier: 'none',
    entitled: false,
    upgradeRequestedAt: expect.any(String),
  });
});

it('leaves only motion detection on when the trial ends', async () => {
  const household = await createArmedHousehold(server);
  await createZone(household);
  await server.advanceTime(30 * DAY_MS);
  await expect
    .poll(() => household.hub.configs)
    .toMatchObject([
      { motion: true, record: false, detectObjects: false, zones: [] },
    ]);
});

it('restores the zones when a plan is granted again', async () => {
  const household = await createArmedHousehold(server);
  const zoneId = await createZone(household);
  await revokePlan(server.context, household.owner.user.id);
  await expect.poll(() => household.hub.configs[0]!.detectObjects).toBe(false);
  await grantPaidPlan(server.context, household.owner.user.id);
  await expect
    .poll(() => household.hub.configs[0]!.zones)
    .toMatchObject([{ id: zoneId }]);
});

it("covers a member by the owner's plan", async () => {
  const { owner, location } = await createHousehold(server);
  const member = await server.signIn();
  await addMember(owner, location, member);
  await revokePlan(server.context, member.user.id);
  expect((await member.call('listLocations')).items).toMatchObject([
    { entitled: true },
  ]);
});

it('renews a paid plan', async () => {
  const user = await server.signIn();
  await grantPaidPlan(server.context, user.user.id);
  await server.advanceTime(31 * DAY_MS);
  const { renewsAt } = await user.call('getSubscription');
  expect(Date.parse(renewsAt!)).toBeGreaterThan(server.clock.now().getTime());
});

it('runs a cancelled plan until renewsAt', async () => {
  const user = await server.signIn();
  await grantPaidPlan(server.context, user.user.id);
  expect(await user.call('cancelSubscription')).toMatchObject({
    tier: 'paid',
    entitled: true,
    daysLeft: 30,
  });
  await server.advanceTime(30 * DAY_MS);
  expect(await user.call('getSubscription')).toMatchObject({
    tier: 'none',
    entitled: false,
  });
});

it('warns once at 7 days, once at 1 day, and at the end', async () => {
  const { owner } = await createHousehold(server);
  const phone = await connectPhone(owner);
  for (const days of [22, 1, 1, 5, 1, 1]) {
    await server.advanceTime(days * DAY_MS);
    await phone.listPushes();
  }
  expect((await phone.listPushes()).map(push => push.title)).toEqual([
    'Your Lintel trial ends in 7 days',
    'Your Lintel trial ends within a day',
    'Your Lintel trial has ended',
  ]);
});
