import { deleting, updating } from '@lagan/domain/cases/intents';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { choose, fillIn, tap } from '../../support/actions';
import { restart } from '../../support/app';
import { aDayAgo } from '../../support/aDayAgo';
import { addNote, goToCase, newNote, openCaseAt, saveForm } from '../../support/cases';

test('Acceptance check 9: offline edit', async () => {
  const { phone, otherPhone } = await openCaseAt('Notes');
  phone.goOffline();

  await addNote('Bell found');
  expect(await screen.findByRole('button', { name: 'Bell found' })).toHaveTextContent(/Pending/);
  phone.goOnline();

  await waitForElementToBeRemoved(() => screen.queryByText('Pending'));
  expect((await otherPhone.sees()).allOf('note')).toMatchObject([{ body: 'Bell found' }]);
});

test('a notice says how many changes wait', async () => {
  const { phone } = await openCaseAt('Notes');
  phone.goOffline();

  await addNote('Bell found');
  await addNote('Anchor found');

  expect(await screen.findByText("You're offline. 2 changes will sync later.")).toBeOnTheScreen();
});

test('a note can link to a dossier item', async () => {
  await openCaseAt('Notes', { dossier: [{ title: 'Vasa' }], items: [newNote('Too tall')] });
  await tap('Too tall');

  await tap('Linked record: None');
  await choose('Vasa');
  await saveForm();

  expect(await screen.findByRole('button', { name: 'Too tall' })).toHaveTextContent(/Vasa/);
});

test('text being typed survives the app being killed', async () => {
  const { phone } = await openCaseAt('Notes');
  await tap('New note');
  await fillIn({ Note: 'Half a thou' });

  restart(phone);
  await goToCase('Notes');
  await tap('Continue');

  expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
});

test('an edit that was being typed at a kill can still be saved', async () => {
  const { phone } = await openCaseAt('Notes', { items: [newNote('Bell')] });
  await tap('Bell');
  await fillIn({ Note: 'Bell, bronze' });
  restart(phone);
  await goToCase('Notes');

  await tap('Bell');
  await saveForm();

  expect(await screen.findByText('Bell, bronze')).toBeOnTheScreen();
});

test('discarded typing is not offered again', async () => {
  await openCaseAt('Notes');
  await tap('New note');
  await fillIn({ Note: 'Never mind' });
  await tap('Back');
  await tap('Discard');

  await tap('New note');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

test('a phone that cannot store the note says so and keeps the text', async () => {
  const { phone } = await openCaseAt('Notes');
  await tap('New note');
  await fillIn({ Note: 'Bell found' });
  phone.storage.isFull = true;

  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not store/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bell found');
});

test('typing in a note that another phone deletes meanwhile becomes a new note', async () => {
  const { phone, otherPhone } = await openCaseAt('Notes', { items: [newNote('Bell')] });
  await tap('Bell');
  await otherPhone.does(contents => deleting(contents, contents.allOf('note')[0]));
  phone.returnToApp();
  await screen.findByText('No notes yet', { includeHiddenElements: true });

  await fillIn({ Note: 'Bell, bronze' });
  await saveForm();

  expect(await screen.findByText('Bell, bronze')).toBeOnTheScreen();
});

describe("when this phone's text loses to a later one", () => {
  beforeEach(async () => {
    const { phone, otherPhone } = await openCaseAt('Notes', { items: [newNote('Bell')] });
    phone.goOffline();
    await tap('Bell');
    await fillIn({ Note: 'Monday' });
    await aDayAgo(saveForm);
    await otherPhone.does(contents =>
      updating(contents.allOf('note')[0], { type: 'note', body: 'Tuesday' }),
    );
    phone.goOnline();
    await tap('Compare');
  });

  test('it can be read', async () => {
    expect(await screen.findByText('Monday')).toBeOnTheScreen();
  });

  test('it can be restored', async () => {
    await tap('Restore');
    await tap('Close');

    expect(await screen.findByRole('button', { name: 'Monday' })).toBeOnTheScreen();
  });

  test('it can be dismissed', async () => {
    await tap('Dismiss');
    await tap('Dismiss version');
    await tap('Close');

    await screen.findByRole('button', { name: 'Tuesday' });
    expect(screen.queryByText('1 earlier version')).toBeNull();
  });
});
