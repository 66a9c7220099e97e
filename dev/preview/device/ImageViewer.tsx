import { useCallback, useState, type CSSProperties, type UIEvent } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { ImageViewerProps } from '../../../src/device/viewers';

/** Swipes by scrolling. Zoom is left to the browser's own pinch. */
export function ImageViewer(props: ImageViewerProps) {
  const { uris, initialIndex } = props;
  const [index, setIndex] = useState(initialIndex);

  const showInitialImage = useCallback(
    (strip: HTMLDivElement | null) => {
      strip?.scrollTo({ left: initialIndex * strip.clientWidth });
    },
    [initialIndex],
  );

  function followScroll({ currentTarget: strip }: UIEvent<HTMLDivElement>) {
    setIndex(Math.round(strip.scrollLeft / strip.clientWidth));
  }

  return (
    <Modal aria-label="Image viewer" onRequestClose={props.onClose}>
      <div
        ref={showInitialImage}
        role="group"
        aria-label="Images"
        tabIndex={0}
        style={stripStyle}
        onScroll={followScroll}
      >
        {uris.map((uri, position) => (
          <img key={position} src={uri} alt={`Image ${position + 1}`} style={imageStyle} />
        ))}
      </div>
      <View style={styles.header}>{props.renderHeader(index)}</View>
      <View style={styles.footer}>{props.renderFooter(index)}</View>
    </Modal>
  );
}

const stripStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  background: 'black',
};

const imageStyle: CSSProperties = {
  flex: 'none',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  scrollSnapAlign: 'center',
  scrollSnapStop: 'always',
};

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%' },
  footer: { position: 'absolute', bottom: 0, width: '100%' },
});
