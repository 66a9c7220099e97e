import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SheetAction } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

interface Props {
  actions: SheetAction[];
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
}

/** Buttons that a swipe to the left uncovers. */
export function SwipeActions({
  actions,
  isSwiped,
  onSwipedChange,
  children,
}: PropsWithChildren<Props>) {
  function run(action: SheetAction, swipeable: SwipeableMethods) {
    swipeable.close();
    action.onPress();
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden={!isSwiped} style={styles.row}>
          {actions.map(action => (
            <Touchable
              key={action.label}
              aria-label={action.label}
              onPress={() => run(action, swipeable)}
              style={[styles.action, action.isDestructive && styles.destructive]}
            >
              <Icon name={action.icon} color="onPrimary" />
              <Text variant="labelSmall" color="onPrimary">
                {action.label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small, paddingLeft: spacing.small },
  action: {
    minWidth: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.small,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  destructive: { backgroundColor: colors.error },
});
