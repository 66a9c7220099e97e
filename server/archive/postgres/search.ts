import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { RecordFilter, StoredSummary } from '../RecordStore';
import { firstSummaries, selectSummaries, type SummaryQuery } from './listing';
import { withSimilarTitle, withSimilarWords } from './typos';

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
    others: records
      .where('foldedTitle', 'not like', anywhere)
      .orderBy(sql`word_similarity(${folded}, folded_title)`, 'desc')
      .orderBy(titleLength),
  };
}

function similarTitles(database: Database, filter: RecordFilter, folded: string, limit: number) {
  return database.transaction().execute(async transaction => {
    const { others } = kindsOfMatch(selectSummaries(transaction, filter), folded);
    return firstSummaries(await withSimilarTitle(transaction, others, folded), limit);
  });
}

export async function searchSummaries(
  database: Database,
  filter: RecordFilter,
  text: string,
  limit: number,
): Promise<StoredSummary[]> {
  const folded = await fold(database, text);
  const matches = kindsOfMatch(selectSummaries(database, filter), folded);

  const found = await firstSummaries(matches.starting, limit);
  if (found.length < limit) {
    found.push(...(await firstSummaries(matches.containing, limit - found.length)));
  }

  // A phrase that was found as typed holds no typo.
  // One mistyped word, though, is often another ship's name: "Bismark".
  const mayHoldTypo = found.length === 0 || isOneWord(folded);
  if (found.length < limit && mayHoldTypo) {
    const similar = await withSimilarWords(database, matches.others, folded);
    found.push(...(await firstSummaries(similar, limit - found.length)));
  }
  if (found.length === 0) {
    return similarTitles(database, filter, folded, limit);
  }
  return found;
}
