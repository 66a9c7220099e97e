import { adding, addingToDossier } from '@lagan/domain/cases/intents';
import { dossierItemIdOf, type Case } from '@lagan/domain/cases/items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';

export function useAddToDossier(recordId: string, onAdded: () => void) {
  const { t } = useTranslation();
  const { caseBook } = useAccount();
  const toast = useToast();
  const [isDuplicate, setIsDuplicate] = useState(false);

  function finish(title: string) {
    toast(t('dossier.added', { title }));
    onAdded();
  }

  async function addTo({ id, title }: Case) {
    const existing = caseBook.state.getState().cases.get(id)?.find(dossierItemIdOf(id, recordId));
    setIsDuplicate(existing !== undefined);
    if (!existing) {
      await caseBook.save(addingToDossier(id, recordId));
      finish(title);
    }
  }

  async function addToNewCase({ title }: { title: string }) {
    const id = uuid();
    const newCase = adding(id, { type: 'case', id, title, description: '', status: 'active' });
    await caseBook.save(newCase, addingToDossier(id, recordId));
    finish(title);
  }

  return { adding: useAction(addTo), isDuplicate, addToNewCase };
}
