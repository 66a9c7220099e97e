import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

/** Its data is null once the record is no longer available. */
export function useRecord(recordId: string) {
  return useQuery(useAccount().archive.recordQuery(recordId));
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** For a row in a long list, which must not ask the server again each time it scrolls into view. */
export function useKeptRecord(recordId: string | undefined) {
  const { archive } = useAccount();
  return useQuery({
    ...archive.recordQuery(recordId ?? ''),
    enabled: recordId !== undefined,
    staleTime: DAY_MS,
  });
}
