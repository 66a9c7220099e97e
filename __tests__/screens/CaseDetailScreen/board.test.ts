import { cardIdOf, type NewItem } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, openTab, tap, tick } from '../../support/actions';
import { chooseFromMenu, newNote, openCaseAt } from '../../support/cases';

function notesOnBoard(...bodies: string[]): NewItem[] {
  return bodies
    .map(newNote)
    .flatMap(note => [
      note,
      { type: 'card', id: cardIdOf(note.id), refType: 'note', refId: note.id },
    ]);
}

async function send(...titles: string[]) {
  await tap('Send to board');
  for (const title of titles) {
    await tick(title);
  }
  await tap(/^Send \d cards?$/);
}

function shownTitles(): string[] {
  return screen
    .getAllByLabelText(/^Drag to reorder/)
    .map(handle => handle.props['aria-label'].replace('Drag to reorder ', ''));
}

test('Acceptance check 7: send to board', async () => {
  await openCaseAt('Board', {
    dossier: [{ title: 'Vasa' }],
    items: [newNote('Bell'), newNote('Mast')],
  });
  await send('Vasa', 'Bell', 'Mast');
  await screen.findByRole('radio', { name: 'To review 3' });

  await send('Vasa', 'Bell', 'Mast');

  await screen.findByText('Those are already on the board.');
  expect(await screen.findByRole('radio', { name: 'To review 3' })).toBeOnTheScreen();
});

test('Acceptance check 8: note deletion cascades', async () => {
  await openCaseAt('Notes', { items: notesOnBoard('Bell', 'Mast') });

  await chooseFromMenu('Bell', 'Delete');
  await tap('Delete note');
  await openTab('Board');

  await waitFor(() => expect(shownTitles()).toEqual(['Mast']));
});

test('an item that was already sent is marked', async () => {
  await openCaseAt('Board', { items: [...notesOnBoard('Bell'), newNote('Mast')] });

  await tap('Send to board');

  expect(await screen.findByRole('checkbox', { name: 'On the board' })).toHaveTextContent(/Bell/);
});

test.each([
  ['Mast', 'Move up', ['Mast', 'Bell', 'Keel']],
  ['Mast', 'Move down', ['Bell', 'Keel', 'Mast']],
  ['Keel', 'Move to the top', ['Keel', 'Bell', 'Mast']],
])('the menu of %s can %s', async (title, action, order) => {
  await openCaseAt('Board', { items: notesOnBoard('Bell', 'Mast', 'Keel') });

  await chooseFromMenu(title, action);

  // The list reuses its rows in any order, so only a fresh one reads from top to bottom.
  await openTab('Notes');
  await openTab('Board');
  await waitFor(() => expect(shownTitles()).toEqual(order));
});

test('a card moves to another column', async () => {
  await openCaseAt('Board', { items: notesOnBoard('Bell', 'Mast') });

  await chooseFromMenu('Bell', 'Move to Confirmed');
  await choose('Confirmed 1');

  expect(shownTitles()).toEqual(['Bell']);
});

test('a tap on a card opens its item', async () => {
  await openCaseAt('Board', { items: notesOnBoard('Bell') });

  await tap('Bell');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Bell');
});

test('a full column refuses one more card', async () => {
  const full = Array.from({ length: limits.cardsInColumn }, (_, index) => `Plank ${index}`);
  await openCaseAt('Board', { dossier: [{ title: 'Vasa' }], items: notesOnBoard(...full) });

  await send('Vasa');

  expect(await screen.findByText('A column holds at most 200 cards.')).toBeOnTheScreen();
});
