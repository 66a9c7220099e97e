import { keepLocalCopy, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../../src/native/pickers';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {};
  const library = jest.requireActual('@react-native-documents/picker');
  return { ...library, pick: jest.fn(), keepLocalCopy: jest.fn() };
});

describe('takePhoto', () => {
  const camera = jest.mocked(launchCamera);
  const uri = 'file:///cache/1.jpg';

  beforeEach(() => camera.mockResolvedValue({ assets: [{ uri, fileName: '1.jpg' }] }));

  test('gives the photo', async () => {
    expect(await pickers.takePhoto()).toEqual([{ uri, name: '1.jpg' }]);
  });

  test('asks for a photo, with no option that needs a storage permission', async () => {
    await pickers.takePhoto();

    expect(camera).toHaveBeenLastCalledWith({ mediaType: 'photo' });
  });

  test.each([
    [{ didCancel: true }, []],
    [{ errorCode: 'permission' }, 'refused'],
    [{ errorCode: 'camera_unavailable' }, 'noCamera'],
  ] as const)('the answer %j gives %j', async (response, result) => {
    camera.mockResolvedValue(response);

    expect(await pickers.takePhoto()).toEqual(result);
  });

  test('rejects when the camera resolves with an error', async () => {
    camera.mockResolvedValue({ errorCode: 'others', errorMessage: 'No camera app' });

    await expect(pickers.takePhoto()).rejects.toThrow('No camera app');
  });
});

describe('pickPhotos', () => {
  const library = jest.mocked(launchImageLibrary);
  const bow = { uri: 'file:///cache/1.jpg', fileName: 'bow.jpg' };
  const stern = { uri: 'file:///cache/2.jpg', fileName: 'stern.jpg' };

  beforeEach(() => library.mockResolvedValue({ assets: [bow, stern] }));

  test('gives the chosen photos in order', async () => {
    expect(await pickers.pickPhotos(5)).toEqual([
      { uri: bow.uri, name: 'bow.jpg' },
      { uri: stern.uri, name: 'stern.jpg' },
    ]);
  });

  test('asks for compatible photos, with no option that needs a permission or re-encodes', async () => {
    await pickers.pickPhotos(5);

    expect(library).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      selectionLimit: 5,
      assetRepresentationMode: 'compatible',
    });
  });

  test("holds the limit when the system's picker does not", async () => {
    expect(await pickers.pickPhotos(1)).toHaveLength(1);
  });

  test('cancelling gives no photos', async () => {
    library.mockResolvedValue({ didCancel: true });

    expect(await pickers.pickPhotos(5)).toEqual([]);
  });

  test('says when access is refused', async () => {
    library.mockResolvedValue({ errorCode: 'permission' });

    expect(await pickers.pickPhotos(5)).toBe('refused');
  });

  test('rejects when the library resolves with an error', async () => {
    library.mockResolvedValue({ errorCode: 'others', errorMessage: 'No gallery' });

    await expect(pickers.pickPhotos(5)).rejects.toThrow('No gallery');
  });
});

describe('the document picker', () => {
  const pick: jest.Mock = jest.requireMock('@react-native-documents/picker').pick;
  const copy = jest.mocked(keepLocalCopy);
  const sourceUri = 'content://documents/1';

  beforeEach(() => {
    pick.mockResolvedValue([{ uri: sourceUri, name: 'Señora.glb' }]);
    copy.mockResolvedValue([{ status: 'success', sourceUri, localUri: 'file:///cache/picked' }]);
  });

  test("gives a local copy, with the file's own name", async () => {
    expect(await pickers.pickFile()).toEqual([{ uri: 'file:///cache/picked', name: 'Señora.glb' }]);
  });

  test('filters documents to PDFs and images, as the platform names them', async () => {
    await pickers.pickDocument();

    expect(pick).toHaveBeenLastCalledWith({
      type: Platform.select({
        android: ['application/pdf', 'image/*'],
        ios: ['com.adobe.pdf', 'public.image'],
      }),
    });
  });

  test('offers every type when any file will do', async () => {
    await pickers.pickFile();

    expect(pick).toHaveBeenLastCalledWith({ type: types.allFiles });
  });

  test('stores the copy under an ASCII name', async () => {
    await pickers.pickFile();

    expect(copy.mock.lastCall?.[0].files).toEqual([{ uri: sourceUri, fileName: 'picked' }]);
  });

  test('cancelling gives no files', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickFile()).toEqual([]);
  });

  test('rejects when the picker fails', async () => {
    pick.mockRejectedValue(new Error('No file manager'));

    await expect(pickers.pickFile()).rejects.toThrow('No file manager');
  });

  test('rejects when the copy resolves with an error', async () => {
    copy.mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No space left' }]);

    await expect(pickers.pickFile()).rejects.toThrow('No space left');
  });
});
