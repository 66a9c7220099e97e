import type { BoardItem } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoardFace } from '../../components/cases/BoardFace';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

interface Props {
  item: BoardItem;
  isChosen: boolean;
  isOnBoard: boolean;
  onPress: () => void;
}

export function SelectableCard({ item, isChosen, isOnBoard, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <BoardFace
        item={item}
        pill={isOnBoard && <Pill tone="success" label={t('board.onBoard')} />}
      />
      <Icon
        name={isChosen ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={isChosen ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderWidth: sizes.outline,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.page },
});
