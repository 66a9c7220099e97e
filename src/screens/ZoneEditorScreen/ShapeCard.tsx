import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertText } from '../../components/AlertText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { translateRule } from '../../i18n/describeFailure';
import { formatArea } from '../../i18n/formatArea';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { effects } from '../../styles/theme';
import { typography } from '../../styles/typography';
import type { Drawing } from './useDrawing';

interface Props {
  title: string;
  drawing: Drawing;
  onNext: () => void;
}

function hintFor({ isFull, areaKm2 }: Drawing) {
  if (isFull) {
    return 'full';
  }
  return areaKm2 === null ? 'start' : 'adjust';
}

export function ShapeCard({ title, drawing, onNext }: Props) {
  const { vertices, areaKm2, problem } = drawing;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hint = useDevice().MapView ? hintFor(drawing) : 'noMap';

  return (
    <View style={[styles.card, { paddingBottom: insets.bottom + spacing.regular }]}>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {areaKm2 === null ? title : t('zones.area', { area: formatArea(areaKm2) })}
        </Text>
        <Pill label={t('zones.editor.points', { count: vertices.length })} />
      </View>
      <View style={styles.advice}>
        {problem === null ? (
          <Text variant="bodySmall" color="textSecondary">
            {t(`zones.editor.hints.${hint}`)}
          </Text>
        ) : (
          <AlertText variant="label" color="error">
            {translateRule(t, problem)}
          </AlertText>
        )}
      </View>
      <Button label={t('zones.editor.next')} disabled={areaKm2 === null} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    marginTop: -radius.sheet,
    padding: spacing.regular,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    ...effects.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
  // A card that changed height would shift the map between two taps.
  advice: { minHeight: 2 * typography.bodySmall.lineHeight },
});
