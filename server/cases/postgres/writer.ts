import type { CaseItem } from '@lagan/domain/cases/items';
import { inBatches } from '@lagan/domain/lists';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import { freeRemovedId } from '../../media/postgres/leftovers';
import { claimMediaId } from '../../media/postgres/mediaRows';
import type { CaseWriter, Entry } from '../CaseStore';
import { outlineOf } from '../outlines';
import { createReader } from './reader';

// A statement takes at most 65,535 parameters.
const rowsPerStatement = 1_000;

type Key = Pick<Entry, 'caseId' | 'id'>;

interface SharedColumns {
  ownerId: string;
  revision: number;
}

const isCase = ({ caseId, id }: Key) => id === caseId;

function hasKeyAmong(keys: Key[]) {
  const caseIds = keys.map(key => key.caseId);
  const ids = keys.map(key => key.id);
  return sql<boolean>`(case_id, id) in (select * from unnest(${caseIds}::uuid[], ${ids}::text[]))`;
}

async function saveItems(database: Database, shared: SharedColumns, items: CaseItem[]) {
  const { ownerId } = shared;
  const cases = items.filter(isCase).map(({ id }) => ({ ownerId, id }));
  if (cases.length > 0) {
    await database
      .insertInto('cases')
      .values(cases)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  const rows = items.map(item => {
    const { caseId, id, type } = item;
    return { ...shared, caseId, id, type, item, outline: outlineOf(item) };
  });
  await database
    .insertInto('caseItems')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['ownerId', 'caseId', 'id']).doUpdateSet(({ ref }) => ({
        revision: ref('excluded.revision'),
        item: ref('excluded.item'),
        outline: ref('excluded.outline'),
      })),
    )
    .execute();
  await database
    .deleteFrom('deletedCaseItems')
    .where('ownerId', '=', ownerId)
    .where(hasKeyAmong(items))
    .execute();
}

async function deleteItems(database: Database, shared: SharedColumns, keys: Key[]) {
  const { ownerId, revision } = shared;
  await database
    .deleteFrom('caseItems')
    .where('ownerId', '=', ownerId)
    .where(hasKeyAmong(keys))
    .execute();
  await database
    .insertInto('deletedCaseItems')
    .values(keys.map(({ caseId, id }) => ({ ...shared, caseId, id })))
    .onConflict(conflict => conflict.columns(['ownerId', 'caseId', 'id']).doUpdateSet({ revision }))
    .execute();

  const caseIds = keys.filter(isCase).map(({ id }) => id);
  if (caseIds.length > 0) {
    await database
      .deleteFrom('cases')
      .where('ownerId', '=', ownerId)
      .where('id', 'in', caseIds)
      .execute();
  }
}

export function createWriter(database: Database, ownerId: string): CaseWriter {
  return {
    ...createReader(database, ownerId),

    async addEvidenceFile(media) {
      await freeRemovedId(database, ownerId, media.id);
      if (!(await claimMediaId(database, media.id))) {
        return 'id-taken';
      }
      await database
        .insertInto('media')
        .values({ ...media, recordId: null, position: 0 })
        .execute();
      return 'added';
    },

    async addRevision(revision, entries, answers) {
      await database
        .insertInto('caseRevisions')
        .values({ ownerId, ...revision })
        .execute();

      const shared = { ownerId, revision: revision.number };
      const saved = entries.flatMap(({ item }) => item ?? []);
      const deleted = entries.filter(({ item }) => !item);
      for (const items of inBatches(saved, rowsPerStatement)) {
        await saveItems(database, shared, items);
      }
      for (const keys of inBatches(deleted, rowsPerStatement)) {
        await deleteItems(database, shared, keys);
      }

      if (answers.length > 0) {
        const rows = answers.map(answer => ({ ownerId, ...answer }));
        await database.insertInto('caseEditAnswers').values(rows).execute();
      }
    },
  };
}
