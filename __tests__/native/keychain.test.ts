import { keychain } from '../../src/native/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const library = jest.requireMock<Record<string, jest.Mock>>('react-native-keychain');

beforeEach(() => {
  const entries = new Map<string, { password: string }>();
  library.getGenericPassword.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  library.resetGenericPassword.mockImplementation(async ({ service }) => entries.delete(service));
  library.setGenericPassword.mockImplementation(async (_username, password, { service }) => {
    entries.set(service, { password });
    return { service };
  });
});

test('an empty keychain has no token', async () => {
  expect(await keychain.readToken()).toBeNull();
});

test('reads back the token that was written', async () => {
  await keychain.writeToken('secret');

  expect(await keychain.readToken()).toBe('secret');
});

test('a cleared token is gone', async () => {
  await keychain.writeToken('secret');

  await keychain.clearToken();

  expect(await keychain.readToken()).toBeNull();
});

test('binds the token to this phone', async () => {
  await keychain.writeToken('secret');

  expect(library.setGenericPassword).toHaveBeenLastCalledWith(
    expect.any(String),
    'secret',
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
  );
});

test('a failed read is not mistaken for an empty keychain', async () => {
  library.getGenericPassword.mockRejectedValueOnce(new Error('Could not decrypt'));

  await expect(keychain.readToken()).rejects.toThrow('Could not decrypt');
});

test('rejects a write that the library answers with false', async () => {
  library.setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.writeToken('secret')).rejects.toThrow('did not store');
});
