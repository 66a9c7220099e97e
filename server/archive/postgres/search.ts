import type { RecordSummary } from '@lagan/domain/archive/listing';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { RecordFilter } from '../RecordStore';
import { firstSummaries, selectSummaries, type SummaryQuery } from './listing';

// Low enough for two swapped letters: "atocah" finds "Atocha".
const TYPO_SIMILARITY = '0.4';

function escapeWildcards(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Best kind of match first. An exact title sorts before the others that start with it. */
function matchesByRank(records: SummaryQuery, folded: string): SummaryQuery[] {
  const atStart = `${escapeWildcards(folded)}%`;
  const anywhere = `%${atStart}`;
  return [
    records.where('foldedTitle', 'like', atStart),
    records.where('foldedTitle', 'like', anywhere).where('foldedTitle', 'not like', atStart),
    records
      .where(sql<boolean>`${folded} <% folded_title`)
      .where('foldedTitle', 'not like', anywhere)
      .orderBy(sql`word_similarity(${folded}, folded_title)`, 'desc'),
  ];
}

export function searchSummaries(
  database: Database,
  filter: RecordFilter,
  text: string,
  limit: number,
): Promise<RecordSummary[]> {
  return database.transaction().execute(async transaction => {
    const { folded } = await transaction
      .selectNoFrom([
        sql<string>`fold_text(${text})`.as('folded'),
        sql`set_config('pg_trgm.word_similarity_threshold', ${TYPO_SIMILARITY}, true)`.as(
          'threshold',
        ),
      ])
      .executeTakeFirstOrThrow();

    const found: RecordSummary[] = [];
    for (const matches of matchesByRank(selectSummaries(transaction, filter), folded)) {
      if (found.length < limit) {
        found.push(...(await firstSummaries(matches, limit - found.length)));
      }
    }
    return found;
  });
}
