import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import type { MapHandle } from '../../device/MapView';
import type { ScreenProps } from '../../navigation/routes';
import { colors } from '../../styles/colors';
import { CoordinatesSheet } from './CoordinatesSheet';
import { DetailsSheet } from './DetailsSheet';
import { DrawingControls } from './DrawingControls';
import { DrawingMap } from './DrawingMap';
import { ShapeCard } from './ShapeCard';
import { cameraOnShape } from './startingCamera';
import { useDrawing } from './useDrawing';
import { useStartingCamera } from './useStartingCamera';
import { useZoneForm } from './useZoneForm';

export function ZoneEditorScreen({ route }: ScreenProps<'ZoneEditor'>) {
  const { t } = useTranslation();
  const { form, original, saving } = useZoneForm(route.params);
  const drawing = useDrawing(form);
  const camera = useStartingCamera(form, route.params.caseId);
  const mapRef = useRef<MapHandle>(null);
  const [sheet, setSheet] = useState<'coordinates' | 'details' | null>(null);

  function startTyping() {
    drawing.beginStep();
    setSheet('coordinates');
  }

  function finishTyping() {
    drawing.forgetStepIfUnchanged();
    setSheet(null);
    if (drawing.vertices.length > 0) {
      mapRef.current?.flyTo(cameraOnShape(drawing.vertices));
    }
  }

  return (
    <View style={styles.sea}>
      <ScreenStatusBar ground="light" />
      <View style={styles.sea}>
        {camera && <DrawingMap mapRef={mapRef} initialCamera={camera} drawing={drawing} />}
      </View>
      <DrawingControls drawing={drawing} onType={startTyping} />
      <ShapeCard
        title={t(original ? 'zones.editor.editZone' : 'zones.editor.newZone')}
        drawing={drawing}
        onNext={() => setSheet('details')}
      />
      {sheet === 'coordinates' && (
        <CoordinatesSheet form={form} problem={drawing.problem} onClose={finishTyping} />
      )}
      {sheet === 'details' && (
        <DetailsSheet form={form} saving={saving} onClose={() => setSheet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, backgroundColor: colors.water },
});
