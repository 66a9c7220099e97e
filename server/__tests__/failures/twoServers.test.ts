import { updating } from '@lagan/domain/cases/intents';
import { samplePhoto, startDrill, type Drill } from './support/drill';
import type { Phone } from './support/Phone';

let drill: Drill;
let phone: Phone;
let tablet: Phone;

beforeEach(async () => {
  drill = await startDrill();
  phone = drill.phone;
  await phone.addNote(drill.caseId, 'Original');
  await phone.sendEverything();
  tablet = await drill.newPhone(await drill.startServer());
});

afterEach(() => drill.end());

/** Neither server's transaction can end until both have begun. */
async function syncAtOnce(makeEdits: () => Promise<unknown>) {
  await drill.database.blockWrites('case_items');
  await makeEdits();
  await drill.database.untilBlocked(2);
  await drill.database.allowWrites();
  await Promise.all([phone.sendEverything(), tablet.sendEverything()]);
  await Promise.all([phone.sync(), tablet.sync()]);
}

function rewriteNote(device: Phone, body: string) {
  return device.save(updating(device.allOf('note')[0], { type: 'note', body }));
}

test('notes sent through two servers at once reach both devices', async () => {
  await syncAtOnce(async () => {
    await phone.addNote(drill.caseId, 'Anchor');
    await tablet.addNote(drill.caseId, 'Bell');
  });

  expect(phone.noteBodies()).toEqual(['Anchor', 'Bell', 'Original']);
  expect(tablet.noteBodies()).toEqual(['Anchor', 'Bell', 'Original']);
});

test('a note rewritten through two servers at once keeps both texts', async () => {
  await syncAtOnce(async () => {
    await rewriteNote(phone, 'Anchor');
    await rewriteNote(tablet, 'Bell');
  });

  const [note] = phone.allOf('note');
  const texts = [note, ...note.earlierVersions].map(({ body }) => body);
  expect(texts.sort()).toEqual(['Anchor', 'Bell']);
});

test('an edit that reaches both servers at once is applied once', async () => {
  const { send } = phone.network;
  jest.spyOn(phone.network, 'send').mockImplementationOnce(async edits => {
    const [answer] = await Promise.all([send(edits), tablet.network.send(edits)]);
    return answer;
  });

  await syncAtOnce(() => phone.addNote(drill.caseId, 'Anchor'));

  expect(await drill.notesOnServer()).toEqual(['Anchor', 'Original']);
});

test('a photo sent through one server opens through the other', async () => {
  const photo = await samplePhoto();
  await phone.addEvidence(drill.caseId, photo);
  await phone.sendEverything();

  await tablet.sync();

  expect(await tablet.evidenceFiles()).toEqual([photo]);
});
