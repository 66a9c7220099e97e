import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { addNote, CASE_TITLE, createCase, openCase } from './support/caseSteps';
import { test } from './support/fixtures';
import { button } from './support/steps';

test("a colleague reads a note in an exported case's report", async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await createCase(phone);
  await openCase(phone, 'Notes');
  await addNote(phone, 'Bell marked <REGENTE>');

  await button(phone, `Options for ${CASE_TITLE}`).click();
  await button(phone, 'Export case').click();
  await phone.getByRole('heading', { name: 'Offline and export' }).waitFor();
  const downloading = phone.waitForEvent('download');
  await button(phone, 'Export case').click();
  const download = await downloading;

  const zip = unzipSync(await readFile(await download.path()));
  const report = await phone.context().newPage();
  await report.setContent(strFromU8(zip['report.html']));
  await expect(report.getByText('Bell marked <REGENTE>')).toBeVisible();
});
