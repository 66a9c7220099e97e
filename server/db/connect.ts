import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';
import type { Database, Tables } from './Database';

// An 'error' event with no listener ends the process. There is nothing more to do about one:
// the pool discards the connection, and any query on it rejects.
function surviveDroppedConnection() {}

// pg's own query timeout would hand the connection back to the pool, open transaction and all.
function createImpatientSocket(longestSilenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(longestSilenceMs, () =>
    socket.destroy(new Error('PostgreSQL has stopped answering.')),
  );
}

export interface ConnectionOptions {
  /** Without it a query may take any time, as migrations and imports need. */
  longestSilenceMs?: number;
}

export function connect(url: string, { longestSilenceMs = 0 }: ConnectionOptions = {}): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    stream: () => createImpatientSocket(longestSilenceMs),
  });
  pool.on('error', surviveDroppedConnection);
  pool.on('connect', client => client.on('error', surviveDroppedConnection));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}

export async function isAnswering(database: Database): Promise<boolean> {
  try {
    await sql`select 1`.execute(database);
    return true;
  } catch {
    return false;
  }
}
