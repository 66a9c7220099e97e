import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details, type MapPressEvent } from 'react-native-maps';
import { hasInside, isDrawable, type MapViewProps, type Viewport } from '../../device/MapView';
import { toBounds, toCamera, toGoogleCamera, toPosition } from './coordinates';
import { GoogleLine } from './GoogleLine';
import { GooglePolygon } from './GooglePolygon';
import { mapStyle } from './mapStyle';
import { PictureMarker } from './PictureMarker';
import { useFlights } from './useFlights';

// The map is told of these presses too.
const overlayPresses = ['marker-press', 'polyline-press'];

/** Asks the map, because the region in its events is wrong across the 180th meridian. */
async function readViewport(map: MapView): Promise<Viewport | null> {
  try {
    const [camera, box] = await Promise.all([map.getCamera(), map.getMapBoundaries()]);
    return { ...toCamera(camera), bounds: toBounds(box) };
  } catch {
    // Both calls reject when the native view has left the screen.
    return null;
  }
}

export function GoogleMap({
  ref,
  label,
  initialCamera,
  markers,
  lines = [],
  polygons = [],
  isStill = false,
  padding,
  onViewportChange,
  onPress,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const { isReady, flyTo, startWaitingFlight, resumeStoppedFlight } = useFlights(map);
  useImperativeHandle(ref, () => ({ flyTo }));

  async function reportViewport(): Promise<Viewport | null> {
    const viewport = isReady.current && map.current ? await readViewport(map.current) : null;
    if (viewport) {
      onViewportChange?.(viewport);
    }
    return viewport;
  }

  async function handleReady() {
    startWaitingFlight();
    await reportViewport();
  }

  async function handleMoveEnd({ isGesture = false }: Details) {
    const viewport = await reportViewport();
    if (viewport) {
      resumeStoppedFlight(viewport, isGesture);
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (!overlayPresses.includes(nativeEvent.action ?? 'press')) {
      onPress?.(toPosition(nativeEvent.coordinate));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isStill ? 'none' : 'auto'}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={mapStyle}
        userInterfaceStyle="light"
        initialCamera={toGoogleCamera(initialCamera)}
        mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...padding }}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        onMapReady={handleReady}
        onRegionChangeComplete={(_region, details) => handleMoveEnd(details)}
        onPress={handlePress}
        onPoiClick={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
      >
        {polygons.filter(hasInside).map(polygon => (
          <GooglePolygon key={polygon.key} polygon={polygon} />
        ))}
        {lines.filter(isDrawable).map(line => (
          <GoogleLine key={line.key} line={line} />
        ))}
        {markers.map(marker => (
          <PictureMarker key={marker.key} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
