import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { radio, tab, text } from './support/steps';

test('Acceptance check 2: empty Archive', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await tab(phone, 'Archive').click();

  for (const segment of ['Wrecks', 'Expeditions', 'Trade']) {
    await radio(phone, segment).click();
    await expect(radio(phone, segment)).toBeChecked();
    await expect(text(phone, 'No records yet')).toBeVisible();
  }
});
