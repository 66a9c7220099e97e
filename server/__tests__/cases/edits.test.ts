import { randomUUID } from 'node:crypto';
import { addingToDossier } from '@lagan/domain/cases/intents';
import { dossierItemIdOf } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
import { describeApi } from '../support/describeApi';
import {
  addCase,
  addCases,
  addNote,
  caseClient,
  caseId,
  edit,
  noteId,
  remove,
  rename,
  update,
} from './caseClient';

const dossierItemId = dossierItemIdOf(caseId, '7');
const addToDossier = () => edit(addingToDossier(caseId, '7'));

describeApi('sending edits', getApi => {
  const ada = caseClient(getApi);

  test('edits are applied in order', async () => {
    await ada.send(addCase(), rename('Erebus'), rename('Terror'));

    expect(await ada.find(caseId)).toMatchObject({ title: 'Terror' });
  });

  test('a repeated edit changes nothing', async () => {
    const repeated = rename('Erebus');
    const { cursor } = await ada.send(addCase(), repeated);
    await ada.send(repeated);

    expect((await ada.pull(cursor)).items).toEqual([]);
  });

  test('a refused edit gets the same answer once it could have been accepted', async () => {
    const note = addNote();
    await ada.send(note, addCase());

    expect((await ada.send(note)).refusals).toEqual(['Its case no longer exists.']);
  });

  test('a repeat inside one batch gets the same answer', async () => {
    const note = addNote();

    const { refusals } = await ada.send(note, addCase(), note);

    expect(refusals).toEqual(['Its case no longer exists.', null, 'Its case no longer exists.']);
  });

  test.each([
    ['an unknown action', { ...rename('Erebus'), action: 'scuttle' }],
    ['too long a title', rename('x'.repeat(limits.caseTitleLength + 1))],
    ['an impossible time', { ...rename('Erebus'), madeAt: '2026-02-30T00:00:00Z' }],
  ])('an edit with %s is refused alone', async (_name, unreadable) => {
    const { refusals } = await ada.send(addCase(), unreadable, addNote());

    expect(refusals).toEqual([null, 'The server could not read this change.', null]);
  });

  test('an empty batch is accepted', async () => {
    expect((await ada.post([])).status).toBe(200);
  });

  test('a batch of too many edits is refused', async () => {
    expect((await ada.post(addCases(limits.editsInBatch + 1))).status).toBe(400);
  });

  test('a batch after edits that the server has is accepted', async () => {
    const { cursor } = await ada.send(addCase());

    expect((await ada.post([addNote()], { after: cursor })).status).toBe(200);
  });

  test('a batch after edits that the server has lost is a conflict, and is not applied', async () => {
    const { status } = await ada.post([addCase()], { after: randomUUID() });

    expect(status).toBe(409);
    expect((await ada.pull()).items).toEqual([]);
  });

  test('a deleted case cannot be added again', async () => {
    await ada.send(addCase(), remove(caseId));

    expect((await ada.send(addCase())).refusals).toEqual(['It has been deleted.']);
  });

  test('a record put back in a dossier is no longer reported as deleted', async () => {
    await ada.send(addCase(), addToDossier(), remove(dossierItemId));
    await ada.send(addToDossier());

    expect((await ada.pull()).deleted).toEqual([]);
  });

  test('a note keeps its text when its dossier item is removed', async () => {
    await ada.send(addCase(), addToDossier(), addNote({ body: 'Upright', dossierItemId }));
    await ada.send(remove(dossierItemId));

    expect(await ada.find(noteId)).toMatchObject({ body: 'Upright', dossierItemId: null });
  });

  test('text that an edit replaces unseen is kept as an earlier version', async () => {
    await ada.send(addCase(), addNote({ body: 'Upright' }));
    getApi().clock.advance(1000);
    await ada.send(update(noteId, { type: 'note', body: 'On her side' }));

    expect(await ada.find(noteId)).toMatchObject({ earlierVersions: [{ body: 'Upright' }] });
  });

  test('characters that PostgreSQL cannot store are dropped from a note', async () => {
    await ada.send(addCase(), addNote({ body: 'Up\0right\ud83d' }));

    expect(await ada.find(noteId)).toMatchObject({ body: 'Upright' });
  });

  describe('with room for one more case', () => {
    beforeEach(() => ada.sendInBatches(addCases(limits.casesInAccount - 1)));

    test('a second one is refused', async () => {
      const { refusals } = await ada.send(...addCases(2));

      expect(refusals).toEqual([null, 'An account holds at most 1,000 cases.']);
    });

    test('the last one can still be edited', async () => {
      expect((await ada.send(addCase(), rename('Erebus'))).refusals).toEqual([null, null]);
    });

    test('a deletion makes room in the same batch', async () => {
      await ada.send(addCase());

      expect((await ada.send(remove(caseId), ...addCases(1))).refusals).toEqual([null, null]);
    });

    test('a deletion makes room for a later batch', async () => {
      await ada.send(addCase());
      await ada.send(remove(caseId));

      expect((await ada.send(...addCases(1))).refusals).toEqual([null]);
    });
  });
});
