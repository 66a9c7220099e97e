import type { ExpeditionRecord } from '@lagan/domain/archive/record';
import { useTranslation } from 'react-i18next';
import { LinkedSection } from './LinkedSection';
import { ListSection } from './ListSection';
import { SourcesSection } from './SourcesSection';
import { Timeline } from './Timeline';

export function ExpeditionSections({ expedition }: { expedition: ExpeditionRecord }) {
  const { t } = useTranslation();
  return (
    <>
      <ListSection
        title={t('records.team')}
        icon="account-outline"
        entries={expedition.team.map(({ name, role }) => ({ text: name, detail: role }))}
      />
      <ListSection
        title={t('records.objectives')}
        icon="bullseye-arrow"
        entries={expedition.objectives.map(text => ({ text }))}
      />
      <ListSection
        title={t('records.technology')}
        icon="radar"
        entries={expedition.technology.map(text => ({ text }))}
      />
      <Timeline events={expedition.chronology} />
      <LinkedSection title={t('records.wrecksStudied')} records={expedition.linked} />
      <SourcesSection sources={expedition.sources} />
    </>
  );
}
