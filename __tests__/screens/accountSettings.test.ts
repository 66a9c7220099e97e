import { screen } from '@testing-library/react-native';
import { fillIn, openTab, tap } from '../support/actions';
import { openAs } from '../support/app';
import { newNote, openCaseAt } from '../support/cases';
import { holdBack } from '../support/holdBack';

async function openSetting(name: string) {
  const opened = await openAs('researcher');
  await openTab('Profile');
  await tap(name);
  return opened;
}

async function deleteAccount(password: string) {
  await fillIn({ Password: password });
  await tap('Delete my account');
  await tap('Delete for good');
}

test('a changed display name shows in Profile', async () => {
  await openSetting('Change display name');

  await fillIn({ 'Display name': 'Inés Ruiz' });
  await tap('Save');

  expect(await screen.findByText('Inés Ruiz')).toBeOnTheScreen();
});

test('a changed password signs in', async () => {
  const { api, account } = await openSetting('Change password');

  await fillIn({ 'Current password': account.password, 'New password': 'sextant22' });
  await tap('Save');
  await screen.findByText('Your password has been changed.');

  const body = { email: account.email, password: 'sextant22' };
  expect(
    (await api.server.inject({ method: 'POST', url: '/v1/auth/sign-in', body })).statusCode,
  ).toBe(200);
});

test('a wrong current password is pointed out without signing the user out', async () => {
  await openSetting('Change password');

  await fillIn({ 'Current password': 'not-the-one-1', 'New password': 'sextant22' });
  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('sextant22');
});

test('a slow save does not close the screen that was opened meanwhile', async () => {
  const { phone, account } = await openSetting('Change password');
  await fillIn({ 'Current password': account.password, 'New password': 'sextant22' });
  const finishSave = holdBack(phone.device.http, 'send');
  await tap('Save');
  await tap('Back');
  await tap('Discard');
  await tap('Change display name');

  finishSave();
  await screen.findByText('Your password has been changed.');

  expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { phone, account } = await openCaseAt('Notes', { items: [newNote('Bell')] });
  await openTab('Profile');
  await tap('Delete account');

  await deleteAccount(account.password);

  await screen.findByRole('heading', { name: 'Sign in' });
  expect([...phone.storage.entries, ...phone.files.contents].join()).not.toContain(account.user.id);
});

test('the account is not deleted without its password', async () => {
  await openSetting('Delete account');

  await deleteAccount('not-the-one-1');

  expect(await screen.findByRole('alert', { name: /password/ })).toBeOnTheScreen();
});

test('a permission leads to Settings', async () => {
  const { phone } = await openSetting('Location');

  expect(phone.permissions.hasOpenedSettings).toBe(true);
});

test('a permission granted in Settings shows on return', async () => {
  const { phone } = await openSetting('Location');
  phone.permissions.granted.add('location');

  phone.returnToApp();

  expect(await screen.findByRole('button', { name: /^Allowed/ })).toHaveTextContent(/Location/);
});

test('About opens the open-source licences', async () => {
  const { phone } = await openAs('researcher');
  const showLicences = jest.spyOn(phone.device.about, 'showLicences');
  await openTab('Profile');

  await tap('Open-source licences');

  expect(showLicences).toHaveBeenCalledTimes(1);
});
