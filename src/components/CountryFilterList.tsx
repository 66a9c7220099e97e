import { toggled } from '@lagan/domain/lists';
import { useCountryChoices } from '../hooks/useCountryChoices';
import { CountryList } from './CountryList';
import { Loading } from './Loading';

interface Props {
  chosenCodes: string[];
  onChange: (codes: string[]) => void;
}

/** Multi-select over the countries that have records. */
export function CountryFilterList({ chosenCodes, onChange }: Props) {
  const { countries, error, retry } = useCountryChoices(chosenCodes);
  if (!countries) {
    return <Loading error={error} onRetry={retry} />;
  }
  return (
    <CountryList
      countries={countries}
      chosenCodes={chosenCodes}
      onPress={code => onChange(toggled(chosenCodes, code))}
    />
  );
}
