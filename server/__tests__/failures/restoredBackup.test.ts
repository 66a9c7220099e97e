import { moving, sendingToBoard } from '@lagan/domain/cases/intents';
import { samplePhoto, startDrill, type Drill } from './support/drill';
import { until } from '../support/until';

let drill: Drill;

beforeEach(async () => {
  drill = await startDrill();
});

afterEach(() => drill.end());

async function withServerStopped(work: () => Promise<unknown>) {
  await drill.server.kill();
  await work();
  await drill.server.start();
}

const backUp = () => withServerStopped(drill.database.backUp);
const restore = () => withServerStopped(drill.database.restore);

async function syncRowWithoutFile(photo: Buffer) {
  const { phone, caseId } = drill;
  phone.network.stallsUploads = true;
  await phone.addEvidence(caseId, photo);
  await until(async () => (await drill.unfinishedUploads()).length === 1);
  phone.network.stallsUploads = false;
}

describe('after a restore from an older backup', () => {
  let photo: Buffer;

  beforeEach(async () => {
    const { phone, caseId } = drill;
    photo = await samplePhoto();
    await phone.addNote(caseId, 'In the backup');
    await phone.sendEverything();
    await backUp();
    await phone.addNote(caseId, 'Since the backup');
    await phone.addEvidence(await phone.addCase('Vigo'), photo);
    await phone.sendEverything();
    await restore();
    await phone.sync();
  });

  test('the work that only the phone holds needs attention', () => {
    expect(drill.phone.needsAttention()).toMatchObject([
      { edit: { item: { type: 'case', title: 'Vigo' } } },
      { edit: { item: { type: 'note', body: 'Since the backup' } } },
      { edit: { item: { type: 'evidence', caption: 'Bell' } } },
    ]);
  });

  test('"Save again" brings it all back, with its files', async () => {
    await drill.phone.saveAllAgain();

    const tablet = await drill.newPhone();
    expect(tablet.allOf('case')).toHaveLength(2);
    expect(tablet.noteBodies()).toEqual(['In the backup', 'Since the backup']);
    expect(await tablet.evidenceFiles()).toEqual([photo]);
  });
});

test('a file is sent again, unasked, when the backup has only its row', async () => {
  const { phone } = drill;
  const photo = await samplePhoto();
  await syncRowWithoutFile(photo);
  await backUp();
  await phone.sendEverything();

  await restore();
  await phone.sendEverything();

  expect(await drill.evidenceOnServer()).toEqual([photo]);
});

test('"Save again" sends a file that the restored server refused for having no row', async () => {
  const { phone } = drill;
  const photo = await samplePhoto();
  await backUp();
  await syncRowWithoutFile(photo);
  await restore();
  await phone.resumeUploads();
  await phone.untilUploadFails();
  await phone.sync();

  await phone.saveAllAgain();

  expect(await drill.evidenceOnServer()).toEqual([photo]);
});

test('"Save again" moves a card back to the column that it reached after the backup', async () => {
  const { phone, caseId } = drill;
  await phone.addNote(caseId, 'Anchor');
  await phone.save(sendingToBoard(phone.allOf('note')[0]));
  await phone.sendEverything();
  await backUp();
  await phone.save(moving(phone.allOf('card')[0], 'confirmed', 0));
  await phone.sendEverything();
  await restore();
  await phone.sync();

  await phone.saveAllAgain();

  const tablet = await drill.newPhone();
  expect(tablet.allOf('card')).toMatchObject([{ column: 'confirmed' }]);
});

test('"Save again" brings back a file that another device saved again and then deleted', async () => {
  const { phone, caseId } = drill;
  const photo = await samplePhoto();
  await backUp();
  await phone.addEvidence(caseId, photo);
  await phone.sendEverything();
  const tablet = await drill.newPhone();
  await tablet.evidenceFiles();
  await restore();
  await tablet.sync();
  await tablet.saveAllAgain();
  await tablet.deleteFirstCase();
  await tablet.sendEverything();
  await phone.sync();

  await phone.saveAllAgain();
  // Only that try's refusal tells the phone that the case's id has been deleted.
  await phone.saveAllAgain();

  expect(await drill.evidenceOnServer()).toEqual([photo]);
});
