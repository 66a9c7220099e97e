import { useTranslation } from 'react-i18next';
import { itemIcons } from '../../../components/cases/itemIcons';
import { SyncedList } from '../../../components/cases/SyncedList';
import { EmptyState } from '../../../components/EmptyState';
import { useCaseItems } from '../../../hooks/useCases';
import { AddEvidence } from './AddEvidence';
import { EvidenceCard } from './EvidenceCard';

export function EvidenceTab({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const items = useCaseItems(caseId, 'evidence');

  return (
    <>
      <SyncedList
        caseId={caseId}
        items={items}
        renderCard={(item, isPending) => <EvidenceCard item={item} isPending={isPending} />}
        empty={
          <EmptyState icon={itemIcons.evidence} {...t('evidence.empty', { returnObjects: true })} />
        }
      />
      <AddEvidence caseId={caseId} count={items.length} />
    </>
  );
}
