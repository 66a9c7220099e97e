import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import { ValueRow } from './ValueRow';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <ValueRow label={label} value={`${percent}%`} />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', gap: spacing.tiny },
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: spacing.small, backgroundColor: colors.primary },
});
