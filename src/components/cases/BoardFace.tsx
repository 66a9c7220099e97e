import type { BoardItem } from '@lagan/domain/cases/items';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItemTitle } from '../../hooks/useItemTitle';
import { spacing } from '../../styles/spacing';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';
import { itemIcons } from './itemIcons';

/** How an item looks on a card, on the board and on its way there. */
export function BoardFace({ item, pill }: { item: BoardItem; pill?: ReactNode }) {
  const { t } = useTranslation();
  const title = useItemTitle(item);
  return (
    <View style={styles.face}>
      <IconBadge name={itemIcons[item.type]} />
      <View style={styles.texts}>
        <View style={styles.overline}>
          <Text variant="labelSmall" color="textSecondary">
            {t(`board.kinds.${item.type}`)}
          </Text>
          {pill}
        </View>
        <Text variant="headingSmall" numberOfLines={2}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
