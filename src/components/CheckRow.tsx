import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../styles/spacing';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const marks = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface Props {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  role?: keyof typeof marks;
}

export function CheckRow({ label, isChecked, onPress, role = 'checkbox' }: Props) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? marks[role].on : marks[role].off}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  label: { flex: 1 },
});
