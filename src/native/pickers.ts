import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../device/Pickers';

/** Android lends a `content://` address only briefly, and the file's own name may not be safe. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
}

async function pickOneOf(type: string | string[]): Promise<PickedFile[]> {
  try {
    const [{ uri, name }] = await pick({ type });
    return [{ uri: await copyToCache(uri), name: name ?? '' }];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

/** The image picker resolves even when it fails. */
function photosIn(response: ImagePickerResponse): PickedFile[] | 'refused' {
  const { assets = [], errorCode, errorMessage } = response;
  if (errorCode === 'permission') {
    return 'refused';
  }
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets.flatMap(({ uri, fileName = '' }) => (uri ? { uri, name: fileName } : []));
}

export const pickers: Pickers = {
  async takePhoto() {
    const response = await launchCamera({ mediaType: 'photo' });
    return response.errorCode === 'camera_unavailable' ? 'noCamera' : photosIn(response);
  },

  async pickPhotos(limit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    const photos = photosIn(response);
    // Before Android 13, the system's picker ignores the limit.
    return photos === 'refused' ? photos : photos.slice(0, limit);
  },

  pickDocument: () => pickOneOf([types.pdf, types.images]),
  pickFile: () => pickOneOf(types.allFiles),
};
