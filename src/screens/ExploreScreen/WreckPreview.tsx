import { countryName } from '@lagan/domain/countries';
import { formatPosition } from '@lagan/domain/positions';
import { formatPeriod } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Pill, PillRow } from '../../components/Pill';
import { ValueRow } from '../../components/ValueRow';
import type { Pin } from '../../services/pins/indexedPage';
import { spacing } from '../../styles/spacing';

export function WreckPreview({ pin, onOpen }: { pin: Pin; onOpen: () => void }) {
  const { t } = useTranslation();
  const { countryCode, period, position, isApproximate } = pin;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.facts}>
        <PillRow>
          <Pill label={t('records.types.wreck')} />
          {isApproximate && <Pill tone="caution" label={t('records.approximatePosition')} />}
        </PillRow>
        <ValueRow label={t('countries.country')} value={countryName(countryCode)} />
        {period && (
          <ValueRow
            label={t(period.from === period.to ? 'explore.preview.year' : 'explore.preview.period')}
            value={formatPeriod(period)}
          />
        )}
        <ValueRow label={t('records.position')} value={formatPosition(position)} />
      </ScrollView>
      <Button label={t('explore.preview.open')} onPress={onOpen} style={styles.open} />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.small, paddingHorizontal: spacing.regular },
  open: { margin: spacing.regular, marginTop: spacing.medium },
});
