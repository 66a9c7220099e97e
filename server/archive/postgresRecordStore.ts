import type { Database } from '../db/Database';
import { listSummaries, publishedCountryCodes } from './postgres/listing';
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
    publishedCountryCodes: () => publishedCountryCodes(database),
    listPinPages: () => listPinPages(database),
    findPinPage: page => findPinPage(database, page),
  };
}
