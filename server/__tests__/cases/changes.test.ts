import { randomUUID } from 'node:crypto';
import { entriesInPage } from '../../cases/listChanges';
import { describeApi } from '../support/describeApi';
import { addCase, addCases, addNote, caseClient, caseId, noteId, remove } from './caseClient';

describeApi('pulling changes', getApi => {
  const ada = caseClient(getApi);
  const nothing = { items: [], deleted: [], hasMore: false };

  test('an account that never had an edit has no cursor', async () => {
    expect(await ada.pull()).toEqual({ ...nothing, cursor: null, isFromStart: true });
  });

  test.each([
    ['no cursor', undefined],
    ['an unknown cursor', randomUUID()],
  ])('%s gives everything from the start', async (_name, since) => {
    const { cursor } = await ada.send(addCase());

    expect(await ada.pull(since)).toMatchObject({
      items: [{ id: caseId }],
      cursor,
      isFromStart: true,
    });
  });

  test('the newest cursor gives nothing', async () => {
    const { cursor } = await ada.send(addCase());

    expect(await ada.pull(cursor)).toEqual({ ...nothing, cursor, isFromStart: false });
  });

  test('an older cursor gives only what changed since', async () => {
    const { cursor } = await ada.send(addCase());
    await ada.send(addNote());

    expect(await ada.pull(cursor)).toMatchObject({ items: [{ id: noteId }], isFromStart: false });
  });

  test('a deleted case is reported with all that was in it', async () => {
    const note = addNote();
    const { cursor } = await ada.send(addCase(), note);
    await ada.send(remove(caseId, [note]));

    const { deleted } = await ada.pull(cursor);

    expect(new Set(deleted.map(({ id }) => id))).toEqual(new Set([caseId, noteId]));
  });

  test('a pull after edits that the server has is served', async () => {
    const { cursor } = await ada.send(addCase());

    expect((await ada.get({ after: cursor })).status).toBe(200);
  });

  test('a pull after edits that the server has lost is a conflict', async () => {
    expect((await ada.get({ after: randomUUID() })).status).toBe(409);
  });

  describe('with three revisions that each nearly fill a page', () => {
    const revisionSize = entriesInPage - 1;

    beforeEach(() => ada.sendInBatches(addCases(3 * revisionSize), revisionSize));

    test('the first page runs to the end of the second revision', async () => {
      const { items, hasMore } = await ada.pull();

      expect([items.length, hasMore]).toEqual([2 * revisionSize, true]);
    });

    test('the last page holds the rest', async () => {
      const { items, hasMore } = await ada.pull((await ada.pull()).cursor);

      expect([items.length, hasMore]).toEqual([revisionSize, false]);
    });

    test('a deletion made between two pages comes in the later one', async () => {
      const firstPage = await ada.pull();
      const { id } = firstPage.items[0];
      await ada.send(remove(id, [], id));

      expect((await ada.pull(firstPage.cursor)).deleted).toEqual([{ caseId: id, id }]);
    });
  });
});
