import { createContext, useContext } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { ImageViewerProps } from '../device/viewers';

// The library takes component types. New ones at each render would remount under a finger.
const ViewerContext = createContext<ImageViewerProps | null>(null);

function Header({ imageIndex }: { imageIndex: number }) {
  return useContext(ViewerContext)?.renderHeader(imageIndex);
}

function Footer({ imageIndex }: { imageIndex: number }) {
  return useContext(ViewerContext)?.renderFooter(imageIndex);
}

export function ImageViewer(props: ImageViewerProps) {
  return (
    <ViewerContext value={props}>
      <ImageViewing
        visible
        images={props.uris.map(uri => ({ uri }))}
        imageIndex={props.initialIndex}
        keyExtractor={(_image, index) => String(index)}
        HeaderComponent={Header}
        FooterComponent={Footer}
        onRequestClose={props.onClose}
      />
    </ViewerContext>
  );
}
