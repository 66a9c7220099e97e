import { screen, waitFor } from '@testing-library/react-native';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { sampleJpeg } from '../../../dev/samples/sampleImages';
import { fillIn, openTab, tap } from '../../support/actions';
import { FIRST_ID, openEditor, publish, startRecord } from './editor';

async function editWreckWithImages(...captions: string[]) {
  const editor = await openEditor({ title: 'Vasa' });
  for (const caption of captions) {
    await editor.attach(editor.record, await sampleJpeg(), caption);
  }
  await tap('Vasa');
  const savedCaptions = async () =>
    (await editor.read(FIRST_ID)).images.map(image => image.caption);
  return { ...editor, savedCaptions };
}

async function startWithImage() {
  const editor = await openEditor();
  await startRecord('expedition');
  editor.phone.offerFiles([{ name: 'bow.jpg', bytes: await sampleJpeg() }]);
  await tap('Add images');
  await fillIn({ Caption: 'Proa, año 1804' });
  return editor;
}

async function openFailedUpload() {
  const editor = await startWithImage();
  jest
    .spyOn(editor.phone.device.transfers, 'upload')
    .mockResolvedValueOnce({ status: 500, body: '' });
  await publish();
  await tap('Upload failed');
  await screen.findByText('bow.jpg');
  return editor;
}

test('an image picked for a new record joins it with its caption', async () => {
  const { read } = await startWithImage();

  await publish();

  await waitFor(async () =>
    expect((await read(FIRST_ID)).images).toMatchObject([{ caption: 'Proa, año 1804' }]),
  );
});

test('a record is saved while its upload is still pending', async () => {
  const { phone } = await startWithImage();
  jest.spyOn(phone.device.transfers, 'upload').mockImplementation(async () => {
    phone.goOffline();
    throw new TypeError('Network request failed');
  });

  await publish();

  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();
});

test('Retry sends an upload that failed', async () => {
  const { read } = await openFailedUpload();

  await tap('Retry');

  await waitFor(async () => expect((await read(FIRST_ID)).images).toHaveLength(1));
});

test('an upload that the phone cannot remove says so', async () => {
  const { phone } = await openFailedUpload();
  jest.spyOn(phone.storage, 'removeMany').mockRejectedValueOnce(new Error('disk I/O error'));

  await tap('Remove bow.jpg');

  expect(await screen.findByText(/could not store/)).toBeOnTheScreen();
});

test('images can be reordered', async () => {
  const { savedCaptions } = await editWreckWithImages('Bow', 'Stern');

  await tap('Move Image 2 up');
  await publish('Save');

  expect(await savedCaptions()).toEqual(['Stern', 'Bow']);
});

test('an image can be removed', async () => {
  const { savedCaptions } = await editWreckWithImages('Bow', 'Stern');

  await tap('Remove Image 1');
  await publish('Save');

  expect(await savedCaptions()).toEqual(['Stern']);
});

test('an image that arrives during an edit survives the save', async () => {
  const { record, attach, savedCaptions } = await editWreckWithImages('Bow');
  await screen.findByLabelText('Caption');
  await attach(record, await sampleJpeg(), 'Stern');

  await publish('Save');

  expect(await savedCaptions()).toEqual(['Bow', 'Stern']);
});

test('an image that arrives during an edit survives a save that is tried twice', async () => {
  const { phone, record, attach, savedCaptions } = await editWreckWithImages();
  phone.offerFiles([{ name: 'bow.jpg', bytes: await sampleJpeg() }]);
  await tap('Add images');
  await screen.findByLabelText('Caption');
  await attach(record, await sampleJpeg(), 'Stern');
  phone.storage.isFull = true;
  await tap('Save');
  await screen.findByText(/could not store/);
  phone.storage.isFull = false;

  await publish('Retry');

  expect(await savedCaptions()).toContain('Stern');
});

test('a GLB joins its record', async () => {
  const { phone, read } = await editWreckWithImages();
  phone.offerFiles([{ name: 'hull.glb', bytes: sampleGlb() }]);
  await tap('Add a GLB model');
  await screen.findByText('hull.glb');

  await publish('Save');

  await waitFor(async () => expect((await read(FIRST_ID)).modelFileId).not.toBeNull());
});

test('a file of the wrong type is refused by name before any upload', async () => {
  const { phone } = await editWreckWithImages();
  phone.offerFiles([{ name: 'hull.glb', bytes: await sampleJpeg() }]);

  await tap('Add a GLB model');

  expect(await screen.findByText('hull.glb: That file is not a GLB model.')).toBeOnTheScreen();
});

test("an image's credit shows on its record", async () => {
  await editWreckWithImages('Bow');
  await fillIn({ Credit: 'Photo: Ana Ruiz' });
  await publish('Save');

  await openTab('Archive');
  await tap('Vasa');

  expect(await screen.findByText('Photo: Ana Ruiz')).toBeOnTheScreen();
});
