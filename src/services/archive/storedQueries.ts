import { QueryClient } from '@tanstack/query-core';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Storage } from '../../device/storage';

export type StoredQueries = ReturnType<typeof openStoredQueries>;

const PREFIX = 'query';

/** A query cache that keeps these kinds of query on the phone, one to a storage key. */
export function openStoredQueries(storage: Storage, storedKinds: string[]) {
  // A query that fails at once can say "offline"; one that waits for the network says nothing.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });

  const persister = experimental_createQueryPersister({
    maxAge: Infinity,
    prefix: PREFIX,
    storage: {
      getItem: async key => (await storage.getMany([key]))[key],
      // A full phone loses only its offline copy of something that the server holds.
      setItem: (key, value) => storage.setMany({ [key]: value }).catch(() => {}),
      removeItem: key => storage.removeMany([key]),
    },
  });
  for (const kind of storedKinds) {
    client.setQueryDefaults([kind], { persister: persister.persisterFn });
  }

  return {
    client,

    async storedKeys(kind: string): Promise<string[][]> {
      return (await storage.getAllKeys())
        .filter(key => key.startsWith(`${PREFIX}-`))
        .map(key => JSON.parse(key.slice(`${PREFIX}-`.length)))
        .filter(queryKey => queryKey[0] === kind);
    },

    read: <Data>(queryKey: string[]) => persister.retrieveQuery<Data>(JSON.stringify(queryKey)),

    async write(queryKey: string[], data: unknown) {
      client.setQueryData(queryKey, data);
      await persister.persistQueryByKey(queryKey, client);
    },
  };
}
