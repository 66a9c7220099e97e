import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

// Debian knows the OS user only over this socket. Homebrew trusts localhost.
const debianSocketFolder = '/var/run/postgresql';

function localServerUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost`;
  return existsSync(debianSocketFolder) ? `${url}?host=${debianSocketFolder}` : url;
}

// `URL` cannot do this, as it refuses an address with a user and no host, which PostgreSQL allows.
function withDatabaseName(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** The named database on the server in DATABASE_URL, or else on this computer's. */
export function localDatabaseUrl(name: string): string {
  return withDatabaseName(process.env.DATABASE_URL || localServerUrl(), name);
}

function setUpAdvice(cause: unknown): string {
  return [
    `Cannot use PostgreSQL (${cause}).`,
    'Start it, and give yourself a role that may create databases:',
    `  sudo -u postgres createuser --createdb ${userInfo().username}`,
    'Or set DATABASE_URL to a server where you have such a role:',
    '  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres',
  ].join('\n');
}

async function onServerOf(url: string, work: (client: Client) => Promise<unknown>) {
  const client = new Client({
    connectionString: withDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (cause) {
    throw new Error(setUpAdvice(cause), { cause });
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  const { database: name = '' } = new Client(url);
  await onServerOf(url, async client => {
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

// With `(force)`, a role that is no superuser fails whenever autovacuum is in the database.
async function dropDatabase(client: Client, name: string) {
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await client.query(`drop database if exists ${name}`);
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `lagan_test_${randomBytes(6).toString('hex')}`;
  const url = localDatabaseUrl(name);
  await ensureDatabase(url);
  return { url, drop: () => onServerOf(url, client => dropDatabase(client, name)) };
}
