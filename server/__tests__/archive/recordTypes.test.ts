import type { RecordContent } from '@lagan/domain/archive/record';
import { describeApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

const filledRecords: Partial<RecordContent>[] = [
  {
    type: 'expedition',
    team: [{ name: 'Ana Ruiz', role: 'Diver' }],
    objectives: ['Map the site', 'Date the hull'],
    technology: ['Sonar'],
    chronology: [{ date: '2015-08', event: 'First dive' }],
    sources: [{ label: 'Report', url: 'https://example.org/report' }],
  },
  {
    type: 'trade',
    narrative: 'Silk went east.\nSilver came west.',
    cargoes: ['Silk', 'Silver'],
    ports: [{ name: 'Manila', lat: 14.59, lon: 120.97 }],
    context: 'China taxed in silver.',
    curiosities: ['Beeswax still washes up.'],
  },
  {
    type: 'route',
    points: [
      { lat: 37, lon: 165 },
      { lat: 39, lon: -175 },
    ],
    period: 'The age of sail',
  },
];

describeApi('record types', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  describe.each(filledRecords)('$type', fields => {
    test('a researcher reads every field that the curator wrote', async () => {
      const { id } = await curator.add(fields);

      expect(await researcher.read(id)).toMatchObject(fields);
    });

    test('an edit stores every field', async () => {
      const bare = await curator.add({ type: fields.type });

      await curator.put(bare, fields);

      expect(await researcher.read(bare.id)).toMatchObject(fields);
    });

    test('it is listed apart from wrecks', async () => {
      await curator.add({ type: 'wreck' });
      const { type, title } = await curator.add(fields);

      expect(await researcher.listTitles({ type })).toEqual([title]);
    });

    test('a search finds it', async () => {
      await curator.add({ ...fields, title: 'Galeón de Manila' });

      expect(await researcher.listTitles({ q: 'galeon' })).toEqual(['Galeón de Manila']);
    });
  });

  test("an edit replaces a wreck's sources", async () => {
    const wreck = await curator.add({ sources: [{ label: 'Hearsay', url: null }] });
    const sources = [{ label: 'Inquiry', url: 'https://example.org/inquiry' }];

    await curator.put(wreck, { sources });

    expect(await researcher.read(wreck.id)).toMatchObject({ sources });
  });

  test('rows keep text that looks like array syntax', async () => {
    const cargoes = ['NULL', '{"silk", wax}', 'back\\slash'];
    const { id } = await curator.add({ type: 'trade', cargoes });

    expect(await researcher.read(id)).toMatchObject({ cargoes });
  });

  test("a record's type cannot change", async () => {
    const wreck = await curator.add();

    expect(await curator.put(wreck, { type: 'expedition' })).toMatchObject({
      status: 400,
      body: { fields: { type: "A record's type cannot change. Add a new record instead." } },
    });
  });
});
