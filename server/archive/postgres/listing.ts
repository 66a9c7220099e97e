import type { RecordSummary } from '@lagan/domain/archive/listing';
import { sql, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/Database';
import type { ListPlace, RecordFilter } from '../RecordStore';

export function selectSummaries(database: Database, { type, country, status }: RecordFilter) {
  // A join would read the wreck of every match. A subquery runs only for those within the limit.
  let query = database
    .selectFrom('records')
    .select(['id', 'type', 'title', 'countryCode', 'status', 'yearFrom', 'yearTo'])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('wrecks')
          .select(['lostYear', 'lat', 'lon', 'positionAccuracy'])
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

const notAWreck = { lostYear: null, lat: null, lon: null, positionAccuracy: null };

function toSummary({ id, wreck, ...common }: InferResult<SummaryQuery>[number]): RecordSummary {
  const { lostYear, lat, lon, positionAccuracy } = wreck ?? notAWreck;
  const position = lat === null || lon === null ? null : { lat, lon };
  return { ...common, id: String(id), lostYear, position, positionAccuracy };
}

/** Title and id settle whatever order the query leaves open. */
export async function firstSummaries(query: SummaryQuery, limit: number): Promise<RecordSummary[]> {
  const rows = await query.orderBy('foldedTitle').orderBy('id').limit(limit).execute();
  return rows.map(toSummary);
}

export function listSummaries(
  database: Database,
  filter: RecordFilter,
  after: ListPlace | null,
  limit: number,
): Promise<RecordSummary[]> {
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
