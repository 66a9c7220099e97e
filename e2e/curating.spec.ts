import { expect } from '@playwright/test';
import { sampleJpeg } from '../dev/samples/sampleImages';
import { test } from './support/fixtures';
import { button, field, radio, tab, text } from './support/steps';

test("an expedition's photo travels from the curator's phone to a researcher's", async ({
  signedInAs,
}) => {
  const curator = await signedInAs('curator');
  await tab(curator, 'Profile').click();
  await button(curator, /Curator editor/).click();
  await button(curator, 'New record').click();
  await button(curator, 'New expedition').click();
  await field(curator, 'Title').fill('Cádiz survey');
  await button(curator, /^Country:/).click();
  await curator.getByRole('searchbox', { name: 'Search countries' }).fill('Spain');
  await radio(curator, 'Spain').click();
  const picker = curator.waitForEvent('filechooser');
  await button(curator, 'Add images').click();
  await (
    await picker
  ).setFiles({ name: 'bow.jpg', mimeType: 'image/jpeg', buffer: await sampleJpeg() });
  await field(curator, 'Caption').fill('The bow');
  const upload = curator.waitForResponse('**/v1/media');
  await button(curator, 'Publish').click();
  await upload;

  const researcher = await signedInAs('researcher');
  await tab(researcher, 'Archive').click();
  await radio(researcher, 'Expeditions').click();
  await button(researcher, /Cádiz survey/).click();
  await button(researcher, 'The bow').click();

  await expect(text(researcher, 'The bow')).toBeVisible();
});

test("an imported and published register reaches a researcher's map", async ({ signedInAs }) => {
  const curator = await signedInAs('curator');
  await tab(curator, 'Profile').click();
  await button(curator, /Curator editor/).click();
  await button(curator, 'Import wrecks').click();
  const picker = curator.waitForEvent('filechooser');
  await button(curator, 'Choose a file').click();
  const buffer = Buffer.from('Name;Lat;Lon\nGirona;55,25;-6,5\n');
  await (await picker).setFiles({ name: 'Armada.csv', mimeType: 'text/csv', buffer });

  await button(curator, 'Import as drafts').click();
  await button(curator, 'Publish all').click();
  await button(curator, 'Publish').click();
  await button(curator, 'Unpublish all').waitFor();

  await expect(button(await signedInAs('researcher'), 'Girona')).toBeVisible();
});
