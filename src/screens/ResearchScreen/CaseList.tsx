import { caseFieldsSchema, type Case } from '@lagan/domain/cases/items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SyncedList } from '../../components/cases/SyncedList';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Loading } from '../../components/Loading';
import { Segments } from '../../components/Segments';
import { useAccount } from '../../contexts/AccountContext';
import { useCaseBook, useCaseList } from '../../hooks/useCases';
import { useOpenForm } from '../../hooks/useOpenForm';
import { CaseCard } from './CaseCard';

function NoCases({ status }: { status: Case['status'] }) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { error } = useStore(sync.state);
  const hasSynced = useCaseBook(state => state.mark !== null);

  // Until the server has answered once, an empty phone says nothing about the account.
  return hasSynced ? (
    <EmptyState icon="folder-search" {...t(`research.empty.${status}`, { returnObjects: true })} />
  ) : (
    <Loading error={error} onRetry={sync.now} />
  );
}

export function CaseList() {
  const { t } = useTranslation();
  const { create } = useOpenForm();
  const [status, setStatus] = useState<Case['status']>('active');
  const cases = useCaseList(status);

  function startCase() {
    setStatus('active');
    create('case');
  }

  return (
    <>
      <SyncedList
        items={cases}
        header={
          <Segments
            choices={caseFieldsSchema.shape.status.options}
            chosen={status}
            labelOf={each => t(`research.statuses.${each}`)}
            onChoose={setStatus}
          />
        }
        empty={<NoCases status={status} />}
        renderCard={(item, isPending) => (
          <CaseCard key={item.id} item={item} isPending={isPending} />
        )}
      />
      <FloatingButton icon="plus" label={t('research.newCase')} onPress={startCase} />
    </>
  );
}
