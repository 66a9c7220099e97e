import { createLocator } from '../../src/native/locator';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(succeed => succeed({ coords: { latitude: 36.5, longitude: -6.3 } })),
  setRNConfiguration: jest.fn(),
}));

const library = jest.requireMock<Record<string, jest.Mock>>('@react-native-community/geolocation');

test("gives the phone's position", async () => {
  expect(await createLocator().currentPosition()).toEqual({ lat: 36.5, lon: -6.3 });
});

test('stops the library from prompting by itself', () => {
  createLocator();

  expect(library.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test.each([
  ['that a coarse grant allows', { enableHighAccuracy: false }],
  ['within seconds', { timeout: 15_000 }],
  ['that is at most a minute old', { maximumAge: 60_000 }],
])('asks for a fix %s', async (_wish, expectedOptions) => {
  await createLocator().currentPosition();

  const [, , options] = library.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject(expectedOptions);
});

test.each([
  { code: 1, message: 'Location permission was not granted.' },
  { code: 2, message: 'No location provider available.' },
  { code: 3, message: 'Location request timed out' },
])('rejects with a real Error for "$message"', async failure => {
  library.getCurrentPosition.mockImplementationOnce((_succeed, reject) => reject(failure));

  await expect(createLocator().currentPosition()).rejects.toStrictEqual(new Error(failure.message));
});
