import { countryName } from '@lagan/domain/countries';
import { formatNumber } from '@lagan/domain/numbers';
import { formatPosition } from '@lagan/domain/positions';
import { formatPeriod } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Pill, PillRow } from '../../components/Pill';
import { ValueRow } from '../../components/ValueRow';
import type { MapRecord } from '../../services/pins/features';
import type { Selection } from '../../services/pins/selection';
import { spacing } from '../../styles/spacing';

// More names than this would push the card over the map, so they are counted instead.
const MOST_PORTS_NAMED = 4;

interface Props {
  record: MapRecord;
  selection: Selection;
  onOpen: () => void;
}

export function RecordPreview({ record, selection: { pins, portNames }, onOpen }: Props) {
  const { t } = useTranslation();
  const { type, countryCode, period } = record;
  const wreck = type === 'wreck' ? pins[0] : null;
  const ports =
    portNames.length > MOST_PORTS_NAMED ? formatNumber(portNames.length) : portNames.join(', ');

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.facts}>
        <PillRow>
          <Pill label={t(`records.types.${type}`)} />
          {wreck?.isApproximate && <Pill tone="caution" label={t('records.approximatePosition')} />}
        </PillRow>
        <ValueRow label={t('countries.country')} value={countryName(countryCode)} />
        {period && (
          <ValueRow
            label={t(period.from === period.to ? 'explore.preview.year' : 'explore.preview.period')}
            value={formatPeriod(period)}
          />
        )}
        {wreck && <ValueRow label={t('records.position')} value={formatPosition(wreck.position)} />}
        {portNames.length > 0 && (
          <ValueRow label={t('explore.preview.ports', { count: portNames.length })} value={ports} />
        )}
        {type === 'expedition' && (
          <ValueRow label={t('explore.preview.wrecksShown')} value={formatNumber(pins.length)} />
        )}
      </ScrollView>
      <Button label={t('explore.preview.open')} onPress={onOpen} style={styles.open} />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.small, paddingHorizontal: spacing.regular },
  open: { margin: spacing.regular, marginTop: spacing.medium },
});
