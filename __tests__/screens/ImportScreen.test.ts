import { screen, waitFor } from '@testing-library/react-native';
import { choose, fillIn, openTab, tap, tick } from '../support/actions';
import { holdBack } from '../support/holdBack';
import { FIRST_ID, openEditor } from './RecordEditorScreen/editor';

const register = [
  'Reference,Name,Lat,Longitude,Year sunk,Sounding no. 2',
  'A1,Girona,55.25,-6.5,1588,100',
  'A2,Juliana,54.4,-8.57,long ago,30',
].join('\n');

async function pick(contents = register) {
  const editor = await openEditor();
  await tap('Import wrecks');
  editor.phone.offerFiles([{ name: 'Armada.csv', bytes: Buffer.from(contents) }]);
  await tap('Choose a file');
  await screen.findByRole('button', { name: 'Discard' });
  return editor;
}

async function importWith(changeSettings: () => Promise<void>) {
  const { read } = await pick();
  await tap('Change settings and columns');
  await changeSettings();
  await tap('Save');
  await tap('Import as drafts');
  await screen.findByRole('button', { name: 'Publish all' });
  return read(FIRST_ID);
}

async function importAndPublish() {
  const editor = await pick();
  await tap('Import as drafts');
  await tap('Publish all');
  await tap('Publish');
  await screen.findByRole('button', { name: 'Unpublish all' });
  return editor;
}

test('the preview shows some wrecks on a map', async () => {
  await pick();

  expect(screen.getByRole('button', { name: 'Girona' })).toBeOnTheScreen();
});

test('the preview names the row and column of a problem', async () => {
  await pick();

  expect(await screen.findByText('Row 3 · Year sunk')).toBeOnTheScreen();
});

test('a column can be matched by hand, and read in feet', async () => {
  const wreck = await importWith(async () => {
    await tap(/^Depth:/);
    await choose('Sounding no. 2');
    await choose('Feet');
  });

  expect(wreck).toMatchObject({ depthM: 30.48 });
});

test('a country can be given for the whole file', async () => {
  const wreck = await importWith(async () => {
    await tap('Country: Unknown');
    await fillIn({ 'Search countries': 'irel' });
    await choose('Ireland');
  });

  expect(wreck.countryCode).toBe('IE');
});

test('the whole file can be marked as protected', async () => {
  const wreck = await importWith(() => tick('Every wreck is a protected site'));

  expect(wreck).toMatchObject({ isProtected: true });
});

test('each wreck credits the register', async () => {
  const wreck = await importWith(() => fillIn({ 'Register name': 'Armada survey' }));

  expect(wreck).toMatchObject({ sources: [{ label: expect.stringContaining('Armada survey') }] });
});

test('a published import shows in the Archive', async () => {
  await importAndPublish();

  await openTab('Archive');

  expect(await screen.findByText('Juliana')).toBeOnTheScreen();
});

test('an import is unpublished in one step', async () => {
  const { read } = await importAndPublish();

  await tap('Unpublish all');

  await screen.findByRole('button', { name: 'Publish all' });
  expect((await read(FIRST_ID)).status).toBe('draft');
});

test('a file that is no register cannot be imported', async () => {
  await pick('{"type": "Feature');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import as drafts' })).toBeNull();
});

test('a discarded preview leaves the list', async () => {
  await pick();

  await tap('Discard');

  expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
});

test('an upload that ends while a form is open leaves the form open', async () => {
  const { phone } = await openEditor();
  await tap('Import wrecks');
  phone.offerFiles([{ name: 'Armada.csv', bytes: Buffer.from(register) }]);
  const finishUpload = holdBack(phone.device.transfers, 'upload');
  await tap('Choose a file');
  await screen.findByText('Uploading');
  await openTab('Research');
  await tap('New case');
  await fillIn({ Title: 'Armada losses' });

  finishUpload();
  await waitFor(() =>
    expect(screen.queryAllByText('Uploading', { includeHiddenElements: true }).length).toBe(0),
  );

  await tap('Save');
  expect(await screen.findByRole('button', { name: 'Armada losses' })).toBeOnTheScreen();
});

test('a list of imports that could not be reloaded says so', async () => {
  const { api } = await pick();
  api.failWith(500);

  await tap('Back');
  await screen.findByRole('button', { name: 'Choose a file' });

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
});
