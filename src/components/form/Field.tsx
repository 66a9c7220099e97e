import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateRule } from '../../i18n/describeFailure';
import { spacing } from '../../styles/spacing';
import { AlertText } from '../AlertText';
import { Text } from '../Text';

interface Props {
  label: string;
  hint?: string;
  problem?: string;
}

/** A control with its label above, and its problem or else its hint below. */
export function Field({ label, hint, problem, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {problem !== undefined && (
        <AlertText variant="labelSmall" color="error">
          {translateRule(t, problem)}
        </AlertText>
      )}
      {problem === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
});
