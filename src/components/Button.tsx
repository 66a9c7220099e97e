import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLabelInRow } from '../contexts/RowContext';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColors = {
  filled: 'onPrimary',
  outlined: 'primary',
  quiet: 'primary',
  destructive: 'onPrimary',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  disabled,
  style,
}: Props) {
  const spokenLabel = useLabelInRow(label);
  const color = labelColors[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={sizes.iconMedium} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.regular,
    paddingVertical: spacing.tiny,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.primary },
  outlined: {
    borderWidth: sizes.border,
    borderColor: colors.primary,
    backgroundColor: colors.page,
  },
  quiet: { paddingHorizontal: spacing.small },
  destructive: { backgroundColor: colors.error },
  label: { flexShrink: 1 },
});
