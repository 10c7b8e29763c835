import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { UserClient } from '../../dev/api/apiClient';
import { createTemporaryDatabase } from '../../dev/database/postgres';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { findFreePort } from '../../dev/network/freePort';
import { signInUser } from '../../server/src/accounts/sessionService';
import type { Context } from '../../server/src/core/context';

/** The settings of a server with its own inbox, media directory and, unless `settings` names one, database. */
export async function createServerEnvironment(
  settings: Record<string, string> = {},
) {
  const [database, mail, mediaDirectory, port] = await Promise.all([
    settings.DATABASE_URL
      ? null
      : createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME),
    startMailCatcher(),
    mkdtemp(path.join(tmpdir(), 'lintel-media-')),
    findFreePort(),
  ]);
  const url = `http://localhost:${port}`;
  return {
    url,
    port,
    mail,
    mediaDirectory,
    environment: {
      DATABASE_URL: database?.url ?? '',
      DATABASE_POOL_SIZE: '6',
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Lintel <lintel@example.com>',
      PUBLIC_URL: url,
      SECRET_KEY: randomUUID(),
      MEDIA_DIR: mediaDirectory,
      ...settings,
    },
    async close() {
      await Promise.all([
        database?.drop(),
        mail.close(),
        rm(mediaDirectory, { recursive: true }),
      ]);
    },
  };
}

/** Skips the mailed code, which only the sign-in tests need. */
export async function signInDirectly(
  context: Context,
  serverUrl: string,
  email = `${randomUUID()}@example.com`,
) {
  const { token, user } = await signInUser(context, email, 'Test phone');
  return new UserClient(serverUrl, token, user);
}
