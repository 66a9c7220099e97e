import { screen } from '@testing-library/react-native';
import { createAccount } from '../../dev/fake-api/accounts';
import { choose, fillIn, openTab, signIn, tap } from '../support/actions';
import { openAs, restart } from '../support/app';
import { addNote, CASE_TITLE, chooseFromMenu, launchWithCase, openCaseAt } from '../support/cases';

async function openList() {
  const launched = await launchWithCase();
  await openTab('Research');
  await screen.findByText(CASE_TITLE);
  return launched;
}

test('a new case shows its title, status and updated date', async () => {
  await openAs('researcher');
  await openTab('Research');

  await tap('New case');
  await fillIn({ Title: 'Armada losses' });
  await tap('Save');

  expect(await screen.findByRole('button', { name: 'Armada losses' })).toHaveTextContent(
    /Active · updated today/,
  );
});

test.each([
  ['', 'Enter a title.'],
  ['x'.repeat(81), 'Use at most 80 characters.'],
])('the title "%s" is refused with "%s"', async (title, problem) => {
  await openList();
  await tap('New case');
  await fillIn({ Title: title });

  await tap('Save');

  expect(await screen.findByText(problem)).toBeOnTheScreen();
});

test('a case can be renamed', async () => {
  await openList();

  await chooseFromMenu(CASE_TITLE, 'Edit');
  await fillIn({ Title: 'Trafalgar' });
  await tap('Save');

  expect(await screen.findByRole('button', { name: 'Trafalgar' })).toBeOnTheScreen();
});

test('an archived case leaves the active list', async () => {
  await openList();

  await chooseFromMenu(CASE_TITLE, 'Archive');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
});

test('an archived case can be restored', async () => {
  await openList();
  await chooseFromMenu(CASE_TITLE, 'Archive');
  await choose('Archived');

  await chooseFromMenu(CASE_TITLE, 'Restore');
  await choose('Active');

  expect(await screen.findByText(CASE_TITLE)).toBeOnTheScreen();
});

test('a case is deleted after a confirmation', async () => {
  await openList();

  await chooseFromMenu(CASE_TITLE, 'Delete');
  await tap('Delete case');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the case', async () => {
  await openList();

  await chooseFromMenu(CASE_TITLE, 'Delete');
  await tap('Cancel');
  await tap(CASE_TITLE);

  expect(await screen.findByRole('heading', { name: CASE_TITLE })).toBeOnTheScreen();
});

test('the cases are there after a restart with no signal', async () => {
  const { phone } = await openList();
  phone.goOffline();

  restart(phone);
  await openTab('Research');

  expect(await screen.findByText(CASE_TITLE)).toBeOnTheScreen();
});

test('signing out warns about unsent work', async () => {
  const { phone } = await openCaseAt('Notes');
  phone.goOffline();
  await addNote('Bell found');

  await openTab('Profile');
  await tap('Sign out');

  expect(await screen.findByText(/1 change is only on this phone/)).toBeOnTheScreen();
});

test('another account on the same phone sees none of the cases', async () => {
  const { api, phone } = await openList();
  const stranger = await createAccount(api, { role: 'researcher' });
  api.failWith(401);
  phone.returnToApp();
  await screen.findByText(/Your session has ended/);
  api.failWith(null);

  await signIn(stranger);
  await openTab('Research');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
});
