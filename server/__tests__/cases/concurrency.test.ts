import { limits } from '@lagan/domain/limits';
import { describePostgresApi } from '../support/describeApi';
import { addCase, addCases, addNote, caseClient, noteId, update } from './caseClient';

describePostgresApi('syncs at the same time', getApi => {
  const ada = caseClient(getApi);
  const write = (body: string) => update(noteId, { type: 'note', body });

  test('every text written to one note is kept', async () => {
    await ada.send(addCase(), addNote());

    await Promise.all(['Bow', 'Stern', 'Keel', 'Mast'].map(body => ada.send(write(body))));

    expect(await ada.find(noteId)).toHaveProperty('earlierVersions.length', 4);
  });

  test('an edit sent several times is applied once', async () => {
    await ada.send(addCase(), addNote());
    const repeated = write('Bow');

    await Promise.all([ada.send(repeated), ada.send(repeated), ada.send(repeated)]);

    expect(await ada.find(noteId)).toHaveProperty('earlierVersions.length', 1);
  });

  test('only one new case gets the account’s last place', async () => {
    await ada.sendInBatches(addCases(limits.casesInAccount - 1));

    const answers = await Promise.all(addCases(5).map(newCase => ada.send(newCase)));

    expect(answers.filter(({ refusals }) => refusals[0] === null)).toHaveLength(1);
  });

  test('a read does not see edits that land while it runs', async () => {
    const casesSeen = await getApi().backend.cases.read(ada.userId(), async reader => {
      await reader.latestRevision();
      await ada.send(addCase());
      return reader.countCases();
    });

    expect(casesSeen).toBe(0);
  });
});
