import { screen } from '@testing-library/react-native';
import { openTab, tap } from '../support/actions';
import { openAs, restart } from '../support/app';
import { startArchive } from '../support/records';

async function signOut() {
  await openTab('Profile');
  await tap('Sign out');
  await tap('Yes, sign out');
  await screen.findByRole('heading', { name: 'Sign in' });
}

test('a researcher is not offered the curator editor', async () => {
  const { account } = await openAs('researcher');

  await openTab('Profile');

  await screen.findByText(account.email);
  expect(screen.queryByText('Curator editor')).toBeNull();
});

test('signing out with no signal lasts through a restart', async () => {
  const { phone } = await openAs('researcher');
  phone.goOffline();
  await signOut();

  restart(phone);

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing out ends the session on the server', async () => {
  const { api, account } = await openAs('researcher');

  await signOut();

  const headers = { authorization: `Bearer ${account.token}` };
  expect((await api.server.inject({ url: '/v1/me', headers })).statusCode).toBe(401);
});

test("signing out clears the account's data from the phone", async () => {
  const { api, publish } = await startArchive();
  await publish({ title: 'Vasa' });
  const { phone, account } = await openAs('researcher', api);
  await tap('Vasa');
  await tap('Open record');
  await screen.findByRole('heading', { name: 'Position' });

  await signOut();

  const storedNames = [...phone.storage.entries.keys(), ...phone.files.contents.keys()];
  expect(storedNames.filter(name => name.includes(account.user.id))).toEqual([]);
});
