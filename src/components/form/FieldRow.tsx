import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/spacing';

/** Short fields side by side, equally wide. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  cell: { flex: 1 },
});
