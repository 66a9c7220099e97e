import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describePostgresApi } from '../support/describeApi';
import { addCase, addNote, caseClient, caseId, noteId, remove, update } from './caseClient';

const tables = [
  'cases',
  'caseItems',
  'deletedCaseItems',
  'caseRevisions',
  'caseEditAnswers',
] as const;

describePostgresApi('stored cases', getApi => {
  const ada = caseClient(getApi);
  const note = addNote({ body: 'Secret position' });

  beforeEach(() => ada.send(addCase({ title: 'Secret wreck' }), note));

  async function allRows() {
    const { database } = getApi();
    const rows = await Promise.all(
      tables.map(table => database.selectFrom(table).selectAll().execute()),
    );
    return rows.flat();
  }

  test.each([
    ['note', noteId, 'Secret position'],
    ['case', caseId, 'Secret'],
  ])('no table keeps the text of a deleted %s', async (_type, id, text) => {
    await ada.send(remove(id, [note]));

    expect(JSON.stringify(await allRows())).not.toContain(text);
  });

  test('no table keeps the text of a refused edit', async () => {
    await ada.send(update(randomUUID(), { type: 'note', body: 'Refused text' }));

    expect(JSON.stringify(await allRows())).not.toContain('Refused text');
  });

  test('everything goes with its user', async () => {
    await ada.send(remove(noteId, [note]));

    await getApi().database.deleteFrom('users').execute();

    expect(await allRows()).toEqual([]);
  });

  test('an item cannot outlive its case', async () => {
    await getApi().database.deleteFrom('cases').execute();

    expect((await ada.pull()).items).toEqual([]);
  });

  test('a note’s outline cannot be saved over the note', async () => {
    const saveOutlines = getApi()
      .database.updateTable('caseItems')
      .set(({ ref }) => ({ item: ref('outline') }));

    await expect(saveOutlines.execute()).rejects.toThrow('note_has_text');
  });

  test('a batch whose answers cannot be stored changes nothing', async () => {
    const answers = getApi().database.schema.alterTable('caseEditAnswers');
    const deletion = remove(noteId, [note]);
    await answers.addCheckConstraint('fails', sql`edit_id <> ${sql.lit(deletion.id)}`).execute();

    await ada.post([deletion]);

    expect(await ada.find(noteId)).toMatchObject({ body: 'Secret position' });
  });
});
