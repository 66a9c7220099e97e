import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { MapFeatures } from '@lagan/domain/archive/mapFeatures';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';

const publishedWreckIds = sql<string[]>`array(
  select wreck.id::text
  from expedition_wrecks as link
  join records as wreck on wreck.id = link.named_id
  where link.record_id = records.id and wreck.status = 'published'
  order by link.position
)`;

// Naming the type lets an index pass over the wrecks.
function selectPublished(database: Database, type: RecordType) {
  return database
    .selectFrom('records')
    .select([sql<string>`id::text`.as('id'), 'title', 'countryCode', 'yearFrom', 'yearTo'])
    .where('type', '=', type)
    .where('status', '=', 'published')
    .orderBy('foldedTitle')
    .orderBy('records.id');
}

export async function publishedMapFeatures(database: Database): Promise<MapFeatures> {
  const [routes, trades, expeditions] = await Promise.all([
    selectPublished(database, 'route')
      .innerJoin('routes', 'recordId', 'id')
      .select('points')
      .execute(),
    selectPublished(database, 'trade')
      .innerJoin('trades', 'recordId', 'id')
      .select('ports')
      .execute(),
    selectPublished(database, 'expedition').select(publishedWreckIds.as('wreckIds')).execute(),
  ]);
  return { routes, trades, expeditions };
}
