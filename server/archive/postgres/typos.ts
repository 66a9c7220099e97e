import { limits } from '@lagan/domain/limits';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import type { SummaryQuery } from './listing';

// One slip leaves too little of a shorter word to tell what was meant.
const SHORTEST_WORD = 4;

/** Swapping two letters spoils four trigrams, so similarity alone would miss "atohca". */
function withLettersSwapped(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(1)
    .map((next, place) => letters.toSpliced(place, 2, next, letters[place]).join(''));
}

/** For each typed word, the words that it may stand for. */
async function readingsOf(database: Database, folded: string): Promise<string[][]> {
  const { rows } = await sql<{ typed: string; alike: string[] }>`
    select typed, array(
      select word from title_words where word % typed
      order by word <-> typed, word limit ${limits.searchResults}
    ) as alike
    from (select distinct unnest(words_of(${folded})) as typed) as words
    where length(typed) >= ${SHORTEST_WORD}
  `.execute(database);
  return rows.map(({ typed, alike }) => [...alike, ...withLettersSwapped(typed)]);
}

/** Keeps the titles that hold a reading of every typed word. */
export async function withSimilarWords(database: Database, records: SummaryQuery, folded: string) {
  const conditions = (await readingsOf(database, folded)).map(
    readings => sql<boolean>`words_of(folded_title) && ${readings}::text[]`,
  );
  return records.where(({ and, lit }) => (conditions.length > 0 ? and(conditions) : lit(false)));
}

/** Forgives a wrong word too, but is slow: it weighs every title that shares a common word. */
export async function withSimilarTitle(
  transaction: Database,
  records: SummaryQuery,
  folded: string,
) {
  await sql`set local pg_trgm.word_similarity_threshold = 0.4`.execute(transaction);
  return records.where(sql<boolean>`${folded} <% folded_title`);
}
