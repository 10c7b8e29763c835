import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ApiClient, signInByMail } from '../../../dev/api/apiClient';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.anonymous.call('requestSignInCode', { body: { email } });
  return { email, code: server.mail.getSignInCode(email) };
}

async function getVerifyStatus(
  body: object,
  clientAddress = '127.0.0.1',
  client = server.anonymous,
) {
  const response = await client.send('verifySignInCode', {
    body,
    headers: { 'X-Forwarded-For': clientAddress },
  });
  return response.status;
}

async function exhaustGuesses(
  { email, code }: { email: string; code: string },
  clientAddress?: string,
) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let count = 0; count < 5; count++) {
    await getVerifyStatus({ email, code: wrongCode }, clientAddress);
  }
}

describe('sign-in by code', () => {
  it('creates an account with a 30-day trial', async () => {
    const client = await signInByMail(
      server.url,
      server.mail,
      'new@example.com',
    );
    expect(await client.call('getSubscription')).toMatchObject({
      tier: 'trial',
      entitled: true,
      daysLeft: 30,
    });
  });

  it('finds the same account for an address typed with capitals and spaces', async () => {
    const { user } = await server.signIn('ana@example.com');
    await server.anonymous.call('requestSignInCode', {
      body: { email: ' Ana@Example.COM\n' },
    });
    const body = {
      email: 'ANA@example.com ',
      code: server.mail.getSignInCode(user.email),
    };
    expect(
      await server.anonymous.call('verifySignInCode', { body }),
    ).toMatchObject({ user, isNewUser: false });
  });

  it('accepts a code typed with a space in it', async () => {
    const { email, code } = await requestCode();
    expect(
      await getVerifyStatus({
        email,
        code: `${code.slice(0, 4)} ${code.slice(4)}`,
      }),
    ).toBe(200);
  });

  it('accepts a code once, also when it is sent in parallel', async () => {
    const attempt = await requestCode();
    const statuses = await Promise.all(
      [1, 2, 3].map(() => getVerifyStatus(attempt)),
    );
    expect(statuses.sort()).toEqual([200, 400, 400]);
  });

  it("refuses another address's code", async () => {
    const [{ email }, { code }] = [await requestCode(), await requestCode()];
    expect(await getVerifyStatus({ email, code })).toBe(400);
  });

  it('refuses a code after 10 minutes', async () => {
    const attempt = await requestCode();
    server.clock.advance(10 * MINUTE_MS);
    expect(await getVerifyStatus(attempt)).toBe(400);
  });

  it('stores no code in clear text', async () => {
    const { email, code } = await requestCode();
    const row = await server.context.db.queryOne(
      sql`SELECT * FROM sign_in_codes WHERE email = ${email}`,
    );
    expect(JSON.stringify(row)).not.toContain(code);
  });

  it('keeps a code valid when another is requested', async () => {
    const attempt = await requestCode();
    await requestCode(attempt.email);
    expect(await getVerifyStatus(attempt)).toBe(200);
  });

  it('reports a mail that could not be sent', async () => {
    server.mail.isRejecting = true;
    onTestFinished(() => void (server.mail.isRejecting = false));
    const response = await server.anonymous.send('requestSignInCode', {
      body: { email: 'ben@example.com' },
    });
    expect(response.status).toBe(503);
  });
});

describe('sign-in limits', () => {
  it('does not reset the guess count on a resend', async () => {
    const attempt = await requestCode();
    await exhaustGuesses(attempt);
    expect(await getVerifyStatus(await requestCode(attempt.email))).toBe(429);
  });

  it('holds the guess limit on another server', async () => {
    const peer = await server.startPeer();
    const attempt = await requestCode();
    await exhaustGuesses(attempt);
    expect(
      await getVerifyStatus(attempt, undefined, new ApiClient(peer.url)),
    ).toBe(429);
  });

  it("does not let one client's guesses block another client", async () => {
    const attempt = await requestCode();
    await exhaustGuesses(attempt, '198.51.100.1');
    expect(await getVerifyStatus(attempt, '198.51.100.2')).toBe(200);
  });

  it('ignores addresses that a client prepends to X-Forwarded-For', async () => {
    const attempt = await requestCode();
    await exhaustGuesses(attempt, '198.51.100.3');
    expect(await getVerifyStatus(attempt, '198.51.100.4, 198.51.100.3')).toBe(
      429,
    );
  });

  it('counts an IPv6 /64 as one client', async () => {
    const attempt = await requestCode();
    await exhaustGuesses(attempt, '2001:db8::1');
    expect(await getVerifyStatus(attempt, '2001:db8::2')).toBe(429);
  });

  it('leaves existing sessions alone when a limit is reached', async () => {
    const client = await server.signIn();
    await exhaustGuesses(await requestCode(client.user.email));
    expect(await client.call('getProfile')).toEqual(client.user);
  });

  it('refuses the eleventh code request and says how long to wait', async () => {
    const email = 'carla@example.com';
    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
    const response = await server.anonymous.send('requestSignInCode', {
      body: { email },
    });
    expect(await response.json()).toEqual({
      error: {
        reason: 'rateLimited',
        message: 'Too many codes were requested. Try again in 15 minutes.',
      },
    });
  });
});
