import { limits } from '@lagan/domain/limits';
import { describeApi } from '../support/describeApi';
import { archiveClient, unknownPosition } from './archiveClient';

describeApi('the list of records', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test('an empty Archive has no records and no next page', async () => {
    expect(await researcher.list()).toEqual({ items: [], nextCursor: null });
  });

  test('an item holds what a card shows', async () => {
    const { id } = await curator.add({ lostYear: 1895 });

    expect((await researcher.list()).items).toEqual([
      {
        id,
        type: 'wreck',
        title: 'Reina Regente',
        countryCode: 'ES',
        status: 'published',
        yearFrom: null,
        yearTo: null,
        lostYear: 1895,
        position: { lat: 36.05, lon: -4.75 },
        positionAccuracy: 'exact',
        thumbnailId: null,
        hasModel: false,
      },
    ]);
  });

  test('a wreck of unknown position is listed without one', async () => {
    await curator.add(unknownPosition);

    expect((await researcher.list()).items).toMatchObject([{ position: null }]);
  });

  test('titles are in order whatever their case and accents', async () => {
    await curator.addTitles(['Zeewijk', 'Émile', 'batavia', 'Erebus']);

    expect(await researcher.listTitles()).toEqual(['batavia', 'Émile', 'Erebus', 'Zeewijk']);
  });

  test('the next page carries on among records of the same title', async () => {
    await curator.addTitles(Array(limits.listPageSize).fill('Épave'));
    const last = await curator.add({ title: 'Épave' });
    const { nextCursor } = await researcher.list();

    const nextPage = await researcher.list({ cursor: String(nextCursor) });

    expect(nextPage.items).toMatchObject([{ id: last.id }]);
  });

  test('a full last page has no next page', async () => {
    await curator.addTitles(Array(limits.listPageSize).fill('Épave'));

    expect((await researcher.list()).nextCursor).toBeNull();
  });

  test.each(['nonsense', 'null', '{"title":"Vasa","id":"99999999999"}'])(
    'a cursor that holds %s is refused',
    async content => {
      const cursor = Buffer.from(content).toString('base64url');

      expect(await researcher.get(`records?cursor=${cursor}`)).toMatchObject({
        status: 400,
        body: { message: 'That cursor is not valid. Load the list again from its start.' },
      });
    },
  );

  test('the country filter takes several countries', async () => {
    await curator.add({ title: 'Spanish', countryCode: 'ES' });
    await curator.add({ title: 'Portuguese', countryCode: 'PT' });
    await curator.add({ title: 'Swedish', countryCode: 'SE' });

    expect(await researcher.listTitles({ country: 'ES,SE' })).toEqual(['Spanish', 'Swedish']);
  });

  test('the type filter leaves out other types', async () => {
    await curator.add();

    expect(await researcher.listTitles({ type: 'trade,route' })).toEqual([]);
  });

  test('a researcher is not shown drafts', async () => {
    await curator.add({ status: 'draft' });

    expect(await researcher.listTitles()).toEqual([]);
  });

  test.each(['draft', 'any'])('a researcher cannot ask for status %s', async status => {
    expect((await researcher.get(`records?status=${status}`)).status).toBe(403);
  });

  test.each([
    ['draft', ['Draft']],
    ['any', ['Draft', 'Published']],
  ])('a curator who asks for status %s gets %j', async (status, titles) => {
    await curator.add({ title: 'Draft', status: 'draft' });
    await curator.add({ title: 'Published' });

    expect(await curator.listTitles({ status })).toEqual(titles);
  });
});
