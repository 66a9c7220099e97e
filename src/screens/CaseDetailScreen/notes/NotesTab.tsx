import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemIcons } from '../../../components/cases/itemIcons';
import { SyncedList } from '../../../components/cases/SyncedList';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { useCaseItems } from '../../../hooks/useCases';
import { useOpenForm } from '../../../hooks/useOpenForm';
import { EarlierVersions } from './EarlierVersions';
import { NoteCard } from './NoteCard';

export function NotesTab({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const { create } = useOpenForm();
  const notes = useCaseItems(caseId, 'note');
  const [comparedId, setComparedId] = useState<string | null>(null);
  const compared = notes.find(note => note.id === comparedId);

  return (
    <>
      <SyncedList
        caseId={caseId}
        items={notes}
        renderCard={(note, isPending) => (
          <NoteCard note={note} isPending={isPending} onCompare={() => setComparedId(note.id)} />
        )}
        empty={<EmptyState icon={itemIcons.note} {...t('notes.empty', { returnObjects: true })} />}
      />
      <FloatingButton
        icon="plus"
        label={t('notes.newNote')}
        onPress={() => create('note', caseId)}
      />
      {compared && <EarlierVersions note={compared} onClose={() => setComparedId(null)} />}
    </>
  );
}
