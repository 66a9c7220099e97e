import { Client } from 'pg';
import { createThrowawayDatabase, localDatabaseUrl } from '../../../../dev/database';
import { until } from '../../support/until';

// From outside the drill's database, which cannot be copied while anyone is connected to it.
async function administer(statement: string, values?: string[]) {
  const client = new Client(localDatabaseUrl('postgres'));
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** A throw-away database, and the things that can befall it. */
export async function createDrillDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const { database: name = '' } = new Client(url);
  const backupName = `${name}_backup`;
  const lockHolder = new Client({ connectionString: url, application_name: 'lock holder' });
  const serverConnections = `
    pg_stat_activity
    where datname = $1 and usename = current_user and application_name <> 'lock holder'
  `;

  async function countBlocked() {
    const blocked = `select from ${serverConnections} and wait_event_type = 'Lock'`;
    return (await administer(blocked, [name])).rowCount;
  }

  return {
    url,

    /** Holds each transaction at the point where it writes to the table. */
    async blockWrites(table: 'case_items' | 'media') {
      await lockHolder.connect();
      await lockHolder.query(`begin; lock table ${table} in share mode`);
    },
    untilBlocked: (count = 1) => until(async () => (await countBlocked()) === count),
    allowWrites: () => lockHolder.query('rollback'),

    dropConnections: () =>
      administer(`select pg_terminate_backend(pid, 10000) from ${serverConnections}`, [name]),

    backUp: () => administer(`create database ${backupName} template ${name}`),
    async restore() {
      await drop();
      await administer(`alter database ${backupName} rename to ${name}`);
    },

    async remove() {
      await lockHolder.end();
      await drop();
      await administer(`drop database if exists ${backupName}`);
    },
  };
}
