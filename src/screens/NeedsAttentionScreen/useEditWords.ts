import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import type { Edit } from '@lagan/domain/cases/edits';
import type { ChangedFields, NewItem } from '@lagan/domain/cases/items';
import { formatPosition } from '@lagan/domain/positions';
import { useTranslation } from 'react-i18next';
import { useCaseContents } from '../../hooks/useCases';
import { useRecordTitle } from '../../hooks/useRecordTitle';

type Subject = NewItem | ChangedFields | undefined;

function subjectOf(edit: Edit, contents?: CaseContents): Subject {
  switch (edit.action) {
    case 'add':
      return edit.item;
    case 'update':
      return edit.fields;
    default:
      return contents?.find(edit.itemId);
  }
}

/** An edit in words, with all that its owner typed into it. */
export function useEditWords(edit: Edit) {
  const { t } = useTranslation();
  const contents = useCaseContents(edit.caseId);
  const subject = subjectOf(edit, contents);
  const recordTitle = useRecordTitle(subject?.type === 'dossier' ? subject.recordId : undefined);

  function lines(): (string | null | undefined)[] {
    switch (subject?.type) {
      case 'case':
        return [
          subject.title,
          subject.description,
          subject.status && t(`research.statuses.${subject.status}`),
        ];
      case 'dossier':
        return [recordTitle];
      case 'note':
        return [subject.body];
      case 'zone':
        return [subject.name, ...(subject.polygon ?? []).map(formatPosition)];
      case 'evidence':
        return [
          subject.caption,
          subject.date,
          subject.position && formatPosition(subject.position),
        ];
      default:
        return [];
    }
  }

  return {
    heading: t(`attention.actions.${edit.action}`, {
      item: t(`research.items.${subject?.type ?? 'other'}`),
    }),
    caseTitle: contents?.findOf('case', edit.caseId)?.title,
    content: lines().filter(Boolean).join('\n'),
  };
}
