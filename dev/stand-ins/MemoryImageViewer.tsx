import { useState, type PropsWithChildren } from 'react';
import { Image, View } from 'react-native';
import type { ImageViewerProps } from '../../src/device/viewers';

/** `fireEvent(viewer, 'swipe', index)` finds `onSwipe` among this component's props. */
function Swipeable({ children }: PropsWithChildren<{ onSwipe: (index: number) => void }>) {
  return (
    <View aria-modal aria-label="Image viewer">
      {children}
    </View>
  );
}

export function MemoryImageViewer(props: ImageViewerProps) {
  const [index, setIndex] = useState(props.initialIndex);
  return (
    <Swipeable onSwipe={setIndex}>
      {props.renderHeader(index)}
      <Image accessible role="img" source={{ uri: props.uris[index] }} />
      {props.renderFooter(index)}
    </Swipeable>
  );
}
