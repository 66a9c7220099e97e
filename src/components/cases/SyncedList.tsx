import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { usePendingIds } from '../../hooks/useCases';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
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
      header={
        <>
          <CaseNotices caseId={caseId} />
          {header}
        </>
      }
      ListEmptyComponent={empty}
      {...pullToRefresh}
    />
  );
}
