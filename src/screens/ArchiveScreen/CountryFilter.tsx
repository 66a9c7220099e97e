import { countryName } from '@lagan/domain/countries';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CountryFilterList } from '../../components/CountryFilterList';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

interface Props {
  chosenCodes: string[];
  onChange: (codes: string[]) => void;
}

function describeChoice(t: TFunction, codes: string[]): string {
  if (codes.length === 0) {
    return t('countries.all');
  }
  return codes.length === 1
    ? countryName(codes[0])
    : t('countries.several', { count: codes.length });
}

export function CountryFilter({ chosenCodes, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function showAll() {
    onChange([]);
    close();
  }

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.chip, chosenCodes.length > 0 && styles.active]}
      >
        <Icon name="earth" color="text" size={sizes.iconMedium} />
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {describeChoice(t, chosenCodes)}
        </Text>
        <Icon name="menu-down" color="text" size={sizes.iconMedium} />
      </Touchable>
      {isOpen && (
        <Sheet isTall title={t('countries.title')} onClose={close}>
          <CountryFilterList chosenCodes={chosenCodes} onChange={onChange} />
          <ButtonRow>
            <Button variant="outlined" label={t('countries.showAll')} onPress={showAll} />
            <Button label={t('common.done')} onPress={close} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
