import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { KnownWreck } from '../ImportStore';
import { foldRegisterName } from '../registerNames';
import { recordColumns, wreckColumns } from './wreckColumns';

export async function findWrecks(
  database: Database,
  register: string,
  rowKeys: string[],
): Promise<Map<string, KnownWreck>> {
  const rows = await database
    .selectFrom('records')
    .innerJoin('wrecks', 'recordId', 'id')
    .select(['rowKey', 'id', 'awaitsPublishing', ...recordColumns, ...wreckColumns])
    .where('register', '=', foldRegisterName(register))
    .where('rowKey', '=', sql<string>`any(${rowKeys})`)
    .$narrowType<{ rowKey: string }>()
    .$if(database.isTransaction, query => query.forNoKeyUpdate())
    .execute();

  return new Map(
    rows.map(({ rowKey, id, awaitsPublishing, ...fields }) => {
      const isWithdrawn = fields.status === 'draft' && !awaitsPublishing;
      return [rowKey, { id, isWithdrawn, content: { type: 'wreck', ...fields } }];
    }),
  );
}

export function countWrecks(database: Database, register: string) {
  return database
    .selectFrom('wrecks')
    .select(sql<number>`count(*)::integer`.as('total'))
    .select(sql<number>`count(reference)::integer`.as('referenced'))
    .where('register', '=', foldRegisterName(register))
    .executeTakeFirstOrThrow();
}
