import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { usePendingIds } from '../../hooks/useCases';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/spacing';
import { CardList } from '../CardList';
import { CaseNotices } from './CaseNotices';

interface Props<Item> {
  items: Item[];
  /** Leave it out for the list of all cases. */
  caseId?: string;
  header?: ReactNode;
  empty: FlashListProps<Item>['ListEmptyComponent'];
  renderCard: (item: Item, isPending: boolean) => ReactElement;
}

/** Cases or their items, under the sync notices. Pulling it down syncs. */
export function SyncedList<Item extends { id: string }>(props: Props<Item>) {
  const { items, caseId, header, empty, renderCard } = props;
  const pendingIds = usePendingIds();
  const pullToRefresh = usePullToRefresh(useAccount().sync.now);

  return (
    <CardList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderCard(item, pendingIds.has(item.id))}
      ListHeaderComponent={
        <View style={styles.header}>
          <CaseNotices caseId={caseId} />
          {header}
          {/* Takes a gap after the last thing above it, and no room when there is nothing. */}
          <View />
        </View>
      }
      ListEmptyComponent={empty}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium },
});
