import { expect, type Page } from '@playwright/test';
import { sampleJpeg } from '../dev/samples/sampleImages';
import { samplePdf } from '../dev/samples/samplePdf';
import { card, createCase, openCase } from './support/caseSteps';
import { test } from './support/fixtures';
import { button, field, text } from './support/steps';

async function addEvidence(phone: Page, source: string, buffer: Buffer, caption: string) {
  await button(phone, 'Add evidence').click();
  const opening = phone.waitForEvent('filechooser');
  await button(phone, source).click();
  const chooser = await opening;
  await chooser.setFiles({ name: 'picked', mimeType: 'application/octet-stream', buffer });
  await field(phone, 'Caption').fill(caption);
  await button(phone, 'Save').click();
}

test('a photo added offline shows on a second device', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await createCase(phone);
  await openCase(phone, 'Evidence');
  await phone.context().setOffline(true);

  await addEvidence(phone, 'Take a photo', await sampleJpeg({ width: 64 }), 'Bell');
  await expect(card(phone, 'Bell')).toContainText('Pending upload');
  await phone.context().setOffline(false);
  await expect(card(phone, 'Bell')).not.toContainText('Pending');

  const secondPhone = await signedInAs('researcher');
  await openCase(secondPhone, 'Evidence');
  await card(secondPhone, 'Bell').click();
  const photo = button(secondPhone, 'View fullscreen').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 64);
});

test('a PDF opens in the viewer', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await createCase(phone);
  await openCase(phone, 'Evidence');
  await addEvidence(phone, 'Choose a document', await samplePdf(), 'Log');

  await card(phone, 'Log').click();
  await button(phone, 'Open document').click();

  await expect(text(phone, /^Page 1 of/)).toBeVisible();
});
