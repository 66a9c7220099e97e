import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRecordList } from '../../hooks/useRecordList';
import type { ListFilter } from '../../services/archive/listFilter';
import { spacing } from '../../styles/spacing';
import { CardList } from '../CardList';
import { EmptyState } from '../EmptyState';
import { FailureNotice } from '../FailureNotice';
import { Loading, Spinner } from '../Loading';
import { Notice } from '../Notice';
import { RecordCard } from './RecordCard';

interface Props {
  filter: ListFilter;
  controls: ReactNode;
  emptyAdvice: string;
  onOpen: (record: RecordSummary) => void;
}

export function RecordList({ filter, controls, emptyAdvice, onOpen }: Props) {
  const { t } = useTranslation();
  const { records, savedRecords, error, isLoadingMore, reload, retry, loadMore } =
    useRecordList(filter);
  const pullToRefresh = usePullToRefresh(reload);

  const isNarrowed = Boolean(filter.search?.trim() || filter.countryCodes?.length);
  const emptyState = isNarrowed ? (
    <EmptyState icon="magnify" title={t('archive.noMatch')} message={t('archive.noMatchAdvice')} />
  ) : (
    <EmptyState icon="bookshelf" title={t('archive.empty')} message={emptyAdvice} />
  );

  return (
    <>
      <View style={styles.controls}>
        {controls}
        {records && <FailureNotice error={error} onRetry={retry} />}
        {savedRecords && (
          <Notice
            tone="caution"
            icon="cloud-off-outline"
            message={t('archive.savedOnly')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </View>
      <CardList
        // Other results start from their top, not from where the last ones were scrolled to.
        key={records?.[0]?.id}
        data={records ?? savedRecords}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <RecordCard record={item} onPress={() => onOpen(item)} />}
        onEndReached={loadMore}
        ListEmptyComponent={records ? emptyState : <Loading error={error} onRetry={retry} />}
        ListFooterComponent={isLoadingMore ? <Spinner /> : null}
        {...pullToRefresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small, paddingHorizontal: spacing.regular, paddingTop: spacing.medium },
});
