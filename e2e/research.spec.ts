import { expect } from '@playwright/test';
import { addNote, card, CASE_TITLE, createCase, openCase } from './support/caseSteps';
import { test } from './support/fixtures';
import { button, tab, text } from './support/steps';

test('Acceptance check 5: duplicate dossier add', async ({ signedInAs, curatorApi }) => {
  await curatorApi.publishWreck({ title: 'Vasa', countryCode: 'SE', positionAccuracy: 'unknown' });
  const phone = await signedInAs('researcher');
  await createCase(phone);
  await tab(phone, 'Archive').click();
  await card(phone, 'Vasa').click();
  await button(phone, 'Add to dossier').click();
  await card(phone, CASE_TITLE).click();

  await button(phone, 'Add to dossier').click();
  await card(phone, CASE_TITLE).click();

  await expect(text(phone, 'Already in this case')).toBeVisible();
  await button(phone, 'Close').click();
  await openCase(phone, 'Dossier');
  await expect(card(phone, 'Vasa')).toHaveCount(1);
});

test('Acceptance check 9: offline edit', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await createCase(phone);
  await openCase(phone, 'Notes');
  await phone.context().setOffline(true);

  await addNote(phone, 'Bell found');
  await expect(card(phone, 'Bell found')).toContainText('Pending');
  await phone.context().setOffline(false);
  await expect(card(phone, 'Bell found')).not.toContainText('Pending');

  const secondPhone = await signedInAs('researcher');
  await openCase(secondPhone, 'Notes');
  await expect(card(secondPhone, 'Bell found')).toBeVisible();
});

test('a swipe archives a case', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await createCase(phone);

  await card(phone, CASE_TITLE).dragTo(card(phone, CASE_TITLE), {
    sourcePosition: { x: 280, y: 30 },
    targetPosition: { x: 40, y: 30 },
    steps: 10,
    force: true,
  });
  await button(phone, 'Archive').click();

  await expect(text(phone, 'No cases yet')).toBeVisible();
});
