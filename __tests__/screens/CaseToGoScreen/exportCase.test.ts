import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import type { MemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { tap } from '../../support/actions';
import { addNote, CASE_TITLE, chooseFromMenu, openCaseAt } from '../../support/cases';

async function exportCase() {
  await chooseFromMenu(CASE_TITLE, 'Export case');
  await screen.findByRole('heading', { name: 'Offline and export' });
  await tap('Export case');
}

async function sharedBy(phone: MemoryPhone) {
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared[0];
}

test('the share sheet is given one ZIP, named after the case', async () => {
  const { phone } = await openCaseAt('Notes');

  await exportCase();

  expect((await sharedBy(phone)).uri).toMatch(/\/gulf-of-cadiz\.zip$/);
});

test('unsent edits are sent first', async () => {
  const { api, phone } = await openCaseAt('Notes');
  api.failWith(500);
  await addNote('Bell found');
  api.failWith(null);

  await exportCase();

  const zip = unzipSync((await sharedBy(phone)).bytes);
  expect(strFromU8(zip['report.html'])).toContain('Bell found');
});

test('the user is told of edits that could not be sent', async () => {
  const { phone } = await openCaseAt('Notes');
  phone.goOffline();
  await addNote('Bell found');

  await exportCase();

  expect(await screen.findByText(/1 change or file has not reached the server/)).toBeOnTheScreen();
});

test('with no signal it says so', async () => {
  const { phone } = await openCaseAt('Notes');
  phone.goOffline();

  await exportCase();

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});
