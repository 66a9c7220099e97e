import { act, render, screen } from '@testing-library/react-native';
import { PdfView } from '../../src/native/PdfView';

// The library's own JavaScript runs. Only the native file module under it is replaced.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

function showPdf() {
  const listeners = { onPage: jest.fn(), onError: jest.fn() };
  render(<PdfView uri="file:///documents/log.pdf" {...listeners} />);
  const { props } = screen.root.find(node => String(node.type) === 'RNPDFPdfView');
  const sendFromNative = (message: string) =>
    act(() => props.onChange({ nativeEvent: { message } }));
  return { ...listeners, nativeProps: props, sendFromNative };
}

test('opens the file where it lies', () => {
  expect(showPdf().nativeProps.path).toBe('/documents/log.pdf');
});

test("turns off the library's trust in every certificate", () => {
  expect(showPdf().nativeProps.trustAllCerts).toBe(false);
});

test.each([
  ['loadComplete|3|595|842', 1],
  ['pageChanged|2|3', 2],
])('the native message %s reports page %i', (message, number) => {
  const { sendFromNative, onPage } = showPdf();

  sendFromNative(message);

  expect(onPage).toHaveBeenCalledWith({ number, total: 3 });
});

test('reports a file that cannot be opened', () => {
  const { sendFromNative, onError } = showPdf();

  sendFromNative('error|Password required or incorrect password.');

  expect(onError).toHaveBeenCalled();
});
