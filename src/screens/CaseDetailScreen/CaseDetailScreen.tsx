import { lastUpdateIn } from '@lagan/domain/cases/times';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBand } from '../../components/HeaderBand';
import { Page } from '../../components/Page';
import { useCaseContents } from '../../hooks/useCases';
import type { ScreenProps } from '../../navigation/routes';
import { BoardTab } from './board/BoardTab';
import { CaseHeader } from './CaseHeader';
import { DossierTab } from './dossier/DossierTab';
import { EvidenceTab } from './evidence/EvidenceTab';
import { NotesTab } from './notes/NotesTab';
import { SubTabs, type SubTab } from './SubTabs';
import { ZonesTab } from './zones/ZonesTab';

const subTabViews = {
  dossier: DossierTab,
  notes: NotesTab,
  zones: ZonesTab,
  evidence: EvidenceTab,
  board: BoardTab,
};

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const contents = useCaseContents(caseId);
  const item = contents?.findOf('case', caseId);
  const [subTab, setSubTab] = useState<SubTab>('dossier');
  const SubTabView = subTabViews[subTab];

  if (!contents || !item) {
    return (
      <Page>
        <HeaderBand title={t('research.title')} />
        <EmptyState icon="folder-remove-outline" {...t('research.gone', { returnObjects: true })} />
      </Page>
    );
  }
  return (
    <Page>
      <CaseHeader subTab={subTab} item={{ ...item, updatedAt: lastUpdateIn(contents) }} />
      <SubTabs chosen={subTab} onChoose={setSubTab} />
      <SubTabView caseId={caseId} />
    </Page>
  );
}
