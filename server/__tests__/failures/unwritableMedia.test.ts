import { mkdir, rm, writeFile } from 'node:fs/promises';
import { samplePhoto, startDrill, type Drill } from './support/drill';

let drill: Drill;
let photo: Buffer;

beforeEach(async () => {
  drill = await startDrill();
  photo = await samplePhoto();
  // Permissions would not stop a test that runs as root, so a file takes the folder's place.
  await rm(drill.mediaFolder, { recursive: true });
  await writeFile(drill.mediaFolder, '');
  await drill.phone.addEvidence(drill.caseId, photo);
  await drill.phone.untilUploadFails();
});

afterEach(() => drill.end());

test('notes still sync while the media folder cannot be written', async () => {
  await drill.phone.addNote(drill.caseId, 'Anchor');
  await drill.phone.sync();

  expect(await drill.notesOnServer()).toEqual(['Anchor']);
});

test('a photo is stored, once, when the media folder can be written again', async () => {
  await rm(drill.mediaFolder);
  await mkdir(drill.mediaFolder);

  await drill.phone.sendEverything();

  expect(await drill.evidenceOnServer()).toEqual([photo]);
  expect(await drill.storedUploads()).toHaveLength(1);
  expect(await drill.unfinishedUploads()).toEqual([]);
});
