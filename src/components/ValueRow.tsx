import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';
import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.regular },
  value: { flex: 1 },
});
