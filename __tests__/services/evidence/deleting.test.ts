import { adding } from '@lagan/domain/cases/intents';
import { waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { createMemoryCaseStore } from '../../../dev/fake-api/memoryCaseStore';
import { createMemoryMediaStore } from '../../../dev/fake-api/memoryMediaStore';
import { samplePng } from '../../../dev/samples/sampleImages';
import type { UploadRequest } from '../../../src/device/Transfers';
import { formIntent } from '../../../src/services/cases/formIntent';
import { saveAgain } from '../../../src/services/cases/saveAgain';
import { openResearchersPhones, type ResearchersPhones } from './researchersPhones';

let api: ResearchersPhones['api'];
let phone: ResearchersPhones['phone'];
let tablet: ResearchersPhones['tablet'];
let caseId: string;

beforeEach(async () => {
  ({ api, phone, tablet, caseId } = await openResearchersPhones());
});

afterEach(() => [phone, tablet].forEach(({ account }) => account.close()));

function runUntilAborted({ signal }: UploadRequest) {
  return new Promise<never>((_, reject) => signal.addEventListener('abort', reject));
}

async function saveAgainAndSync() {
  await saveAgain(phone.account.caseBook, phone.book().refused, 'Recovered');
  await phone.fileArrives();
  await tablet.account.sync.now();
}

describe.each(['evidence', 'case'] as const)('deleting the %s', type => {
  test('removes its file from this phone', async () => {
    await phone.addUploadedPhoto();

    await phone.deleteFirst(type);

    await waitFor(() => expect(phone.mediaPaths()).toEqual([]));
  });

  test('removes the copy that another device fetched before its last restart', async () => {
    await phone.addUploadedPhoto();
    await tablet.account.sync.now();
    await tablet.view('thumbnail');

    await phone.deleteFirst(type);
    await tablet.restart();

    await waitFor(() => expect(tablet.mediaPaths()).toEqual([]));
  });

  test('cancels an upload that waits', async () => {
    const upload = jest.spyOn(phone.device.transfers, 'upload');
    phone.goOffline();
    await phone.addPhoto();

    await phone.deleteFirst(type);
    await phone.reconnect();

    await waitFor(() => expect(phone.mediaPaths()).toEqual([]));
    expect(upload).not.toHaveBeenCalled();
  });

  test('on another device stops an upload that is under way', async () => {
    const upload = jest.spyOn(phone.device.transfers, 'upload').mockImplementation(runUntilAborted);
    await phone.addPhoto();
    await phone.account.sync.now();
    await tablet.account.sync.now();

    await tablet.deleteFirst(type);
    await phone.account.sync.now();

    expect(upload.mock.calls[0][0].signal.aborted).toBe(true);
  });
});

test('a photo outlives a delete that the server refuses', async () => {
  phone.goOffline();
  await phone.addPhoto();
  await phone.deleteFirst('case');
  await phone.restart();
  await tablet.account.caseBook.save(
    adding(caseId, { type: 'note', id: uuid(), body: 'Anchor', dossierItemId: null }),
  );
  await tablet.account.sync.now();

  await phone.reconnect();
  await phone.fileArrives();

  expect(await phone.view()).toEqual(await samplePng());
});

test('the form of evidence that was deleted meanwhile cannot be saved', async () => {
  await phone.addUploadedPhoto();
  const [original] = phone.allOf('evidence');
  const place = { type: 'evidence', caseId, itemId: original.id } as const;
  await phone.deleteFirst('evidence');

  const intent = formIntent(phone.book().cases, place, original, {
    type: 'evidence',
    caption: 'Gun',
  });

  await expect(phone.account.caseBook.save(intent)).rejects.toThrow(
    'It was deleted on another device.',
  );
});

describe('a photo whose case was deleted elsewhere', () => {
  beforeEach(async () => {
    phone.goOffline();
    await phone.addPhoto();
    await tablet.deleteFirst('case');
    await phone.reconnect();
    await phone.restart();
  });

  test('is uploaded when it is saved again', async () => {
    await saveAgainAndSync();

    expect(await tablet.view()).toEqual(await samplePng());
  });

  test('is deleted when it is discarded', async () => {
    await phone.account.caseBook.discardRefused(phone.book().refused.map(({ edit }) => edit.id));

    await waitFor(() => expect(phone.mediaPaths()).toEqual([]));
  });
});

test('a photo that a restored server has lost is uploaded again from the cache', async () => {
  await phone.addUploadedPhoto();
  const media = createMemoryMediaStore();
  Object.assign(api.backend.media, media);
  Object.assign(api.backend.cases, createMemoryCaseStore(media));
  await phone.account.sync.now();

  await saveAgainAndSync();

  expect(await tablet.view()).toEqual(await samplePng());
});
