import { deleting } from '@lagan/domain/cases/intents';
import { screen } from '@testing-library/react-native';
import { fillIn, openTab, tap } from '../support/actions';
import { restart } from '../support/app';
import { newNote, openCaseAt, saveForm } from '../support/cases';

async function editNoteDeletedElsewhere() {
  const { phone, otherPhone } = await openCaseAt('Notes', { items: [newNote('Bell')] });
  phone.goOffline();
  await tap('Bell');
  await fillIn({ Note: 'Bell, bronze' });
  await saveForm();
  await otherPhone.does(contents => deleting(contents, contents.allOf('note')[0]));
  phone.goOnline();
  await tap('Review');
  return phone;
}

test('a refused edit is listed with its content', async () => {
  await editNoteDeletedElsewhere();

  expect(await screen.findByText('Bell, bronze')).toBeOnTheScreen();
});

test('it is still listed after a restart', async () => {
  restart(await editNoteDeletedElsewhere());

  await openTab('Research');

  expect(await screen.findByText('Needs attention: 1 change')).toBeOnTheScreen();
});

test('its text can be saved again as a new note', async () => {
  await editNoteDeletedElsewhere();

  await tap('Save again');
  await tap('Back');

  expect(await screen.findByRole('button', { name: 'Bell, bronze' })).toBeOnTheScreen();
});

test('it can be discarded', async () => {
  await editNoteDeletedElsewhere();

  await tap('Discard');
  await tap('Discard change');

  expect(await screen.findByText('All dealt with')).toBeOnTheScreen();
});
