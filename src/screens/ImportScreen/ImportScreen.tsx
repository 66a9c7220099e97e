import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { Loading } from '../../components/Loading';
import { Page } from '../../components/Page';
import { useImport } from '../../hooks/useImport';
import type { ScreenProps } from '../../navigation/routes';
import { ImportReport } from './ImportReport';
import { NextStep } from './NextStep';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { data: job, error, refetch } = useImport(route.params.importId).query;

  return (
    <Page>
      <HeaderBand
        title={job?.options.register ?? t('imports.title')}
        subtitle={job && t(`imports.stages.${job.stage}`)}
        help="imports"
      />
      {job ? (
        <>
          <ImportReport job={job} />
          <NextStep job={job} pollingError={error} />
        </>
      ) : (
        <Loading error={error} onRetry={refetch} />
      )}
    </Page>
  );
}
