import type { ReactElement, Ref } from 'react';

/** Fullscreen, with pinch-zoom and swipe, for as long as it is rendered. */
export interface ImageViewerProps {
  /** Files on the phone. Android would drop the session token from a remote image's request. */
  uris: string[];
  initialIndex: number;
  renderHeader: (index: number) => ReactElement;
  renderFooter: (index: number) => ReactElement;
  onClose: () => void;
}

export interface ModelHandle {
  zoomIn(): void;
  zoomOut(): void;
  /** Turns the model an eighth of the way round. */
  rotate(): void;
  reset(): void;
}

/** A failed view stays failed. To try again, mount a new one. */
export interface ModelViewProps {
  ref?: Ref<ModelHandle>;
  label: string;
  /** A GLB file on the phone. */
  uri: string;
  onProgress: (fraction: number) => void;
  onLoad: () => void;
  onError: () => void;
}

/** Fills its parent with pages that scroll and zoom. To try again, mount a new one. */
export interface PdfViewProps {
  /** A PDF file on the phone. */
  uri: string;
  /** Called once the document has opened, and again on each new page. Pages count from 1. */
  onPage: (page: { number: number; total: number }) => void;
  onError: () => void;
}
