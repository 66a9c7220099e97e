import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { TopControlsRow } from '../../map/TopControlsRow';
import { useAppNavigation } from '../../navigation/routes';
import type { Drawing } from './useDrawing';

export function DrawingControls({ drawing, onType }: { drawing: Drawing; onType: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <TopControlsRow>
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
    </TopControlsRow>
  );
}

const styles = StyleSheet.create({
  back: { marginRight: 'auto' },
});
