import { summaryOf } from '@lagan/domain/archive/record';
import { describeApi, describePostgresApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

const kindsOfLink = [
  { type: 'expedition', field: 'wreckIds', namedType: 'wreck' },
  { type: 'trade', field: 'routeIds', namedType: 'route' },
] as const;

describeApi('links', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  describe.each(kindsOfLink)('from $type to $namedType', ({ type, field, namedType }) => {
    test("named records come in the curator's order", async () => {
      const alpha = await curator.add({ type: namedType, title: 'Alpha' });
      const zulu = await curator.add({ type: namedType, title: 'Zulu' });
      const { id } = await curator.add({ type, [field]: [zulu.id, alpha.id] });

      expect(await researcher.read(id)).toMatchObject({
        [field]: [zulu.id, alpha.id],
        linked: [summaryOf(zulu), summaryOf(alpha)],
      });
    });

    test('a named record links back', async () => {
      const named = await curator.add({ type: namedType });
      const naming = await curator.add({ type, [field]: [named.id] });

      expect((await researcher.read(named.id)).linked).toEqual([summaryOf(naming)]);
    });

    test('a removed link no longer links back', async () => {
      const named = await curator.add({ type: namedType });
      const naming = await curator.add({ type, [field]: [named.id] });

      await curator.put(naming, { [field]: [] });

      expect((await researcher.read(named.id)).linked).toEqual([]);
    });

    test('a researcher sees nothing of a named draft, not even its id', async () => {
      const draft = await curator.add({ type: namedType, status: 'draft' });
      const { id } = await curator.add({ type, [field]: [draft.id] });

      expect(await researcher.read(id)).toMatchObject({ [field]: [], linked: [] });
    });

    test('a researcher sees no link back to a draft', async () => {
      const named = await curator.add({ type: namedType });
      await curator.add({ type, status: 'draft', [field]: [named.id] });

      expect((await researcher.read(named.id)).linked).toEqual([]);
    });

    test('a curator sees a named draft', async () => {
      const draft = await curator.add({ type: namedType, status: 'draft' });
      const { id } = await curator.add({ type, [field]: [draft.id] });

      expect(await curator.read(id)).toMatchObject({
        [field]: [draft.id],
        linked: [summaryOf(draft)],
      });
    });

    test('a new record cannot name one that does not exist', async () => {
      expect(await curator.post({ type, [field]: ['999'] })).toMatchObject({
        status: 400,
        body: { fields: { [field]: `Record 999 is not a ${namedType} in the Archive.` } },
      });
    });

    test('an edit cannot name a record of another type', async () => {
      const record = await curator.add({ type });

      expect(await curator.put(record, { [field]: [record.id] })).toMatchObject({
        status: 400,
        body: { fields: { [field]: `Record ${record.id} is not a ${namedType} in the Archive.` } },
      });
    });
  });
});

describePostgresApi('stored links', getApi => {
  const curator = archiveClient(getApi, 'curator');

  test.each([
    ['expeditionWrecks', 'expedition'],
    ['tradeRoutes', 'trade'],
  ] as const)('the table %s itself refuses a link to another type', async (table, type) => {
    const id = Number((await curator.add({ type })).id);

    const insert = getApi()
      .database.insertInto(table)
      .values({ recordId: id, namedId: id, position: 0 });

    await expect(insert.execute()).rejects.toThrow('violates foreign key constraint');
  });
});
