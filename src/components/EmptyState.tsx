import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} isLarge />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.medium, padding: spacing.wide },
  message: { alignSelf: 'stretch' },
});
