import { StyleSheet } from 'react-native';
import { radius, spacing } from '../styles/spacing';
import { effects } from '../styles/theme';
import { Button } from './Button';
import type { IconName } from './Icon';

/** A screen's main action, over the bottom right corner of its list. */
export function FloatingButton(props: { icon: IconName; label: string; onPress: () => void }) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.regular,
    bottom: spacing.regular,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.regular,
    borderRadius: radius.round,
    ...effects.floating,
  },
});
