import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/Database';
import { siteFields } from '../protection';
import type { ListPlace, RecordFilter, StoredSummary } from '../RecordStore';
import { toSummary } from '../toSummary';

export function selectSummaries(database: Database, { type, country, status }: RecordFilter) {
  // A join would read the wreck of every match. A subquery runs only for those within the limit.
  let query = database
    .selectFrom('records')
    .select(['id', 'type', 'title', 'countryCode', 'status', 'yearFrom', 'yearTo'])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('wrecks')
          .select(['lostYear', ...siteFields])
          .whereRef('recordId', '=', 'id'),
      ).as('wreck'),
    );
  if (type !== undefined) {
    query = query.where('type', 'in', type);
  }
  if (country !== undefined) {
    query = query.where('countryCode', 'in', country);
  }
  if (status !== 'any') {
    query = query.where('status', '=', status);
  }
  return query;
}

export type SummaryQuery = ReturnType<typeof selectSummaries>;

/** Title and id settle whatever order the query leaves open. */
async function allSummaries(query: SummaryQuery): Promise<StoredSummary[]> {
  const rows = await query.orderBy('foldedTitle').orderBy('id').execute();
  return rows.map(row => toSummary({ ...row, id: String(row.id) }, row.wreck));
}

export function firstSummaries(query: SummaryQuery, limit: number): Promise<StoredSummary[]> {
  return allSummaries(query.limit(limit));
}

export async function listByIds(database: Database, ids: number[]): Promise<StoredSummary[]> {
  if (ids.length === 0) {
    return [];
  }
  return allSummaries(
    selectSummaries(database, { status: 'any' }).where(sql<boolean>`id = any(${ids})`),
  );
}

export function listSummaries(
  database: Database,
  filter: RecordFilter,
  after: ListPlace | null,
  limit: number,
): Promise<StoredSummary[]> {
  let query = selectSummaries(database, filter);
  if (after !== null) {
    query = query.where(
      sql<boolean>`(folded_title, id) > (fold_text(${after.title}), ${after.id})`,
    );
  }
  return firstSummaries(query, limit);
}

export async function publishedCountryCodes(database: Database): Promise<string[]> {
  // DISTINCT would read every record. This hops through the index from one country to the next.
  const { rows } = await sql<{ code: string }>`
    with recursive countries (code) as (
      select min(country_code) from records where status = 'published'
      union all
      select (select min(country_code) from records where status = 'published' and country_code > code)
      from countries
      where code is not null
    )
    select code from countries where code is not null
  `.execute(database);
  return rows.map(row => row.code);
}
