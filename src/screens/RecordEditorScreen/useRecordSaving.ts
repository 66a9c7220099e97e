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

export function useRecordSaving<Typed extends FieldValues, Content extends RecordContent>(
  form: UseFormReturn<Typed, unknown, Content>,
  record?: ArchiveRecord,
) {
  const { t } = useTranslation();
  const { archive } = useAccount();
  const toast = useToast();
  const leave = useDiscardGuard(form.formState.isDirty);
  const [askedStatus, setAskedStatus] = useState<RecordStatus>('draft');

  const saving = useSubmit(form, async (content, status: RecordStatus, overwrites: boolean) => {
    const newest = record && overwrites ? await archive.fetchRecord(record.id) : null;
    await archive.saveRecord({ ...content, status }, newest ?? record);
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
