import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

interface Props {
  index: number;
  total: number;
  onPrevious: () => void;
}

export function StepDots({ index, total, onPrevious }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          label={t('guide.previous')}
          onPress={onPrevious}
          style={styles.previous}
        />
      )}
      <View
        accessible
        aria-label={t('guide.place', { number: index + 1, total })}
        style={styles.dots}
      >
        {Array.from({ length: total }, (_, place) => (
          <View key={place} style={[styles.dot, place === index && styles.current]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  previous: { position: 'absolute', left: -spacing.regular },
  dots: { flexDirection: 'row', gap: spacing.small },
  dot: {
    width: spacing.small,
    height: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  current: { width: spacing.large, backgroundColor: colors.primary },
});
