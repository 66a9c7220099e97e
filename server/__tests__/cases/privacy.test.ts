import { randomUUID } from 'node:crypto';
import { addingToDossier } from '@lagan/domain/cases/intents';
import { dossierItemIdOf } from '@lagan/domain/cases/items';
import { describeApi } from '../support/describeApi';
import {
  addCase,
  addNote,
  caseClient,
  caseId,
  edit,
  noteId,
  remove,
  rename,
  update,
} from './caseClient';

describeApi('pulling cases', getApi => {
  const owner = caseClient(getApi);

  test('no cache may keep a pull', async () => {
    expect((await owner.get()).headers['cache-control']).toBe('no-store');
  });
});

describeApi('another account, even a curator’s', getApi => {
  const owner = caseClient(getApi);
  const other = caseClient(getApi, 'curator');

  const otherCaseId = randomUUID();
  const dossierItemId = dossierItemIdOf(caseId, '7');
  const note = addNote();
  const newText = { type: 'note', body: 'Overwritten' } as const;
  let ownerCursor: string;

  beforeEach(async () => {
    ownerCursor = (await owner.send(addCase(), note, edit(addingToDossier(caseId, '7')))).cursor;
    await other.send(addCase({ id: otherCaseId }));
  });

  test('pulls only its own cases', async () => {
    expect((await other.pull()).items).toMatchObject([{ id: otherCaseId }]);
  });

  test('starts from nothing with the owner’s cursor', async () => {
    expect(await other.pull(ownerCursor)).toMatchObject({
      items: [{ id: otherCaseId }],
      isFromStart: true,
    });
  });

  test('cannot send edits after the owner’s cursor', async () => {
    expect((await other.post([], { after: ownerCursor })).status).toBe(409);
  });

  test('does not hear of the owner’s deletions', async () => {
    await owner.send(remove(noteId, [note]));
    await other.send();

    expect((await other.pull()).deleted).toEqual([]);
  });

  test.each([
    ['renaming the case', [rename('Taken')]],
    ['deleting the case', [remove(caseId, [note])]],
    ['adding a note', [addNote({ id: randomUUID() })]],
    ['editing a note', [update(noteId, newText)]],
    ['removing a dossier item', [remove(dossierItemId)]],
    ['editing the note through its own case', [update(noteId, newText, otherCaseId)]],
    ['deleting the note through its own case', [remove(noteId, [note], otherCaseId)]],
    ['giving a note of its own the same id', [addNote({ body: 'Mine' }, otherCaseId)]],
    ['giving a case of its own the same id', [addCase({ title: 'Mine' })]],
    ['deleting a case of its own with the same id', [addCase(), remove(caseId)]],
  ])('changes nothing of the owner’s by %s', async (_name, edits) => {
    const before = await owner.pull();

    await other.send(...edits);

    expect(await owner.pull()).toEqual(before);
  });

  test('is answered as if the owner’s case did not exist', async () => {
    const { refusals } = await other.send(addNote(), addNote({}, randomUUID()));

    expect(refusals).toEqual(['Its case no longer exists.', 'Its case no longer exists.']);
  });

  test('cannot link a note to the owner’s dossier item', async () => {
    await other.send(addNote({ dossierItemId }, otherCaseId));

    expect(await other.find(noteId)).toMatchObject({ dossierItemId: null });
  });

  test('can use an edit id that the owner has used', async () => {
    await other.send({ ...addNote({ body: 'Mine' }, otherCaseId), id: note.id });

    expect(await other.find(noteId)).toMatchObject({ body: 'Mine' });
  });
});
