import type { ImportPreview, RegisterImport } from '@lagan/domain/imports';
import { formatNumber } from '@lagan/domain/numbers';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StatTiles } from '../../components/StatTiles';
import { translateRule } from '../../i18n/describeFailure';
import { MiniMap } from '../../map/MiniMap';
import { wreckMarker } from '../../map/wreckMarker';

const tiles = ['wrecks', 'positioned', 'protected', 'problems'] as const;

export function PreviewSummary({ job, preview }: { job: RegisterImport; preview: ImportPreview }) {
  const { t } = useTranslation();
  const { counts, warnings, sample } = preview;

  return (
    <>
      <StatTiles
        stats={tiles.map(tile => ({
          label: t(`imports.counts.${tile}`),
          value: formatNumber(counts[tile]),
        }))}
      />
      {warnings.map(warning => (
        <Notice
          key={warning}
          tone="caution"
          icon="alert-outline"
          message={translateRule(t, warning)}
        />
      ))}
      {job.stage === 'previewed' && counts.updated > 0 && (
        <Notice
          icon="update"
          message={t('imports.updates', { count: counts.updated, register: job.options.register })}
        />
      )}
      {sample.length > 0 && (
        <Section title={t('imports.sample')}>
          <MiniMap
            label={t('imports.sampleMap')}
            framed={sample.map(wreck => wreck.position)}
            markers={sample.map((wreck, index) =>
              wreckMarker({ ...wreck, id: String(index), isApproximate: false }),
            )}
          />
        </Section>
      )}
    </>
  );
}
