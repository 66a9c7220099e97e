import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { RecordFilter, StoredSummary } from '../RecordStore';
import { firstSummaries, selectSummaries, type SummaryQuery } from './listing';

// Low enough for two swapped letters: "atocah" finds "Atocha".
const forgiveTypos = sql`set local pg_trgm.word_similarity_threshold = 0.4`;

function escapeWildcards(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function isOneWord(text: string): boolean {
  return /^\p{Letter}+$/u.test(text);
}

async function fold(database: Database, text: string): Promise<string> {
  const { rows } = await sql<{ folded: string }>`select fold_text(${text}) as folded`.execute(
    database,
  );
  return rows[0].folded;
}

/** No title is of two kinds. An exact title sorts before the others that start with it. */
function kindsOfMatch(records: SummaryQuery, folded: string) {
  const atStart = `${escapeWildcards(folded)}%`;
  const anywhere = `%${atStart}`;
  const titleLength = sql`length(folded_title)`;
  return {
    starting: records.where('foldedTitle', 'like', atStart),
    containing: records
      .where('foldedTitle', 'like', anywhere)
      .where('foldedTitle', 'not like', atStart)
      .orderBy(titleLength),
    similar: records
      .where(sql<boolean>`${folded} <% folded_title`)
      .where('foldedTitle', 'not like', anywhere)
      .orderBy(sql`word_similarity(${folded}, folded_title)`, 'desc')
      .orderBy(titleLength),
  };
}

export function searchSummaries(
  database: Database,
  filter: RecordFilter,
  text: string,
  limit: number,
): Promise<StoredSummary[]> {
  return database.transaction().execute(async transaction => {
    const folded = await fold(transaction, text);
    const matches = kindsOfMatch(selectSummaries(transaction, filter), folded);

    const found = await firstSummaries(matches.starting, limit);
    if (found.length < limit) {
      found.push(...(await firstSummaries(matches.containing, limit - found.length)));
    }

    // Looking for typos is the slow part, and a phrase that was found as typed has none.
    // One mistyped word, though, is often another ship's name: "Bismark".
    const mayHoldTypo = found.length === 0 || isOneWord(folded);
    if (found.length < limit && mayHoldTypo) {
      await forgiveTypos.execute(transaction);
      found.push(...(await firstSummaries(matches.similar, limit - found.length)));
    }
    return found;
  });
}
