import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import type { ArchiveRecord, RecordContent } from '@lagan/domain/archive/record';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { refusalIn } from '../../services/api/ApiError';
import { mediaChangesTo, typedMedia, uploadsFor, type MediaValues } from './mediaValues';

export function useRecordSaving<Typed extends FieldValues, Content extends RecordContent>(
  form: UseFormReturn<Typed, unknown, Content>,
  record?: ArchiveRecord,
) {
  const { t } = useTranslation();
  const { archive, uploads } = useAccount();
  const toast = useToast();
  const leave = useDiscardGuard(form.formState.isDirty);
  const [askedStatus, setAskedStatus] = useState<RecordStatus>('draft');
  // If queueing the uploads fails after a save, Retry must not create the record a second time.
  const [edited, setEdited] = useState(record);

  async function save(content: RecordContent, media: MediaValues, overwrites: boolean) {
    if (!edited) {
      return archive.create(content);
    }
    const newest = overwrites ? await archive.copies.fetchNewest(edited.id) : null;
    const { version } = newest ?? edited;
    return archive.update(edited.id, { ...content, ...mediaChangesTo(record, media), version });
  }

  const saving = useSubmit(form, async (content, status: RecordStatus, overwrites: boolean) => {
    const media = typedMedia.parse(form.getValues());
    const saved = await save({ ...content, status }, media, overwrites);
    setEdited(saved);
    await uploads.add(uploadsFor(saved.id, media));
    toast(t(`editor.saved.${status}`));
    leave();
  });

  return {
    error: saving.error,
    hasConflict: refusalIn(saving.error)?.code === 'conflict',
    isSavingAs: (status: RecordStatus) => saving.isRunning && status === askedStatus,
    saveAs(status: RecordStatus) {
      setAskedStatus(status);
      saving.run(status, false);
    },
    retry: () => saving.run(askedStatus, false),
    overwrite: () => saving.run(askedStatus, true),
  };
}
