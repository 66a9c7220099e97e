import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

/** The countries that have records, and any that are chosen, so that those can be unticked. */
export function useCountryChoices(chosenCodes: string[]) {
  const { data, error, refetch } = useQuery(useAccount().archive.countriesQuery);
  const countries = data?.items.filter(each => each.hasRecords || chosenCodes.includes(each.code));
  return { countries, error, retry: () => refetch() };
}
