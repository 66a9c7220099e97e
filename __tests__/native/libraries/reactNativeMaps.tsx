import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

// Stands in for react-native-maps. Tests fire the native map's events on these views.

export const PROVIDER_GOOGLE = 'google';
export const Marker = View;
export const Polygon = View;
export const Polyline = View;

export const nativeMap = {
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
};

export default function MapView({ ref, ...props }: ViewProps & { ref: Ref<typeof nativeMap> }) {
  useImperativeHandle(ref, () => nativeMap);
  return <View {...props} />;
}
