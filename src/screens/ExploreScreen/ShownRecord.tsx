import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation } from '../../navigation/routes';

interface Props {
  recordId: string;
  onRead: (record: ArchiveRecord) => void;
}

/** Answers one "Show on map". It clears the request, so that the same record can be shown again. */
export function ShownRecord({ recordId, onRead }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { data: record, isPending } = useRecord(recordId);

  const answer = useEffectEvent(() => {
    if (record) {
      onRead(record);
    } else {
      toast(t('explore.showFailed'));
    }
    navigation.setParams({ shownRecordId: undefined });
  });

  useEffect(() => {
    if (!isPending) {
      answer();
    }
  }, [recordId, isPending]);

  return null;
}
