import type { WreckRecord } from '@lagan/domain/archive/record';
import { formatPosition } from '@lagan/domain/positions';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useUser } from '../../contexts/AccountContext';
import { MiniMap } from '../../map/MiniMap';
import { wreckMarker } from '../../map/wreckMarker';

export function PositionSection({ wreck }: { wreck: WreckRecord }) {
  const { t } = useTranslation();
  const { isCurator } = useUser();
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
        <MiniMap
          label={t('records.position')}
          framed={[position]}
          markers={[wreckMarker({ id, title, position, isApproximate })]}
        />
        <Text variant="headingSmall" selectable>
          {formatPosition(position)}
        </Text>
        {isApproximate && <Pill tone="caution" label={t('records.approximatePosition')} />}
      </Card>
      {wreck.isProtected && (
        <Notice
          icon="shield-outline"
          message={t(isCurator ? 'records.protectedForCurator' : 'records.protectedForReader')}
        />
      )}
    </Section>
  );
}
