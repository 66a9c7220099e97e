import { isWorking, type RegisterImport } from '@lagan/domain/imports';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

const POLL_MS = 700;

/** Follows an import while the server works on it. `show` takes in the answer to a change. */
export function useImport(importId: string) {
  const { imports } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = ['import', importId];
  const query = useQuery({
    queryKey,
    queryFn: () => imports.read(importId),
    refetchInterval: ({ state }) => state.data !== undefined && isWorking(state.data) && POLL_MS,
  });

  return { query, show: (changed: RegisterImport) => queryClient.setQueryData(queryKey, changed) };
}
