import { roundedPosition } from '@lagan/domain/positions';
import { useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IndexNotice } from '../../components/zones/IndexNotice';
import { useAccount } from '../../contexts/AccountContext';
import type { Camera, MapHandle, Viewport } from '../../device/MapView';
import { FramedMap } from '../../map/FramedMap';
import { pointMarker } from '../../map/pointMarker';
import { routeLine } from '../../map/routeLine';
import { useTopControlsHeight } from '../../map/useTopControlsHeight';
import { useWreckMarkers } from '../../map/useWreckMarkers';
import { zonePolygon } from '../../map/zonePolygon';
import { cameraSplitting } from '../../services/pins/cameras';
import type { Cluster } from '../../services/pins/clusters';
import { noSelection } from '../../services/pins/selection';
import { radius } from '../../styles/spacing';
import { everyWreck } from './startingCamera';
import type { Drawing } from './useDrawing';

interface Props {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: Camera;
  drawing: Drawing;
}

export function DrawingMap({ mapRef, initialCamera, drawing }: Props) {
  const { vertices, ring, problem } = drawing;
  const { t } = useTranslation();
  const controlsHeight = useTopControlsHeight();
  const pages = useStore(useAccount().pins.store, index => index.pages);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  async function splitOrAdd(cluster: Cluster) {
    const closerView = await cameraSplitting(cluster);
    if (closerView) {
      mapRef.current?.flyTo(closerView);
    } else {
      drawing.add(cluster.pin.position);
    }
  }

  const wreckMarkers = useWreckMarkers({
    wrecks: useMemo(() => everyWreck(pages), [pages]),
    viewport,
    selected: noSelection.pins,
    // Google's map does not say where on a marker the finger was.
    onPinPress: pin => drawing.add(pin.position),
    onClusterPress: splitOrAdd,
  });
  const vertexMarkers = vertices.map((position, index) =>
    pointMarker({
      number: index + 1,
      label: t('zones.editor.point', { number: index + 1 }),
      position,
      onDragEnd: dropped => drawing.move(index, roundedPosition(dropped)),
    }),
  );
  const name = t('zones.editor.outline');
  const firstEdge = vertices.length === 2 ? vertices : [];

  return (
    <FramedMap
      ref={mapRef}
      label={t('zones.editor.map')}
      initialCamera={initialCamera}
      markers={[...wreckMarkers, ...vertexMarkers]}
      lines={[routeLine({ id: 'drawn', title: name, points: firstEdge })]}
      polygons={[zonePolygon({ id: 'drawn', name, ring, isRefused: problem !== null })]}
      padding={{ top: controlsHeight, bottom: radius.sheet }}
      onViewportChange={setViewport}
      onPress={position => drawing.add(roundedPosition(position))}
      style={StyleSheet.absoluteFill}
    >
      <IndexNotice />
    </FramedMap>
  );
}
