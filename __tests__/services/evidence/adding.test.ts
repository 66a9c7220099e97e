import { adding } from '@lagan/domain/cases/intents';
import { limits } from '@lagan/domain/limits';
import { mediaSizeSchema } from '@lagan/domain/media';
import { waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { samplePng } from '../../../dev/samples/sampleImages';
import { samplePdf } from '../../../dev/samples/samplePdf';
import { openResearchersPhones, type ResearchersPhones } from './researchersPhones';

let api: ResearchersPhones['api'];
let phone: ResearchersPhones['phone'];
let tablet: ResearchersPhones['tablet'];
let caseId: string;

beforeEach(async () => {
  ({ api, phone, tablet, caseId } = await openResearchersPhones());
});

afterEach(() => [phone, tablet].forEach(({ account }) => account.close()));

const uploads = () => phone.account.uploads.state.getState().uploads;

function anUploadFails() {
  return waitFor(() => expect(uploads()).toMatchObject([{ status: 'failed' }]));
}

describe('a photo added offline, after a restart and a purge of temporary files', () => {
  beforeEach(async () => {
    phone.goOffline();
    await phone.addPhoto();
    phone.purgeTemporaryFiles();
    await phone.restart();
  });

  test('still shows', async () => {
    expect(await phone.view()).toEqual(await samplePng());
  });

  test('shows on a second device once the first is online', async () => {
    await phone.reconnect();
    await phone.fileArrives();
    await tablet.account.sync.now();

    expect(await tablet.view()).toEqual(await samplePng());
  });
});

test('a PDF reaches a second device', async () => {
  const pdf = await samplePdf();

  await phone.account.evidence.add(caseId, await phone.stage(pdf), 'Manifest');
  await phone.fileArrives();
  await tablet.account.sync.now();

  expect(await tablet.view()).toEqual(pdf);
});

test.each(mediaSizeSchema.options)('an uploaded photo shows offline at %s size', async size => {
  await phone.addUploadedPhoto();

  phone.goOffline();
  await phone.restart();

  expect(await phone.view(size)).toEqual(await samplePng());
});

test('an upload waits until the server has its row', async () => {
  const upload = jest.spyOn(phone.device.transfers, 'upload');
  api.failWith(503);

  await phone.addPhoto();
  await phone.account.sync.now();

  expect(upload).not.toHaveBeenCalled();
  expect(uploads()).toMatchObject([{ status: 'waiting' }]);
});

describe('while an upload has failed', () => {
  beforeEach(async () => {
    const upload = jest.spyOn(phone.device.transfers, 'upload');
    upload.mockRejectedValue(new Error('Broken pipe'));
    await phone.addPhoto();
    await phone.account.sync.now();
    await anUploadFails();
    upload.mockRestore();
  });

  test('another device has its row and nothing to show', async () => {
    await tablet.account.sync.now();

    expect(await tablet.view()).toBeNull();
  });

  test('it is sent again when a sync next succeeds', async () => {
    await phone.account.sync.now();

    await waitFor(() => expect(phone.allOf('evidence')[0].file).not.toBeNull());
  });

  test('a later photo goes past it, though it keeps failing', async () => {
    phone.files.contents.delete(phone.mediaPaths()[0]);

    await phone.addPhoto('Anchor');
    await phone.fileArrives(1);

    await waitFor(() => expect(uploads()).toMatchObject([{ status: 'failed' }]));
  });

  test('it counts as unsent work', async () => {
    expect(await phone.account.countUnsentWork()).toBe(1);
  });
});

test('a photo whose row and file are both unsent counts once', async () => {
  phone.goOffline();
  await phone.addPhoto();

  expect(await phone.account.countUnsentWork()).toBe(1);
});

test('an upload queue that cannot be read is not counted as empty', async () => {
  jest.spyOn(phone.files, 'list').mockRejectedValue(new Error('The disk is busy.'));
  await phone.restart();

  await expect(phone.account.countUnsentWork()).rejects.toThrow('The disk is busy.');
});

test('an upload whose receipt was lost ends at the next sync', async () => {
  const { upload } = phone.device.transfers;
  jest.spyOn(phone.device.transfers, 'upload').mockImplementationOnce(async request => {
    await upload(request);
    throw new Error('Broken pipe');
  });
  await phone.addPhoto();
  await anUploadFails();

  await phone.account.sync.now();

  await waitFor(() => expect(uploads()).toEqual([]));
});

test('evidence past the cap is refused and leaves no file', async () => {
  phone.goOffline();
  const facts = { caption: 'Bell', date: null, position: null, mediaKind: 'image' } as const;
  const addOne = () =>
    adding(caseId, { type: 'evidence', id: uuid(), mediaFileId: uuid(), ...facts });
  await phone.account.caseBook.save(...Array.from({ length: limits.itemsInCase.evidence }, addOne));

  await expect(phone.addPhoto()).rejects.toThrow('A case holds at most 200 evidence items.');

  expect(phone.mediaPaths()).toEqual([]);
});

test('a kill just before the row is saved leaves no upload waiting for ever', async () => {
  await phone.account.uploads.add([{ file: await phone.stage(await samplePng()), fields: {} }]);

  await phone.restart();

  await waitFor(() => expect(phone.mediaPaths()).toEqual([]));
});
