import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { HeaderBand } from '../HeaderBand';
import { Page } from '../Page';

/** Another device can delete evidence while this one shows it. */
export function DeletedEvidencePage() {
  const { t } = useTranslation();
  return (
    <Page>
      <HeaderBand title={t('evidence.title')} />
      <EmptyState icon="file-remove-outline" {...t('evidence.gone', { returnObjects: true })} />
    </Page>
  );
}
