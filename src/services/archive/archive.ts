import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { MapFeatures } from '@lagan/domain/archive/mapFeatures';
import {
  summaryOf,
  type ArchiveRecord,
  type RecordContent,
  type RecordUpdate,
} from '@lagan/domain/archive/record';
import type { CountryList } from '@lagan/domain/countries';
import type { Storage } from '../../device/storage';
import { passesFilter, type ListFilter } from './listFilter';
import { createRecordCopies, recordKey, type CopySources } from './recordCopies';
import { openStoredQueries } from './storedQueries';

export function createArchive({ api, media, storage }: CopySources & { storage: Storage }) {
  const queries = openStoredQueries(storage, ['record', 'countries', 'mapFeatures']);
  const copies = createRecordCopies(queries, { api, media });

  const refresh = () => queries.client.invalidateQueries();

  async function showSaved(record: ArchiveRecord): Promise<ArchiveRecord> {
    await queries.write(recordKey(record.id), record);
    refresh();
    return record;
  }

  return {
    queryClient: queries.client,
    copies,
    refresh,

    /** With no signal this waits for the next contact. */
    catchUp: () => Promise.allSettled([refresh(), copies.followWithdrawals()]),

    recordQuery: (id: string) => ({
      queryKey: recordKey(id),
      queryFn: () => copies.fetchNewest(id),
    }),
    countriesQuery: { queryKey: ['countries'], queryFn: () => api.get<CountryList>('countries') },
    mapFeaturesQuery: {
      queryKey: ['mapFeatures'],
      queryFn: () => api.get<MapFeatures>('map/features'),
    },

    async listCopies(filter: ListFilter): Promise<RecordSummary[]> {
      return [...(await copies.readAll()).values()]
        .flatMap(copy => (copy && passesFilter(copy, filter) ? summaryOf(copy) : []))
        .sort((first, second) => first.title.localeCompare(second.title));
    },

    create: (content: RecordContent) =>
      api.send<ArchiveRecord>('POST', 'records', content).then(showSaved),

    update: (id: string, update: RecordUpdate) =>
      api.send<ArchiveRecord>('PUT', `records/${id}`, update).then(showSaved),

    close: () => queries.client.clear(),
  };
}
