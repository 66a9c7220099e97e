import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
