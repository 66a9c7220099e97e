import { useTranslation } from 'react-i18next';
import { itemIcons } from '../../../components/cases/itemIcons';
import { SyncedList } from '../../../components/cases/SyncedList';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { IndexNotice } from '../../../components/zones/IndexNotice';
import { useCaseItems } from '../../../hooks/useCases';
import { useOpenForm } from '../../../hooks/useOpenForm';
import { ZoneCard } from './ZoneCard';

export function ZonesTab({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const { create } = useOpenForm();
  const zones = useCaseItems(caseId, 'zone');

  return (
    <>
      <SyncedList
        caseId={caseId}
        items={zones}
        header={zones.length > 0 && <IndexNotice />}
        renderCard={(zone, isPending) => <ZoneCard zone={zone} isPending={isPending} />}
        empty={<EmptyState icon={itemIcons.zone} {...t('zones.empty', { returnObjects: true })} />}
      />
      <FloatingButton
        icon={itemIcons.zone}
        label={t('zones.draw')}
        onPress={() => create('zone', caseId)}
      />
    </>
  );
}
