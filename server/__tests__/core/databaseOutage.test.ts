import { sql } from 'kysely';
import { localDatabaseUrl } from '../../../dev/database';
import { buildServer } from '../../buildServer';
import { connect, isAnswering } from '../../db/connect';
import type { Database } from '../../db/Database';
import { openDatabase } from '../../db/openDatabase';
import { createPostgresBackend } from '../../postgresBackend';
import { describePostgresApi } from '../support/describeApi';
import { request } from '../support/request';

const missingDatabaseUrl = localDatabaseUrl('lagan_test_missing');

test('a database address that does not work is explained at start', async () => {
  await expect(openDatabase(missingDatabaseUrl)).rejects.toThrow(
    /DATABASE_URL.*lagan_test_missing/,
  );
});

describePostgresApi('database outages', getApi => {
  const health = async () => (await request(getApi(), 'GET', '/v1/health')).status;

  async function dropConnections() {
    const outsider = connect(getApi().databaseUrl);
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `.execute(outsider);
    await outsider.destroy();
  }

  test('the server outlives dropped idle connections', async () => {
    await health();
    await dropConnections();

    expect(await health()).toBe(204);
  });

  test('the server outlives a connection dropped in mid-transaction', async () => {
    await expect(getApi().database.transaction().execute(dropConnections)).rejects.toThrow();

    expect(await health()).toBe(204);
  });

  describe('when the database stalls', () => {
    let database: Database;
    const stall = (connection: Database) => sql`select pg_sleep(5)`.execute(connection);

    beforeEach(() => {
      database = connect(getApi().databaseUrl, { longestSilenceMs: 1_000 });
    });

    afterEach(() => database.destroy());

    test('the query is given up', async () => {
      await expect(stall(database)).rejects.toThrow('PostgreSQL has stopped answering.');
    });

    test("the next query does not inherit a transaction's dead connection", async () => {
      await expect(database.transaction().execute(stall)).rejects.toThrow();

      expect(await isAnswering(database)).toBe(true);
    });
  });

  test.each(['/v1/health', '/v1/me'])('%s answers 503 without a database', async url => {
    const database = connect(missingDatabaseUrl);
    const server = buildServer(createPostgresBackend(database, getApi().backend));
    const response = await request({ server }, 'GET', url, { token: 'any' });
    await database.destroy();

    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });
});
