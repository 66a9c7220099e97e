import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';
import { useTopControlsHeight } from './useTopControlsHeight';

export function TopControlsRow({ children }: PropsWithChildren) {
  const height = useTopControlsHeight();
  return <View style={[styles.row, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: spacing.regular,
    right: spacing.regular,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.medium,
    pointerEvents: 'box-none',
  },
});
