import type { WreckRecord } from '@lagan/domain/archive/record';
import { formatNumber } from '@lagan/domain/numbers';
import { formatYear } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { StatTiles, type Stat } from '../../components/StatTiles';
import { ValueRow } from '../../components/ValueRow';

function statIfKnown(
  label: string,
  value: number | null,
  format: (value: number) => string,
): Stat[] {
  return value === null ? [] : [{ label, value: format(value) }];
}

export function TechnicalSection({ wreck }: { wreck: WreckRecord }) {
  const { t } = useTranslation();
  const formatMetres = (value: number) => t('records.metres', { value: formatNumber(value) });

  const stats = [
    ...statIfKnown(t('records.built'), wreck.builtYear, formatYear),
    ...statIfKnown(t('records.lost'), wreck.lostYear, formatYear),
    ...statIfKnown(t('records.length'), wreck.lengthM, formatMetres),
    ...statIfKnown(t('records.tonnage'), wreck.tonnage, formatNumber),
    ...statIfKnown(t('records.depth'), wreck.depthM, formatMetres),
  ];
  const rows = [
    { label: t('records.vesselType'), value: wreck.vesselType },
    { label: t('records.cause'), value: wreck.cause },
  ].filter(row => row.value !== '');

  if (stats.length + rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('records.technicalData')}>
      {stats.length > 0 && <StatTiles stats={stats} />}
      {rows.length > 0 && (
        <Card>
          {rows.map(row => (
            <ValueRow key={row.label} {...row} />
          ))}
        </Card>
      )}
    </Section>
  );
}
