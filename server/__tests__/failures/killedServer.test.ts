import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { subDays } from 'date-fns';
import { samplePhoto, startDrill, type Drill } from './support/drill';
import { until } from '../support/until';

let drill: Drill;

beforeEach(async () => {
  drill = await startDrill();
});

afterEach(() => drill.end());

describe('a server killed during a sync', () => {
  test('in mid-transaction ends up with each note once', async () => {
    const { phone, server, database, caseId } = drill;
    await phone.addNote(caseId, 'Acknowledged');
    await phone.sendEverything();
    await database.blockWrites('case_items');
    await phone.addNote(caseId, 'Interrupted');
    await database.untilBlocked();

    await server.kill();
    await database.allowWrites();
    await server.start();
    await phone.sendEverything();

    expect(await drill.notesOnServer()).toEqual(['Acknowledged', 'Interrupted']);
  });

  test('between taking the edits and giving the changes ends up with each note once', async () => {
    const { phone, server, caseId } = drill;
    const { send } = phone.network;
    jest
      .spyOn(phone.network, 'send')
      .mockImplementationOnce(edits => send(edits).finally(() => server.kill()));
    await phone.addNote(caseId, 'Sent twice');
    await phone.sync();

    await server.start();
    await phone.sendEverything();

    expect(await drill.notesOnServer()).toEqual(['Sent twice']);
  });
});

describe('a server killed with half of an upload', () => {
  let photo: Buffer;

  beforeEach(async () => {
    const { phone, server, caseId } = drill;
    photo = await samplePhoto();
    phone.network.stallsUploads = true;
    await phone.addEvidence(caseId, photo);
    await until(async () => (await drill.unfinishedUploads()).length === 1);
    await server.kill();
    await phone.untilUploadFails();
    phone.network.stallsUploads = false;
  });

  test('gets the whole file, once, at the next sync', async () => {
    await drill.server.start();
    await drill.phone.sendEverything();

    expect(await drill.evidenceOnServer()).toEqual([photo]);
    expect(await drill.storedUploads()).toHaveLength(1);
  });

  test('has nothing left of it a day later', async () => {
    const [half] = await drill.unfinishedUploads();
    const overADayAgo = subDays(new Date(), 2);
    await utimes(join(drill.mediaFolder, half), overADayAgo, overADayAgo);

    await drill.server.start();
    await until(async () => (await drill.unfinishedUploads()).length === 0);

    expect(await drill.storedUploads()).toEqual([]);
  });
});

test('a server killed between storing a file and saving its row gets the file again', async () => {
  const { phone, server, database, caseId } = drill;
  const photo = await samplePhoto();
  await database.blockWrites('media');
  await phone.addEvidence(caseId, photo);
  await database.untilBlocked();

  await server.kill();
  await database.allowWrites();
  await server.start();
  await phone.sendEverything();

  expect(await drill.evidenceOnServer()).toEqual([photo]);
});
