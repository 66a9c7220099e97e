import { useTranslation } from 'react-i18next';
import { useKeptRecord } from './useRecord';

/** A dossier record's title, or else why there is none to show. */
export function useRecordTitle(recordId: string | undefined): string {
  const { t } = useTranslation();
  const { data, isError } = useKeptRecord(recordId);
  if (data === undefined) {
    return t(isError ? 'dossier.notDownloaded' : 'common.loading');
  }
  return data?.title ?? t('records.unavailable');
}
