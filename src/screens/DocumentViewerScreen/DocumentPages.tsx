import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageBody, PageFooter } from '../../components/Page';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';

export function DocumentPages({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const [page, setPage] = useState<{ number: number; total: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <PageBody>
        <EmptyState
          icon="file-alert-outline"
          {...t('evidence.unreadable', { returnObjects: true })}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </PageBody>
    );
  }
  return (
    <>
      <PdfView uri={uri} onPage={setPage} onError={() => setHasFailed(true)} />
      <PageFooter>
        <Text variant="label" color="textSecondary" align="center">
          {page ? t('evidence.page', page) : t('common.loading')}
        </Text>
      </PageFooter>
    </>
  );
}
