import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';

/** Buttons that share a line, and wrap when their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, minWidth: '40%' },
});
