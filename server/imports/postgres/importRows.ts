import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { ImportRows } from '../ImportStore';
import { inBatches } from '../inBatches';

const PROBLEM_PAGES_IN_BATCH = 100;

// pg sends an object as JSON, but an array as PostgreSQL's own kind, so arrays go as text.
export function importRows(database: Database): ImportRows {
  const allImports = database.selectFrom('imports').selectAll();

  return {
    async create(job) {
      await database
        .insertInto('imports')
        .values({ ...job, columns: JSON.stringify(job.columns) })
        .execute();
    },

    async find(id) {
      return (await allImports.where('id', '=', id).executeTakeFirst()) ?? null;
    },

    list(afterId, limit) {
      const newest = allImports.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit);
      const isOlder = sql<boolean>`(created_at, id) < (select created_at, id from imports where id = ${afterId})`;
      return (afterId === null ? newest : newest.where(isOlder)).execute();
    },

    listUntouched: (stage, since) =>
      allImports.where('stage', '=', stage).where('touchedAt', '<', since).execute(),

    async update({ id, version }, changes) {
      const { numUpdatedRows } = await database
        .updateTable('imports')
        .set({ ...changes, columns: changes.columns && JSON.stringify(changes.columns) })
        .where('id', '=', id)
        .where('version', '=', version)
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    async remove({ id, version }) {
      const { numDeletedRows } = await database
        .deleteFrom('imports')
        .where('id', '=', id)
        .where('version', '=', version)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async replaceProblems(importId, pages) {
      await database.deleteFrom('importProblems').where('importId', '=', importId).execute();
      for (const batch of inBatches([...pages.entries()], PROBLEM_PAGES_IN_BATCH)) {
        const rows = batch.map(([page, problems]) => ({
          importId,
          page,
          problems: JSON.stringify(problems),
        }));
        await database.insertInto('importProblems').values(rows).execute();
      }
    },

    async findProblems(importId, page) {
      const found = await database
        .selectFrom('importProblems')
        .select('problems')
        .where('importId', '=', importId)
        .where('page', '=', page)
        .executeTakeFirst();
      return found?.problems ?? [];
    },
  };
}
