import type { RegisterImport } from '@lagan/domain/imports';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { FailureNotice } from '../../components/FailureNotice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { HeaderBand } from '../../components/HeaderBand';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import { Loading } from '../../components/Loading';
import { Page, PageFooter } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { usePagedList } from '../../hooks/usePagedList';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatMoment } from '../../i18n/dates';
import { useAppNavigation } from '../../navigation/routes';
import { useRegisterUpload } from './useRegisterUpload';

export function ImportsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { items, error, retry, reload, loadMore } = usePagedList<RegisterImport>('imports', {});
  const pullToRefresh = usePullToRefresh(reload);
  const open = ({ id }: RegisterImport) => navigation.navigate('Import', { importId: id });
  const { uploading, progress } = useRegisterUpload(uploaded => {
    // Opening it from behind would close a form that is being filled in on another tab.
    if (navigation.isFocused()) {
      open(uploaded);
    }
  });

  return (
    <Page>
      <HeaderBand title={t('imports.title')} subtitle={t('imports.subtitle')} help="imports" />
      <CardList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <LinkRow
            picture={<IconBadge name="table-large" />}
            title={item.options.register}
            detail={`${item.fileName} · ${formatMoment(item.createdAt)}`}
            onPress={() => open(item)}
          >
            <Pill
              tone={item.stage === 'published' ? 'success' : 'caution'}
              label={t(`imports.stages.${item.stage}`)}
            />
          </LinkRow>
        )}
        header={items && <FailureNotice error={error} onRetry={retry} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          items ? (
            <EmptyState icon="table-large" {...t('imports.empty', { returnObjects: true })} />
          ) : (
            <Loading error={error} onRetry={retry} />
          )
        }
        {...pullToRefresh}
      />
      <PageFooter>
        {progress !== null && <ProgressBar label={t('media.uploading')} fraction={progress} />}
        <SubmitButton icon="file-upload-outline" label={t('imports.choose')} action={uploading} />
      </PageFooter>
    </Page>
  );
}
