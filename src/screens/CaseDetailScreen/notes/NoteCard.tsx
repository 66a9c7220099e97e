import type { Note } from '@lagan/domain/cases/items';
import { excerptOf } from '@lagan/domain/text';
import { useTranslation } from 'react-i18next';
import { itemIcons } from '../../../components/cases/itemIcons';
import { PendingPill } from '../../../components/cases/PendingPill';
import { IconBadge } from '../../../components/IconBadge';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Pill, PillRow } from '../../../components/Pill';
import { useCaseContents } from '../../../hooks/useCases';
import { useItemMenu } from '../../../hooks/useItemMenu';
import { useRecordTitle } from '../../../hooks/useRecordTitle';
import { formatMoment } from '../../../i18n/dates';

interface Props {
  note: Note;
  isPending: boolean;
  onCompare: () => void;
}

export function NoteCard({ note, isPending, onCompare }: Props) {
  const { t } = useTranslation();
  const { edit, remove } = useItemMenu(note);
  const linked = useCaseContents(note.caseId)?.findOf('dossier', note.dossierItemId ?? '');
  const linkedTitle = useRecordTitle(linked?.recordId);
  const count = note.earlierVersions.length;

  return (
    <MenuRow
      picture={<IconBadge name={itemIcons.note} />}
      title={excerptOf(note.body)}
      detail={formatMoment(note.updatedAt)}
      actions={[edit, remove]}
      onPress={edit.onPress}
      footer={
        count > 0 && (
          <Notice
            icon="history"
            message={t('notes.earlierVersions', { count })}
            action={{ label: t('notes.compare'), onPress: onCompare }}
          />
        )
      }
    >
      <PillRow>
        {linked && <Pill icon="link-variant" label={linkedTitle} />}
        {isPending && <PendingPill />}
      </PillRow>
    </MenuRow>
  );
}
