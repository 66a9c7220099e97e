import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../dev/fake-api/accounts';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/Api';
import { openTab, signIn, tap } from '../support/actions';
import { openAs, openAsGuest, restart } from '../support/app';

const NINETY_ONE_DAYS_MS = 91 * 24 * 60 * 60 * 1000;

async function openWithAccount() {
  const { api, phone } = await openAsGuest();
  return { api, phone, account: await createAccount(api, { role: 'researcher' }) };
}

afterEach(() => jest.useRealTimers());

test('signing in opens Explore', async () => {
  const { account } = await openWithAccount();

  await signIn(account);

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeSelected();
});

test('the session token is kept in the keychain and nowhere else', async () => {
  const { phone, account } = await openWithAccount();

  await signIn(account);
  await screen.findByRole('tab', { name: 'Explore' });

  const token = await phone.device.keychain.readToken();
  expect(token).toEqual(expect.any(String));
  expect([...phone.storage.entries.values()].join()).not.toContain(token);
});

test('a wrong password shows the refusal and keeps the email', async () => {
  const { account } = await openWithAccount();

  await signIn({ ...account, password: 'not-the-one-1' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});

test('an unreachable API shows an offline notice', async () => {
  const { phone, account } = await openWithAccount();
  phone.goOffline();

  await signIn(account);

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});

test('Retry signs in once the API answers again', async () => {
  const { api, account } = await openWithAccount();
  api.failWith(500);
  await signIn(account);
  await screen.findByRole('alert');

  api.failWith(null);
  await tap('Retry');

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('a slow call times out', async () => {
  const { api, account } = await openWithAccount();
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  api.delayBy(REQUEST_TIMEOUT_MS * 2);

  await signIn(account);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
});

test('the app opens signed in with no signal', async () => {
  const { phone } = await openAs('researcher');
  phone.goOffline();

  restart(phone);

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('a session that the server has ended returns to sign-in', async () => {
  const { api } = await openAs('researcher');
  await openTab('Archive');
  await screen.findByText('No records yet');
  api.clock.advance(NINETY_ONE_DAYS_MS);

  await openTab('Profile');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a token that the keychain kept through a reinstall is thrown away', async () => {
  const { phone } = await openAsGuest();
  await phone.device.keychain.writeToken('from-an-earlier-install');

  restart(phone);

  await waitFor(async () => expect(await phone.device.keychain.readToken()).toBeNull());
});

test('a keychain that cannot be read leads to sign-in', async () => {
  const { phone } = await openAs('researcher');
  phone.device.keychain.readToken = () => Promise.reject(new Error('Keystore failed'));

  restart(phone);

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
