import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CountryFilterList } from '../../components/CountryFilterList';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { noFilter, type MapFilter } from '../../services/pins/mapFilter';
import type { MapContents } from '../../services/pins/matches';
import { sizes, spacing } from '../../styles/spacing';
import { filterFormSchema, typedFilter } from './filterForm';
import { TypeChoices } from './TypeChoices';
import { useMatchCount } from './useMatchCount';

interface Props {
  contents: MapContents;
  filter: MapFilter;
  onApply: (filter: MapFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ contents, filter, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: typedFilter(filter),
    resolver: zodResolver(filterFormSchema),
  });
  const types = useController({ control, name: 'types' }).field;
  const countries = useController({ control, name: 'countryCodes' }).field;
  const typed = useWatch({ control });
  const draft = useMemo(() => filterFormSchema.safeParse(typed).data ?? null, [typed]);
  const count = useMatchCount(contents, draft);

  return (
    <Sheet isTall title={t('explore.filters.title')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <TypeChoices chosen={types.value} onChange={types.onChange} />
        <FieldRow>
          {(['yearFrom', 'yearTo'] as const).map(name => (
            <TextField
              key={name}
              control={control}
              name={name}
              kind="signedNumber"
              label={t(`explore.filters.${name}`)}
              hint={t('editor.fields.yearHint')}
            />
          ))}
        </FieldRow>
        <View style={styles.countries}>
          <Text variant="label">{t('countries.title')}</Text>
          <CountryFilterList chosenCodes={countries.value} onChange={countries.onChange} />
        </View>
      </ScrollView>
      {count !== null && (
        <Text aria-live="polite" variant="label" color="textSecondary" align="center">
          {t('explore.filters.matches', { count })}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('explore.filters.clear')}
          onPress={() => onApply(noFilter)}
        />
        <Button label={t('explore.filters.apply')} onPress={handleSubmit(onApply)} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.medium },
  // The list takes the spare height. With the keyboard open it keeps a few rows, and the body scrolls.
  countries: { flexGrow: 1, height: 4 * sizes.touchTarget, gap: spacing.tiny },
});
