import { screen } from '@testing-library/react-native';
import { createAccount } from '../../dev/fake-api/accounts';
import { fillIn, tap } from '../support/actions';
import { openAsGuest } from '../support/app';

async function signUp(email: string, password = 'astrolabe1') {
  await tap('Create an account');
  await screen.findByRole('heading', { name: 'Create an account' });
  await fillIn({ Email: email, Password: password });
  await tap('Sign up');
}

test('Acceptance check 1: verification gate', async () => {
  await openAsGuest();
  await signUp('ines@example.org');

  await tap("I've verified");

  expect(await screen.findByRole('alert')).toHaveTextContent(/not verified yet/);
  expect(screen.getByRole('heading', { name: 'Verify email' })).toBeOnTheScreen();
});

test('Resend cools down after the first mail', async () => {
  await openAsGuest();

  await signUp('ines@example.org');

  expect(await screen.findByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
});

test.each(['short1', 'onlyletters', '1234567890'])('the password %s is refused', async password => {
  await openAsGuest();

  await signUp('ines@example.org', password);

  expect(await screen.findByRole('alert')).toHaveTextContent(/with a letter and a digit/);
});

test('an address that already has an account is refused', async () => {
  const { api } = await openAsGuest();
  const { email } = await createAccount(api, { role: 'researcher' });

  await signUp(email, 'another-password-2');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
});
