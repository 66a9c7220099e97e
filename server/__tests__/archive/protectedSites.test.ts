import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { createAccount } from '../../../dev/fake-api/accounts';
import { describeApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

const exact = { lat: 63.27183, lon: -4.63142 };
const rounded = { lat: 63.3, lon: -4.6 };

/** Either coordinate to two decimals or more. */
const exactDigits = /63\.27|-4\.63/;

const roundedSummary = { position: rounded, positionAccuracy: 'approximate' };
const roundedPin = { lat: [rounded.lat], lon: [rounded.lon], isApproximate: [1] };

describeApi('protected sites', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');
  const mapPage = async () => (await researcher.get('map/pages/0')).body;
  let grave: ArchiveRecord;

  beforeEach(async () => {
    grave = await curator.add({ ...exact, title: 'War grave', isProtected: true });
    await curator.add({ type: 'expedition', wreckIds: [grave.id] });
  });

  describe.each([
    {
      way: 'its detail',
      path: 'records/1',
      shown: { ...rounded, positionAccuracy: 'approximate', isProtected: true },
    },
    { way: 'a list', path: 'records?type=wreck', shown: { items: [roundedSummary] } },
    { way: 'a search', path: 'records?q=war+grave', shown: { items: [roundedSummary] } },
    { way: "an expedition's links", path: 'records/2', shown: { linked: [roundedSummary] } },
  ])('in $way', ({ path, shown }) => {
    test('a researcher gets only the rounded position', async () => {
      const { body } = await researcher.get(path);

      expect(body).toMatchObject(shown);
      expect(JSON.stringify(body)).not.toMatch(exactDigits);
    });

    test('a curator gets the exact position', async () => {
      const { body } = await curator.get(path);

      expect(JSON.stringify(body)).toContain(`"lat":${exact.lat},"lon":${exact.lon}`);
    });
  });

  test.each([
    ['researcher', researcher],
    ['curator', curator],
  ])('on a map page, a %s gets only the rounded position', async (_, reader) => {
    const { body } = await reader.get('map/pages/0');

    expect(body).toMatchObject(roundedPin);
    expect(JSON.stringify(body)).not.toMatch(exactDigits);
  });

  test("the map's expeditions name the wreck without its position", async () => {
    const { body } = await researcher.get('map/features');

    expect(body.expeditions).toMatchObject([{ wreckIds: [grave.id] }]);
    expect(JSON.stringify(body)).not.toMatch(exactDigits);
  });

  // The routes come from the API's own description, so a new one is tried too.
  test('no GET route gives a researcher the exact position', async () => {
    const { server } = getApi();
    const { token } = await createAccount(getApi(), { role: 'researcher' });
    const headers = { authorization: `Bearer ${token}` };
    const { paths } = (await researcher.get('openapi.json')).body;
    const urls = Object.keys(paths).map(path =>
      path.replace('{id}', grave.id).replace('{page}', '0'),
    );

    const responses = await Promise.all(urls.map(url => server.inject({ url, headers })));

    const allText = responses.map(response => response.body).join('\n');
    expect(allText).toContain('War grave');
    expect(allText).not.toMatch(exactDigits);
  });

  test('a curator who reads and then saves the wreck leaves its stored position exact', async () => {
    await curator.put(await curator.read(grave.id), { cause: 'Torpedoed' });

    expect(await getApi().backend.records.find(grave.id)).toMatchObject({
      ...exact,
      positionAccuracy: 'exact',
      isProtected: true,
      cause: 'Torpedoed',
    });
  });

  test('marking a published wreck renews its map page with the rounded pin', async () => {
    const { body: unmarked } = await curator.put(grave, { isProtected: false });
    const before = await mapPage();

    await curator.put(unmarked, { isProtected: true });

    const after = await mapPage();
    expect(after.version).not.toBe(before.version);
    expect(after).toMatchObject(roundedPin);
  });

  test('a save that does not mention protection keeps it', async () => {
    const { body } = await curator.put(grave, { isProtected: undefined });

    expect(body.isProtected).toBe(true);
  });

  test('unmarking a published wreck renews its map page with the exact pin', async () => {
    const before = await mapPage();

    await curator.put(grave, { isProtected: false });

    const after = await mapPage();
    expect(after.version).not.toBe(before.version);
    expect(after).toMatchObject({ lat: [exact.lat], lon: [exact.lon], isApproximate: [0] });
  });

  test('a correction that rounds to the same place leaves the map page as it was', async () => {
    const before = await mapPage();

    await curator.put(grave, { lat: 63.31 });

    expect(await mapPage()).toEqual(before);
  });
});
