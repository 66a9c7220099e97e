import { sql } from 'kysely';
import type { Database } from '../db/Database';
import type { CounterStore } from './CounterStore';

export function createPostgresCounterStore(database: Database): CounterStore {
  return {
    async read(key, now) {
      const counter = await database
        .selectFrom('counters')
        .select('count')
        .where('key', '=', key)
        .where('expiresAt', '>', now)
        .executeTakeFirst();
      return counter?.count ?? 0;
    },

    async increment(key, { maximum, now, expiresAt }, userId) {
      const startsOver = sql`(counters.count = 0 or counters.expires_at <= ${now})`;
      const counter = await database
        .insertInto('counters')
        .values({ key, userId, count: 1, expiresAt })
        .onConflict(conflict =>
          conflict
            .column('key')
            .doUpdateSet({
              count: sql`case when ${startsOver} then 1 else counters.count + 1 end`,
              expiresAt: sql`case when ${startsOver} then ${expiresAt} else counters.expires_at end`,
            })
            .where(sql<boolean>`${startsOver} or counters.count < ${maximum}`),
        )
        .returning('key')
        .executeTakeFirst();
      return counter !== undefined;
    },

    async decrement(key) {
      await database
        .updateTable('counters')
        .set({ count: sql`count - 1` })
        .where('key', '=', key)
        .where('count', '>', 0)
        .execute();
      // A row at zero would only record that the caller had been here.
      await database.deleteFrom('counters').where('key', '=', key).where('count', '=', 0).execute();
    },

    async delete(key) {
      await database.deleteFrom('counters').where('key', '=', key).execute();
    },

    async deleteExpired(now) {
      await database.deleteFrom('counters').where('expiresAt', '<=', now).execute();
    },
  };
}
