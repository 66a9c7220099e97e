import type { Database } from '../db/Database';
import { listNaming } from './postgres/links';
import { listByIds, listSummaries, publishedCountryCodes } from './postgres/listing';
import { publishedMapFeatures } from './postgres/mapFeatures';
import { findPinPage, listPinPages } from './postgres/pinPages';
import { createRecord, findRecord, updateRecord } from './postgres/recordRows';
import { searchSummaries } from './postgres/search';
import type { RecordStore } from './RecordStore';

export function createPostgresRecordStore(database: Database): RecordStore {
  return {
    find: id => findRecord(database, Number(id)),
    create: (content, authorship) => createRecord(database, content, authorship),
    update: (id, update, updatedAt) => updateRecord(database, Number(id), update, updatedAt),
    list: (filter, after, limit) => listSummaries(database, filter, after, limit),
    search: (filter, text, limit) => searchSummaries(database, filter, text, limit),
    listByIds: ids => listByIds(database, ids.map(Number)),
    listNaming: id => listNaming(database, Number(id)),
    publishedCountryCodes: () => publishedCountryCodes(database),
    publishedMapFeatures: () => publishedMapFeatures(database),
    listPinPages: () => listPinPages(database),
    findPinPage: page => findPinPage(database, page),
  };
}
