import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { CaseReader, CaseSelection, Entry } from '../CaseStore';

// Unlike `in`, this takes an empty list.
const anyOf = (ids: string[]) => sql<string>`any(${ids})`;

const itemOrOutline = ({ caseIdsInFull, itemIdsInFull }: CaseSelection) => sql<Entry['item']>`
  case when case_id = ${anyOf(caseIdsInFull)} or id = ${anyOf(itemIdsInFull)}
    then item
    else outline
  end
`;

export function createReader(database: Database, ownerId: string): CaseReader {
  const entries = database.selectFrom('caseEntries').where('ownerId', '=', ownerId);
  const revisions = database
    .selectFrom('caseRevisions')
    .select(['number', 'token'])
    .where('ownerId', '=', ownerId);

  const changedSince = (since: number) => entries.where('revision', '>', since).orderBy('revision');

  return {
    latestRevision: () => revisions.orderBy('number', 'desc').limit(1).executeTakeFirst(),

    findRevision: token => revisions.where('token', '=', token).executeTakeFirst(),

    findRevisionReaching(count, since) {
      const number = changedSince(since)
        .select('revision')
        .offset(count - 1)
        .limit(1);
      return revisions.where('number', '=', number).executeTakeFirst();
    },

    listChanged: (since, until) =>
      changedSince(since).select(['caseId', 'id', 'item']).where('revision', '<=', until).execute(),

    listEntries: selection =>
      entries
        .select(['caseId', 'id', itemOrOutline(selection).as('item')])
        .where('caseId', '=', anyOf(selection.caseIds))
        .execute(),

    async findItem(caseId, id) {
      const entry = await entries
        .select('item')
        .where('caseId', '=', caseId)
        .where('id', '=', id)
        .executeTakeFirst();
      return entry?.item ?? undefined;
    },

    listAnswers: editIds =>
      database
        .selectFrom('caseEditAnswers')
        .select(['editId', 'refusal'])
        .where('ownerId', '=', ownerId)
        .where('editId', '=', anyOf(editIds))
        .execute(),

    async countCases() {
      const { count } = await database
        .selectFrom('cases')
        .select(({ fn }) => fn.countAll().as('count'))
        .where('ownerId', '=', ownerId)
        .executeTakeFirstOrThrow();
      return Number(count);
    },

    async countEvidenceBytes() {
      const { total } = await database
        .selectFrom('media')
        .select(({ fn }) => fn.sum('sizeBytes').as('total'))
        .where('ownerId', '=', ownerId)
        .executeTakeFirstOrThrow();
      return Number(total ?? 0);
    },
  };
}
