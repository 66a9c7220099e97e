import type { WreckRecord } from '@lagan/domain/archive/record';
import { useTranslation } from 'react-i18next';
import { LinkedSection } from './LinkedSection';
import { PositionSection } from './PositionSection';
import { ProseSection } from './ProseSection';
import { SourcesSection } from './SourcesSection';
import { TechnicalSection } from './TechnicalSection';

export function WreckSections({ wreck }: { wreck: WreckRecord }) {
  const { t } = useTranslation();
  return (
    <>
      <ProseSection title={t('records.history')} text={wreck.history} />
      <TechnicalSection wreck={wreck} />
      <PositionSection wreck={wreck} />
      <LinkedSection title={t('records.expeditions')} records={wreck.linked} />
      <SourcesSection sources={wreck.sources} />
    </>
  );
}
