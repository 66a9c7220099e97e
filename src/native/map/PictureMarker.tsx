import { useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../device/MapView';
import { toLatLng, toPosition } from './coordinates';

const centerAnchor = { x: 0.5, y: 0.5 };

export function PictureMarker({ marker }: { marker: MapMarker }) {
  // The map keeps redrawing a tracked marker, so tracking ends once the picture has its size.
  const [isLaidOut, setIsLaidOut] = useState(false);

  return (
    <Marker
      accessibilityLabel={marker.label}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      anchor={centerAnchor}
      coordinate={toLatLng(marker.position)}
      draggable={marker.onDragEnd !== undefined}
      tracksViewChanges={!isLaidOut}
      zIndex={marker.zIndex}
      onPress={() => marker.onPress?.()}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(toPosition(nativeEvent.coordinate))}
    >
      <View
        collapsable={false}
        style={{ width: marker.size, height: marker.size }}
        onLayout={() => setIsLaidOut(true)}
      >
        {marker.picture}
      </View>
    </Marker>
  );
}
