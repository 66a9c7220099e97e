import type { ExpeditionRecord } from '@lagan/domain/archive/record';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatPartialDate } from '../../i18n/dates';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

export function Timeline({ events }: { events: ExpeditionRecord['chronology'] }) {
  const { t } = useTranslation();
  if (events.length === 0) {
    return null;
  }
  return (
    <Section title={t('records.chronology')}>
      {events.map(({ date, event }, index) => (
        <View key={index} style={styles.entry}>
          <View style={styles.rail}>
            <View style={styles.dot} />
            {index < events.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.texts}>
            <Text variant="label" color="primary">
              {formatPartialDate(date)}
            </Text>
            <Text selectable>{event}</Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.medium },
  rail: { alignItems: 'center', paddingTop: spacing.tiny },
  dot: {
    width: spacing.medium,
    height: spacing.medium,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  // It reaches across the gap between entries to the next dot.
  line: {
    flex: 1,
    width: sizes.outline,
    marginBottom: -spacing.regular,
    backgroundColor: colors.water,
  },
  texts: { flex: 1 },
});
