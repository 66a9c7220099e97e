import type { RecordList } from '@lagan/domain/archive/listing';
import type { ArchiveRecord, RecordContent } from '@lagan/domain/archive/record';
import type { CountryList } from '@lagan/domain/countries';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { infiniteQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query';
import type { Storage } from '../../device/storage';
import type { Api } from '../api/Api';
import { refusalIn } from '../api/ApiError';
import { listPath, type ListFilter } from './listPath';

export function createArchive({ api, storage }: { api: Api; storage: Storage }) {
  // A query that fails at once can say "offline"; one that waits for the network says nothing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  const { persisterFn } = experimental_createQueryPersister({
    maxAge: Infinity,
    prefix: 'query',
    storage: {
      getItem: async key => (await storage.getMany([key]))[key],
      // A full phone loses only its offline copy of something that the server holds.
      setItem: (key, value) => storage.setMany({ [key]: value }).catch(() => {}),
      removeItem: key => storage.removeMany([key]),
    },
  });
  queryClient.setQueryDefaults(['record'], { persister: persisterFn });
  queryClient.setQueryDefaults(['countries'], { persister: persisterFn });

  /** Null for a record that is gone, so that the answer replaces the phone's copy. */
  async function fetchRecord(id: string): Promise<ArchiveRecord | null> {
    try {
      return await api.get<ArchiveRecord>(`records/${id}`);
    } catch (error) {
      if (refusalIn(error)?.code === 'not_found') {
        return null;
      }
      throw error;
    }
  }

  const recordQuery = (id: string) =>
    queryOptions({ queryKey: ['record', id], queryFn: () => fetchRecord(id) });

  const refresh = () => queryClient.invalidateQueries();

  return {
    queryClient,
    fetchRecord,
    recordQuery,
    refresh,

    /** Editing starts from the server's newest version, and that version then holds still. */
    recordToEditQuery: (id: string) =>
      queryOptions({
        queryKey: ['recordToEdit', id],
        queryFn: () => fetchRecord(id),
        staleTime: 'static',
        gcTime: 0,
      }),

    listQuery: (filter: ListFilter) =>
      infiniteQueryOptions({
        queryKey: ['records', filter],
        queryFn: ({ pageParam }) => api.get<RecordList>(listPath(filter, pageParam)),
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      }),

    countriesQuery: queryOptions({
      queryKey: ['countries'],
      queryFn: () => api.get<CountryList>('countries'),
    }),

    async saveRecord(content: RecordContent, edited?: Pick<ArchiveRecord, 'id' | 'version'>) {
      const saved: ArchiveRecord = edited
        ? await api.send('PUT', `records/${edited.id}`, { ...content, version: edited.version })
        : await api.send('POST', 'records', content);
      queryClient.setQueryData(recordQuery(saved.id).queryKey, saved);
      refresh();
      return saved;
    },

    close: () => queryClient.clear(),
  };
}
