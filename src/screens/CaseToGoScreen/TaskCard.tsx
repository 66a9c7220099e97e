import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/spacing';

interface Props {
  icon: IconName;
  title: string;
  explanation: string;
}

export function TaskCard({ icon, title, explanation, children }: PropsWithChildren<Props>) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge name={icon} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {explanation}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: spacing.regular },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
