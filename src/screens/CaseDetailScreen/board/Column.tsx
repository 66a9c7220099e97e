import type { BoardCard, BoardColumn } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { useAccount } from '../../../contexts/AccountContext';
import { usePendingIds } from '../../../hooks/useCases';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { CardOnBoard } from './CardOnBoard';
import { DragProvider, SlidingCell } from './dragging';

export function Column({ column, cards }: { column: BoardColumn; cards: BoardCard[] }) {
  const { t } = useTranslation();
  const pendingIds = usePendingIds();
  const pullToRefresh = usePullToRefresh(useAccount().sync.now);

  return (
    <DragProvider cardCount={cards.length}>
      <CardList
        data={cards}
        keyExtractor={card => card.id}
        CellRendererComponent={SlidingCell}
        renderItem={({ item: card }) => (
          <CardOnBoard
            card={card}
            isLast={card === cards.at(-1)}
            isPending={pendingIds.has(card.id) || pendingIds.has(card.refId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="view-column-outline"
            {...t(`board.empty.${column}`, { returnObjects: true })}
          />
        }
        {...pullToRefresh}
      />
    </DragProvider>
  );
}
