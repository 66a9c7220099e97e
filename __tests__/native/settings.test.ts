import { Platform } from 'react-native';
import { readSettings } from '../../src/config/settings';

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
});

test('a debug build with no address uses the computer that runs it', () => {
  expect(readSettings({}).apiUrl).toBe(
    Platform.select({ android: 'http://10.0.2.2:3000', ios: 'http://localhost:3000' }),
  );
});

test('a release build with no address says what to set', () => {
  Object.assign(globalThis, { __DEV__: false });

  expect(() => readSettings({})).toThrow('API_URL');
});

test('drops a trailing slash from the address', () => {
  expect(readSettings({ apiUrl: 'https://api.lagan.test/' }).apiUrl).toBe('https://api.lagan.test');
});

test.each([
  [undefined, false],
  ['', false],
  ['key', true],
])('with the Maps key %p, hasMapsKey is %p', (mapsKey, hasMapsKey) => {
  expect(readSettings({ mapsKey }).hasMapsKey).toBe(hasMapsKey);
});
