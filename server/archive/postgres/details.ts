import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { RecordContent } from '@lagan/domain/archive/record';
import type { Database } from '../../db/Database';
import { findLinks, replaceLinks } from './links';

/** Each type keeps the fields that are its own in a table beside `records`. */
const detailTables = {
  wreck: 'wrecks',
  expedition: 'expeditions',
  trade: 'trades',
  route: 'routes',
} as const;

export function splitByTable<Content extends RecordContent>(content: Content) {
  const { type, title, countryCode, yearFrom, yearTo, summary, status, ...details } = content;
  return { common: { type, title, countryCode, yearFrom, yearTo, summary, status }, details };
}

// The driver would send an array as a PostgreSQL array, so JSON columns are given text.
function toDetailRow(recordId: number, content: RecordContent) {
  switch (content.type) {
    case 'wreck':
      return {
        recordId,
        ...splitByTable(content).details,
        sources: JSON.stringify(content.sources),
      };
    case 'expedition':
      return {
        recordId,
        team: JSON.stringify(content.team),
        objectives: content.objectives,
        technology: content.technology,
        chronology: JSON.stringify(content.chronology),
        sources: JSON.stringify(content.sources),
      };
    case 'trade':
      return {
        recordId,
        narrative: content.narrative,
        cargoes: content.cargoes,
        ports: JSON.stringify(content.ports),
        context: content.context,
        curiosities: content.curiosities,
      };
    case 'route':
      return { recordId, points: JSON.stringify(content.points), period: content.period };
  }
}

export async function saveDetails(transaction: Database, id: number, content: RecordContent) {
  const row = toDetailRow(id, content);
  await transaction
    .insertInto(detailTables[content.type])
    .values(row)
    .onConflict(conflict => conflict.column('recordId').doUpdateSet(row))
    .execute();
  if (content.type === 'expedition') {
    await replaceLinks(transaction, 'expeditionWrecks', id, content.wreckIds);
  }
  if (content.type === 'trade') {
    await replaceLinks(transaction, 'tradeRoutes', id, content.routeIds);
  }
}

export async function findDetails(database: Database, id: number, type: RecordType) {
  const row = await database
    .selectFrom(detailTables[type])
    .selectAll()
    .where('recordId', '=', id)
    .executeTakeFirstOrThrow();
  switch (type) {
    case 'expedition':
      return { ...row, wreckIds: await findLinks(database, 'expeditionWrecks', id) };
    case 'trade':
      return { ...row, routeIds: await findLinks(database, 'tradeRoutes', id) };
    default:
      return row;
  }
}
