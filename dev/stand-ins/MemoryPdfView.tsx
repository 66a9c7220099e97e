import { View } from 'react-native';
import type { PdfViewProps } from '../../src/device/viewers';

/**
 * A PDF view for Jest, which waits to be told how opening goes. Use
 * `fireEvent(view, 'page', { number, total })` or `'error'`. Its value is its file's address.
 */
export function MemoryPdfView({ uri }: PdfViewProps) {
  return <View accessible aria-label="PDF pages" aria-valuetext={uri} />;
}
