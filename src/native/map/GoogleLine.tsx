import { useMemo } from 'react';
import { Polyline, type MapPolylineProps } from 'react-native-maps';
import type { MapLine } from '../../device/MapView';
import { sizes } from '../../styles/spacing';
import { toLatLng } from './coordinates';

export function GoogleLine({ line }: { line: MapLine }) {
  const { points, label, color, width, zIndex, onPress } = line;
  const coordinates = useMemo(() => points.map(toLatLng), [points]);

  const handlePress: MapPolylineProps['onPress'] = event => {
    // On Android it would bubble up to the map looking like a press on open water.
    event.stopPropagation();
    onPress?.();
  };

  // The line is too thin for a thumb, so a clear band over it takes the presses.
  return (
    <>
      <Polyline
        accessibilityLabel={label}
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        zIndex={zIndex}
      />
      {onPress && (
        <Polyline
          testID="touch band"
          tappable
          coordinates={coordinates}
          strokeColor="transparent"
          strokeWidth={sizes.touchTarget}
          zIndex={zIndex}
          onPress={handlePress}
        />
      )}
    </>
  );
}
