import type { WreckRecord } from '@lagan/domain/archive/record';
import { formatPosition } from '@lagan/domain/positions';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { FramedMap } from '../../map/FramedMap';
import { wreckMarker } from '../../map/wreckMarker';
import { radius, sizes } from '../../styles/spacing';

const REGIONAL_ZOOM = 5;

export function PositionSection({ wreck }: { wreck: WreckRecord }) {
  const { t } = useTranslation();
  const { id, title, lat, lon } = wreck;

  if (lat === null || lon === null) {
    return (
      <Section title={t('records.position')}>
        <Text color="textSecondary">{t('records.unknownPosition')}</Text>
      </Section>
    );
  }

  const position = { lat, lon };
  const isApproximate = wreck.positionAccuracy === 'approximate';
  return (
    <Section title={t('records.position')}>
      <Card>
        <FramedMap
          key={formatPosition(position)}
          isStill
          label={t('records.position')}
          initialCamera={{ center: position, zoom: REGIONAL_ZOOM }}
          markers={[wreckMarker({ id, title, position, isApproximate })]}
          style={styles.map}
        />
        <Text variant="headingSmall" selectable>
          {formatPosition(position)}
        </Text>
        {isApproximate && <Pill tone="caution" label={t('records.approximatePosition')} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.miniMap, overflow: 'hidden', borderRadius: radius.control },
});
