import { expect, type Page } from '@playwright/test';
import { addNote, card, createCase, openCase } from './support/caseSteps';
import { test } from './support/fixtures';
import { button, checkbox, radio, tab, text } from './support/steps';

const titles = ['Bell', 'Mast', 'Keel'];
const cards = (phone: Page) => card(phone, 'NOTE');

async function sendAll(phone: Page) {
  await button(phone, 'Send to board').click();
  for (const title of titles) {
    await checkbox(phone, new RegExp(title)).click();
  }
  await button(phone, 'Send 3 cards').click();
}

/** The newest note comes first: Keel, Mast, Bell. */
async function fillBoard(phone: Page) {
  await createCase(phone);
  await openCase(phone, 'Notes');
  for (const title of titles) {
    await addNote(phone, title);
  }
  await tab(phone, 'Board').click();
  await sendAll(phone);
  await radio(phone, 'To review 3').waitFor();
}

test('Acceptance check 7: send to board', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await fillBoard(phone);

  await sendAll(phone);

  await expect(text(phone, 'Those are already on the board.')).toBeVisible();
  await expect(cards(phone)).toHaveCount(3);
});

test('Acceptance check 8: note deletion cascades', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await fillBoard(phone);

  await tab(phone, 'Notes').click();
  await button(phone, 'Options for Mast').click();
  await button(phone, 'Delete').click();
  await button(phone, 'Delete note').click();
  await tab(phone, 'Board').click();

  await expect(cards(phone)).toContainText(['Keel', 'Bell']);
  await expect(cards(phone)).toHaveCount(2);
});

test('a drag reorders a card', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await fillBoard(phone);
  const handle = (title: string) => phone.getByLabel(`Drag to reorder ${title}`);

  await handle('Keel').dragTo(handle('Bell'), { steps: 20, force: true });

  // The list reuses its rows in any order, so only a fresh one reads from top to bottom.
  await tab(phone, 'Notes').click();
  await tab(phone, 'Board').click();
  await expect(cards(phone)).toContainText(['Mast', 'Bell', 'Keel']);
});
