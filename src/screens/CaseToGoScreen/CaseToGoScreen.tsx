import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBand } from '../../components/HeaderBand';
import { Page, PageBody } from '../../components/Page';
import { useCaseContents } from '../../hooks/useCases';
import type { ScreenProps } from '../../navigation/routes';
import { ExportCard } from './ExportCard';
import { KeepOfflineCard } from './KeepOfflineCard';

export function CaseToGoScreen({ route }: ScreenProps<'CaseToGo'>) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const contents = useCaseContents(caseId);
  const item = contents?.findOf('case', caseId);

  return (
    <Page>
      <HeaderBand title={t('caseToGo.title')} subtitle={item?.title} />
      <PageBody>
        {contents && item ? (
          <>
            <KeepOfflineCard caseId={caseId} contents={contents} />
            <ExportCard item={item} />
          </>
        ) : (
          <EmptyState
            icon="folder-remove-outline"
            {...t('research.gone', { returnObjects: true })}
          />
        )}
      </PageBody>
    </Page>
  );
}
