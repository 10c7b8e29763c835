import type { RouteName } from '@lintel/domain';
import { describe, expect, it } from 'vitest';
import { signInStaff } from '../../../test/support/cases';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

describe.each([
  ['an account', 'requestSignInCode', 'verifySignInCode'],
  ['a staff account', 'requestStaffCode', 'verifyStaffCode'],
] as const)(
  '%s whose limits strangers have used up',
  (_name, requestRoute, verifyRoute) => {
    async function createAddress() {
      return (await signInStaff(server)).staffMember.email;
    }

    /** Sends `count` requests, each from its own client address. */
    async function sendAsStrangers(
      routeName: RouteName,
      body: object,
      count: number,
    ) {
      await Promise.all(
        Array.from({ length: count }, (_value, index) =>
          server.anonymous.send(routeName, {
            body,
            headers: { 'X-Forwarded-For': `203.0.113.${index}` },
          }),
        ),
      );
    }

    async function requestCodes(email: string) {
      await server.anonymous.call(requestRoute, { body: { email } });
      const { text } = server.mail.mails.findLast(({ to }) => to === email)!;
      return {
        code: server.mail.getSignInCode(email),
        longCode: /(\d{4} ){4}\d{4}/.exec(text)?.[0],
      };
    }

    async function submitCode(email: string, code?: string) {
      return (
        await server.anonymous.send(verifyRoute, { body: { email, code } })
      ).status;
    }

    it('refuses the 8-digit code and names the long one', async () => {
      const email = await createAddress();
      await sendAsStrangers(verifyRoute, { email, code: '00000000' }, 40);
      const { code } = await requestCodes(email);
      await expect(
        server.anonymous.call(verifyRoute, { body: { email, code } }),
      ).rejects.toThrow(/429.*long code/);
    });

    it('accepts the long code once', async () => {
      const email = await createAddress();
      await sendAsStrangers(verifyRoute, { email, code: '00000000' }, 40);
      const { longCode } = await requestCodes(email);
      expect([
        await submitCode(email, '0'.repeat(20)),
        await submitCode(email, longCode),
        await submitCode(email, longCode),
      ]).toEqual([400, 200, 400]);
    });

    it('gets 10 mails from a flood of requests', async () => {
      const email = await createAddress();
      await sendAsStrangers(requestRoute, { email }, 25);
      expect(server.mail.mails.filter(({ to }) => to === email)).toHaveLength(
        10,
      );
    });

    it('can sign in twice during a flood of requests', async () => {
      const email = await createAddress();
      await sendAsStrangers(requestRoute, { email }, 25);
      expect([
        await submitCode(email, (await requestCodes(email)).code),
        await submitCode(email, (await requestCodes(email)).code),
      ]).toEqual([200, 200]);
    });
  },
);
