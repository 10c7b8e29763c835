import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const DUPLICATE_DATABASE = '42P04';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Tries Debian's socket directory, Homebrew's, and then TCP. */
async function findLocalServerUrl(): Promise<string> {
  const user = process.env.PGUSER ?? userInfo().username;
  let isServerRunning = false;
  for (const host of ['/var/run/postgresql', '/tmp', 'localhost']) {
    const url = `postgres://${encodeURIComponent(user)}@localhost/postgres?host=${host}`;
    try {
      await runStatement(url, 'SELECT 1');
      return url;
    } catch (error) {
      isServerRunning ||= !['ENOENT', 'ECONNREFUSED'].includes(
        String((error as pg.DatabaseError).code),
      );
    }
  }
  throw new Error(
    isServerRunning
      ? `PostgreSQL refused the user "${user}". Run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL.`
      : 'PostgreSQL is not running on this machine. Start it, or set DATABASE_URL.',
  );
}

async function createDatabase(
  serverUrl: string,
  name: string,
  templateName = 'template0',
): Promise<void> {
  try {
    await runStatement(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  } catch (cause) {
    const { code } = cause as pg.DatabaseError;
    if (code === INSUFFICIENT_PRIVILEGE) {
      throw new Error(
        'The PostgreSQL user cannot create databases. Grant it CREATEDB.',
        { cause },
      );
    }
    if (code !== DUPLICATE_DATABASE) {
      throw cause;
    }
  }
}

/** Returns DATABASE_URL, or else `defaultName` on the local server, creating the database if needed. */
export async function ensureDatabase(defaultName: string): Promise<string> {
  const url =
    process.env.DATABASE_URL ||
    withDatabaseName(await findLocalServerUrl(), defaultName);
  try {
    await runStatement(url, 'SELECT 1');
  } catch (cause) {
    const { code, message } = cause as pg.DatabaseError;
    if (code !== UNKNOWN_DATABASE) {
      throw new Error(
        `DATABASE_URL is not reachable (${message || code}). Start PostgreSQL, or correct it.`,
        { cause },
      );
    }
    await createDatabase(
      withDatabaseName(url, 'postgres'),
      decodeURIComponent(new URL(url).pathname.slice(1)),
    );
  }
  return url;
}

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a database beside DATABASE_URL, or on the local server. It is empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  const serverUrl = await ensureDatabase('postgres');
  const name = `lintel_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name, templateName);
  return {
    name,
    url: withDatabaseName(serverUrl, name),
    drop: () => runStatement(serverUrl, `DROP DATABASE ${name}`),
  };
}
