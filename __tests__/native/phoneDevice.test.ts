import { GoogleMap } from '../../src/native/map/GoogleMap';
import { createPhoneDevice } from '../../src/native/phoneDevice';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-legal', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

const apiUrl = 'https://api.lagan.test';

test("a build with a Maps key has Google's map", () => {
  expect(createPhoneDevice({ apiUrl, hasMapsKey: true }).MapView).toBe(GoogleMap);
});

test('a build with no Maps key has no map to mount', () => {
  expect(createPhoneDevice({ apiUrl, hasMapsKey: false }).MapView).toBeNull();
});
