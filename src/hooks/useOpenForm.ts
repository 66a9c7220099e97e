import { v4 as uuid } from 'uuid';
import { useAccount } from '../contexts/AccountContext';
import { useAppNavigation } from '../navigation/routes';
import type { ItemPlace } from '../services/cases/drafts';

const forms = {
  case: 'CaseEditor',
  note: 'NoteEditor',
  zone: 'ZoneEditor',
  evidence: 'EvidenceEditor',
} as const;

/** Opens the form of a case or of an item in it. */
export function useOpenForm() {
  const navigation = useAppNavigation();
  const { drafts } = useAccount();

  function edit({ type, caseId, id }: Omit<ItemPlace, 'itemId'> & { id: string }) {
    navigation.navigate(forms[type], { caseId, itemId: id });
  }

  /** Carries on with a new item that was left half typed, if there is one. */
  function create(type: ItemPlace['type'], caseId?: string) {
    const unfinished = drafts.state
      .getState()
      .drafts.find(
        draft => draft.type === type && !draft.original && (!caseId || draft.caseId === caseId),
      );
    const id = unfinished?.itemId ?? uuid();
    edit({ type, id, caseId: caseId ?? id });
  }

  return { edit, create };
}
