import type { ViewStyle } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

export const fieldBox: ViewStyle = {
  minHeight: sizes.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.small,
  paddingLeft: spacing.medium,
  borderWidth: sizes.border,
  borderColor: colors.fieldBorder,
  borderRadius: radius.control,
  backgroundColor: colors.page,
};
