import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** Tiles are grey on the page, and white on a grey card. */
export function StatTiles({ stats, isOnCard = false }: { stats: Stat[]; isOnCard?: boolean }) {
  const minWidth = stats.length % 2 === 0 ? '45%' : '28%';
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={[styles.tile, isOnCard && styles.onCard, { minWidth }]}>
          <Text variant="titleSmall" color="primary">
            {value}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.medium,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.page },
});
