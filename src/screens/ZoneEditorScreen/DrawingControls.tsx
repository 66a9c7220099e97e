import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { useTopControlsHeight } from '../../map/useTopControlsHeight';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/spacing';
import type { Drawing } from './useDrawing';

export function DrawingControls({ drawing, onType }: { drawing: Drawing; onType: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const height = useTopControlsHeight();

  return (
    <View style={[styles.row, { height }]}>
      <RoundButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={styles.back}
      />
      <RoundButton
        icon="undo"
        label={t('common.undo')}
        disabled={!drawing.canUndo}
        onPress={drawing.undo}
      />
      <RoundButton
        icon="backspace-outline"
        label={t('zones.editor.removeLast')}
        disabled={drawing.vertices.length === 0}
        onPress={drawing.removeLast}
      />
      <RoundButton icon="keyboard-outline" label={t('zones.editor.type')} onPress={onType} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: spacing.regular,
    right: spacing.regular,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  back: { marginRight: 'auto' },
});
