import { screen } from '@testing-library/react-native';
import { createAccount } from '../../dev/fake-api/accounts';
import { fillIn, tap } from '../support/actions';
import { openAsGuest } from '../support/app';

const neutralConfirmation =
  'If an account uses that address, a reset link is on its way. It works for one hour.';

async function askForReset(email: string) {
  await fillIn({ Email: email });
  await tap('Forgot password');
  await tap('Send reset link');
}

test('a known address gets the neutral confirmation', async () => {
  const { api } = await openAsGuest();
  const { email } = await createAccount(api, { role: 'researcher' });

  await askForReset(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(neutralConfirmation);
});

test('Acceptance check 11: password reset', async () => {
  await openAsGuest();

  await askForReset('nobody@example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent(neutralConfirmation);
});
