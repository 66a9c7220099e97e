import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { ModelHandle, ModelViewProps } from '../../src/device/viewers';

/**
 * A 3D view for Jest, which waits to be told how loading goes. On the element with its label, use
 * `fireEvent(view, 'progress', 0.5)`, `'load'` or `'error'`. Its value is its last camera move.
 */
export function MemoryModelView({ ref, label }: ModelViewProps) {
  const [lastMove, setLastMove] = useState<keyof ModelHandle>();

  useImperativeHandle(ref, () => ({
    zoomIn: () => setLastMove('zoomIn'),
    zoomOut: () => setLastMove('zoomOut'),
    rotate: () => setLastMove('rotate'),
    reset: () => setLastMove('reset'),
  }));

  return <View accessible role="img" aria-label={label} aria-valuetext={lastMove} />;
}
