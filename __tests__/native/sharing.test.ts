import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { absolutePathOf } from '../../src/native/filePaths';
import { sharing } from '../../src/native/sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: 'files-path' }));

// The library's own JavaScript runs, over a mock of its native module.
jest.mock('react-native-share', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const openSheet: jest.Mock = jest.requireActual('react-native').NativeModules.RNShare.open;
const file = { uri: 'file:///exports/cadiz.zip', mime: 'application/zip', title: 'Cádiz' };

test('the sheet is given the file in the form that its platform reads', async () => {
  openSheet.mockResolvedValue({ success: true, message: 'mail' });

  await sharing.share(file);

  const address = Platform.OS === 'ios' ? { urls: [file.uri] } : { url: file.uri };
  expect(openSheet).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...address, type: 'application/zip', subject: 'Cádiz' }),
  );
});

test('dismissing the sheet is no failure', async () => {
  openSheet.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(sharing.share(file)).resolves.toBeUndefined();
});

test('a sheet that cannot open is a failure', async () => {
  openSheet.mockRejectedValue(new Error('not_available'));

  await expect(sharing.share(file)).rejects.toThrow('not_available');
});

test("Android's file provider covers only the accounts' folders, where exports land", () => {
  const paths = readFileSync('android/app/src/main/res/xml/share_download_paths.xml', 'utf8');

  const covered = [...paths.matchAll(/<([\w-]+) .*path="(.*)"/g)];

  expect(covered.map(([, root, path]) => `${root}/${path}`)).toEqual([absolutePathOf('accounts/')]);
});
