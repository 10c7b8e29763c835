import { HOUR_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/api/apiClient';
import { signInStaff } from '../../../test/support/cases';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();
const { anonymous, mail } = server;

describe('sign-in', () => {
  test('a mailed code opens a staff session', async () => {
    const { email } = (await signInStaff(server)).staffMember;
    await anonymous.call('requestStaffCode', { body: { email } });
    const { token } = await anonymous.call('verifyStaffCode', {
      body: { email, code: mail.getSignInCode(email) },
    });
    expect(
      (await new ApiClient(server.url, token).call('watchQueue')).staffMember
        .email,
    ).toBe(email);
  });

  test('an address without a staff account gets the same answer and no code', async () => {
    const response = await anonymous.send('requestStaffCode', {
      body: { email: 'stranger@example.com' },
    });
    expect(response.status).toBe(202);
    expect(mail.mails.at(-1)?.text).not.toMatch(/\d{8}/);
  });

  test("a household's code for the same address does not work", async () => {
    const { email } = (await signInStaff(server)).staffMember;
    await anonymous.call('requestSignInCode', { body: { email } });
    const response = await anonymous.send('verifyStaffCode', {
      body: { email, code: mail.getSignInCode(email) },
    });
    expect(response.status).toBe(400);
  });

  test('staff and household tokens are not interchangeable', async () => {
    const agent = await signInStaff(server);
    const user = await server.signIn(agent.staffMember.email);
    expect((await agent.send('getDashboard')).status).toBe(401);
    expect((await user.send('watchQueue')).status).toBe(401);
  });

  test('a session ends after 13 hours', async () => {
    const agent = await signInStaff(server);
    server.clock.advance(13 * HOUR_MS);
    expect((await agent.send('watchQueue')).status).toBe(401);
  });

  test('households see an agent only once one is on duty', async () => {
    const [agent, user] = await Promise.all([
      signInStaff(server),
      server.signIn(),
    ]);
    expect(await user.call('getResponderAvailability')).toEqual({
      agentOnDuty: false,
      receiverAvailable: false,
    });
    await agent.call('setOnDuty', { body: { onDuty: true } });
    expect((await user.call('getResponderAvailability')).agentOnDuty).toBe(
      true,
    );
  });
});

describe('operators', () => {
  const signInOperator = () => signInStaff(server, { role: 'operator' });

  test('an agent reaches operator routes only after a promotion', async () => {
    const agent = await signInStaff(server);
    expect((await agent.send('listStaff')).status).toBe(403);
    await (
      await signInOperator()
    ).call('setStaffRole', {
      params: { staffId: agent.staffMember.id },
      body: { role: 'operator' },
    });
    expect((await agent.send('listStaff')).status).toBe(200);
  });

  test("removing an agent ends the agent's waiting poll", async () => {
    const agent = await signInStaff(server);
    const { revision } = await agent.call('watchQueue');
    const poll = agent.send('watchQueue', { query: { revision } });
    await (
      await signInOperator()
    ).call('removeStaffMember', { params: { staffId: agent.staffMember.id } });
    expect((await poll).status).toBe(401);
  });

  test('operators cannot remove themselves', async () => {
    const operator = await signInOperator();
    expect(
      (
        await operator.send('removeStaffMember', {
          params: { staffId: operator.staffMember.id },
        })
      ).status,
    ).toBe(409);
  });

  test.each([
    ['grantPlan', 'paid'],
    ['declineUpgradeRequest', 'trial'],
  ] as const)(
    '%s settles the first-listed upgrade request',
    async (routeName, tier) => {
      const [operator, user] = await Promise.all([
        signInOperator(),
        server.signIn(),
      ]);
      await user.call('requestUpgrade');
      const { items } = await operator.call('listAccountPlans', {
        query: { limit: 1 },
      });
      await operator.call(routeName, { params: { userId: items[0]!.userId } });
      expect(await user.call('getSubscription')).toMatchObject({
        tier,
        upgradeRequestedAt: null,
      });
    },
  );
});
