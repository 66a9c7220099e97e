import { ReactNativeLegal } from 'react-native-legal';
import { version } from '../../package.json';
import { about } from '../../src/native/about';

jest.mock('react-native-legal', () => ({
  ReactNativeLegal: { launchLicenseListScreen: jest.fn() },
}));

test("the version is package.json's", () => {
  expect(about.version).toBe(version);
});

test('opens the native list of licences under the given title', () => {
  about.showLicences('Open-source licences');

  expect(ReactNativeLegal.launchLicenseListScreen).toHaveBeenCalledWith('Open-source licences');
});
