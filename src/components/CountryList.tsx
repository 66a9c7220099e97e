import type { Country } from '@lagan/domain/countries';
import { containsText } from '@lagan/domain/folding';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';
import { CheckRow } from './CheckRow';
import { SearchBox } from './SearchBox';
import { Text } from './Text';

interface Props {
  countries: Country[];
  chosenCodes: string[];
  onPress: (code: string) => void;
  role?: 'checkbox' | 'radio';
}

/** A searchable list that fills its parent. */
export function CountryList({ countries, chosenCodes, onPress, role }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  return (
    <View style={styles.list}>
      <SearchBox label={t('countries.search')} value={search} onChange={setSearch} />
      <FlashList
        key={search}
        data={countries.filter(country => containsText(country.name, search))}
        keyExtractor={country => country.code}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        renderItem={({ item }) => (
          <CheckRow
            role={role}
            label={item.name}
            isChecked={chosenCodes.includes(item.code)}
            onPress={() => onPress(item.code)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t(countries.length === 0 ? 'countries.none' : 'countries.noMatch')}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.small },
  empty: { padding: spacing.large },
});
