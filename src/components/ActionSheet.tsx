import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../styles/spacing';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: Props) {
  function run(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {actions.map(action => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            onPress={() => run(action)}
            style={styles.row}
          >
            <Icon name={action.icon} color={action.isDestructive ? 'error' : 'primary'} />
            <Text color={action.isDestructive ? 'error' : 'text'} style={styles.label}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.regular,
  },
  label: { flex: 1 },
});
