import type { BoardCard, BoardItem } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BoardFace } from '../../../components/cases/BoardFace';
import { PendingPill } from '../../../components/cases/PendingPill';
import { Icon } from '../../../components/Icon';
import { MenuButton } from '../../../components/MenuRow';
import { Touchable } from '../../../components/Touchable';
import { useCaseContents } from '../../../hooks/useCases';
import { useItemTitle } from '../../../hooks/useItemTitle';
import { colors } from '../../../styles/colors';
import { radius, sizes, spacing } from '../../../styles/spacing';
import { effects } from '../../../styles/theme';
import { useCardHeight, useDragGesture } from './dragging';
import { useCardActions } from './useCardActions';

interface Props {
  card: BoardCard;
  isLast: boolean;
  isPending: boolean;
}

function CardWithItem({ card, item, isLast, isPending }: Props & { item: BoardItem }) {
  const { t } = useTranslation();
  const title = useItemTitle(item);
  const { open, moveTo, menu } = useCardActions(card, item, isLast);
  const { gesture, isLifted } = useDragGesture(card.position, moveTo);
  const height = useCardHeight();

  return (
    <View style={[styles.card, isLifted && styles.lifted, { height }]}>
      <Touchable onPress={open} style={styles.face}>
        <BoardFace item={item} pill={isPending && <PendingPill />} />
      </Touchable>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          aria-label={t('board.drag', { name: title })}
          style={styles.handle}
        >
          <Icon name="drag-vertical" />
        </View>
      </GestureDetector>
      <MenuButton title={title} actions={menu} />
    </View>
  );
}

export function CardOnBoard(props: Props) {
  const { caseId, refType, refId } = props.card;
  const item = useCaseContents(caseId)?.findOf(refType, refId);
  return item && <CardWithItem {...props} item={item} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  lifted: { backgroundColor: colors.page, ...effects.floating },
  face: { flex: 1, alignSelf: 'stretch', paddingLeft: spacing.medium },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
