import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

/** Its data is null once the record is no longer available. */
export function useRecord(recordId: string) {
  return useQuery(useAccount().archive.recordQuery(recordId));
}
