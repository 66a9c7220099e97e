import { samplePhoto, startDrill, type Drill } from './support/drill';
import { until } from '../support/until';

let drill: Drill;

beforeEach(async () => {
  drill = await startDrill();
});

afterEach(() => drill.end());

test('a sync that loses its database connection finishes with nobody stepping in', async () => {
  const { phone, database, caseId } = drill;
  await database.blockWrites('case_items');
  await phone.addNote(caseId, 'Interrupted');
  await database.untilBlocked();

  await database.dropConnections();
  await database.allowWrites();
  await until(() => phone.book.outbox.length === 0);

  expect(await drill.notesOnServer()).toEqual(['Interrupted']);
});

test('an upload that loses its database connection arrives at the next sync', async () => {
  const { phone, database, caseId } = drill;
  const photo = await samplePhoto();
  await database.blockWrites('media');
  await phone.addEvidence(caseId, photo);
  await database.untilBlocked();

  await database.dropConnections();
  await database.allowWrites();
  await phone.untilUploadFails();
  await phone.sendEverything();

  expect(await drill.evidenceOnServer()).toEqual([photo]);
});
