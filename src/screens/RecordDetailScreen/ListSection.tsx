import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/spacing';

interface Props {
  title: string;
  icon: IconName;
  entries: { text: string; detail?: string }[];
}

export function ListSection({ title, icon, entries, children }: PropsWithChildren<Props>) {
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {children}
        {entries.map(({ text, detail }, index) => (
          <View key={index} style={styles.entry}>
            <Icon name={icon} color="primary" />
            <View style={styles.texts}>
              <Text selectable>{text}</Text>
              {Boolean(detail) && (
                <Text variant="bodySmall" color="textSecondary">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  entry: { flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1 },
});
