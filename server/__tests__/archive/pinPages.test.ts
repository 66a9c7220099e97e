import { UNDATED } from '@lagan/domain/archive/pinPages';
import { limits } from '@lagan/domain/limits';
import { sql } from 'kysely';
import { describeApi, describePostgresApi } from '../support/describeApi';
import { archiveClient, unknownPosition } from './archiveClient';

describeApi('map pages', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');
  const listedPages = async () => (await researcher.get('map/pages')).body.pages;
  const firstPage = async () => (await researcher.get('map/pages/0')).body;

  test('a page holds its pins as columns, under the listed version', async () => {
    await curator.add({ title: 'Dated', lostYear: -20 });
    await curator.add({
      title: 'Undated',
      countryCode: 'FJ',
      lat: -17,
      lon: 179,
      positionAccuracy: 'approximate',
    });
    const [{ version }] = await listedPages();

    expect(await firstPage()).toEqual({
      page: 0,
      version,
      id: [1, 2],
      lat: [36.05, -17],
      lon: [-4.75, 179],
      countryCode: ['ES', 'FJ'],
      periodFrom: [-20, UNDATED],
      periodTo: [-20, UNDATED],
      isApproximate: [0, 1],
      title: ['Dated', 'Undated'],
    });
  });

  test('coordinates are rounded to five decimals', async () => {
    await curator.add({ lat: 36.123456789 });

    expect((await firstPage()).lat).toEqual([36.12346]);
  });

  test.each([{ status: 'draft' } as const, unknownPosition])(
    'a wreck with %j has no pin',
    async fields => {
      await curator.add({ title: 'Pinned' });
      await curator.add(fields);

      expect((await firstPage()).title).toEqual(['Pinned']);
    },
  );

  test('publishing a draft lists its page', async () => {
    const draft = await curator.add({ status: 'draft' });

    await curator.put(draft, { status: 'published' });

    expect(await listedPages()).toMatchObject([{ page: 0 }]);
  });

  test('a page that loses its last pin is no longer listed', async () => {
    const wreck = await curator.add();

    await curator.put(wreck, { status: 'draft' });

    expect(await listedPages()).toEqual([]);
  });

  test('a page that is not listed is empty', async () => {
    expect((await firstPage()).id).toEqual([]);
  });

  test.each(['-1', 'one', '999999'])('the page %s is not found', async page => {
    expect((await researcher.get(`map/pages/${page}`)).status).toBe(404);
  });

  test('a new pin changes the version', async () => {
    await curator.add();
    const { version } = await firstPage();

    await curator.add();

    expect((await firstPage()).version).not.toBe(version);
  });

  test.each([
    { title: 'Renamed' },
    { lat: 37 },
    { countryCode: 'PT' },
    { lostYear: 1895 },
    { positionAccuracy: 'approximate' },
    { status: 'draft' },
  ] as const)('the edit %j changes the version', async changes => {
    await curator.add();
    const wreck = await curator.add();
    const { version } = await firstPage();

    await curator.put(wreck, changes);

    expect((await firstPage()).version).not.toBe(version);
  });

  test('an edit that no pin shows keeps the version', async () => {
    const wreck = await curator.add();
    const { version } = await firstPage();

    await curator.put(wreck, { history: 'Lost in a storm.' });

    expect((await firstPage()).version).toBe(version);
  });
});

describePostgresApi('the edge of a map page', getApi => {
  const curator = archiveClient(getApi, 'curator');

  test.each([
    [0, 'Last'],
    [1, 'First'],
  ])('page %i holds only its own ids', async (page, title) => {
    await sql`select setval('records_id_seq', ${limits.idsPerPinPage - 2})`.execute(
      getApi().database,
    );
    await curator.addTitles(['Last', 'First']);

    expect((await curator.get(`map/pages/${page}`)).body.title).toEqual([title]);
  });
});
