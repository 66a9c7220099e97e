import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { permissions } from '../../src/native/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test('asks for the least location access that the platform offers', async () => {
  await permissions.request('location');

  expect(request).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'android.permission.ACCESS_COARSE_LOCATION',
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
    }),
  );
});

test('only iOS prompts for the camera', async () => {
  jest.mocked(request).mockClear();

  await permissions.request('camera');

  expect(jest.mocked(request).mock.calls).toEqual(
    Platform.select({ android: [], ios: [['ios.permission.CAMERA']] }),
  );
});

test('before any prompt, only Android may use the camera', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  expect(await permissions.check('camera')).toBe(
    Platform.select({ android: 'granted', ios: 'askable' }),
  );
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'askable'],
  ['blocked', 'refused'],
  ['unavailable', 'refused'],
] as const)('a check that answers %s means %s', async (status, state) => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await permissions.check('location')).toBe(state);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'refused'],
  ['blocked', 'refused'],
  ['unavailable', 'refused'],
] as const)('a prompt that answers %s means %s', async (status, answer) => {
  jest.mocked(request).mockResolvedValueOnce(status);

  expect(await permissions.request('location')).toBe(answer);
});

test("opens the app's own page in Settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
