import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Pickers } from '../device/Pickers';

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

export const pickers: Pickers = {
  async pickPhotos(limit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      return 'refused';
    }
    if (errorCode) {
      throw new Error(errorMessage ?? errorCode);
    }
    const photos = assets.flatMap(({ uri, fileName = '' }) => (uri ? { uri, name: fileName } : []));
    // Before Android 13, the system's picker ignores the limit.
    return photos.slice(0, limit);
  },

  async pickFile() {
    try {
      const [{ uri, name }] = await pick({ type: types.allFiles });
      return [{ uri: await copyToCache(uri), name: name ?? '' }];
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
