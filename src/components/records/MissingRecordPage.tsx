import { useTranslation } from 'react-i18next';
import type { useRecord } from '../../hooks/useRecord';
import { EmptyState } from '../EmptyState';
import { HeaderBand } from '../HeaderBand';
import { Loading } from '../Loading';
import { Page, PageBody } from '../Page';

/** Stands in for a record that is loading, failed to load or has been withdrawn. */
export function MissingRecordPage({ query }: { query: ReturnType<typeof useRecord> }) {
  const { t } = useTranslation();
  return (
    <Page>
      <HeaderBand title={t('records.record')} />
      <PageBody>
        {query.data === null ? (
          <EmptyState
            icon="eye-off-outline"
            title={t('records.unavailable')}
            message={t('records.unavailableAdvice')}
          />
        ) : (
          <Loading error={query.error} onRetry={query.refetch} />
        )}
      </PageBody>
    </Page>
  );
}
