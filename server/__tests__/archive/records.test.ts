import { describeApi, describePostgresApi } from '../support/describeApi';
import { archiveClient, publishedWreck } from './archiveClient';

describeApi('records', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test('a researcher reads every field that the curator wrote', async () => {
    const fields = {
      yearFrom: 1887,
      yearTo: 1895,
      summary: 'A cruiser.',
      vesselType: 'Cruiser',
      builtYear: 1887,
      lostYear: 1895,
      cause: 'Storm',
      lengthM: 97.3,
      tonnage: 4725,
      depthM: 0,
      history: 'Left Tangier.\nNever arrived.',
      sources: [
        { label: 'Inquiry', url: 'https://example.org/inquiry' },
        { label: 'Port log', url: null },
      ],
    };
    const { id } = await curator.add(fields);

    const { body } = await researcher.get(`records/${id}`);

    expect(body).toMatchObject({ ...publishedWreck, ...fields });
  });

  test('creating a record answers with it as it is stored', async () => {
    const created = await curator.add();

    expect((await curator.get(`records/${created.id}`)).body).toEqual(created);
  });

  test('a record is a draft unless the curator publishes it', async () => {
    expect(await curator.add({ status: undefined })).toMatchObject({ status: 'draft' });
  });

  test('an invalid field is refused by name', async () => {
    expect(await curator.post({ lat: 91 })).toMatchObject({
      status: 400,
      body: { fields: { lat: 'A latitude lies between -90 and 90.' } },
    });
  });

  test('a researcher cannot create a record', async () => {
    expect((await researcher.post()).status).toBe(403);
  });

  test('a researcher cannot edit a record', async () => {
    const wreck = await curator.add();

    expect((await researcher.put(wreck, { title: 'Mine' })).status).toBe(403);
  });

  test('to a researcher, a draft is the same as a record that does not exist', async () => {
    const draft = await curator.add({ status: 'draft' });
    const missing = await researcher.get('records/999');

    expect(await researcher.get(`records/${draft.id}`)).toMatchObject({
      status: 404,
      body: missing.body,
    });
  });

  test('a curator reads a draft', async () => {
    const draft = await curator.add({ status: 'draft' });

    expect((await curator.get(`records/${draft.id}`)).status).toBe(200);
  });

  test.each(['abc', '0', '99999999999'])('the id %s is not found', async id => {
    expect((await researcher.get(`records/${id}`)).status).toBe(404);
  });

  test('an edit is stored as the next version', async () => {
    const wreck = await curator.add();

    await curator.put(wreck, { title: 'Vasa', depthM: 32 });

    const { body } = await researcher.get(`records/${wreck.id}`);
    expect(body).toMatchObject({ title: 'Vasa', depthM: 32, version: 2 });
  });

  test('an edit of an older version changes nothing', async () => {
    const wreck = await curator.add();
    await curator.put(wreck, { title: 'First' });

    await curator.put(wreck, { title: 'Second' });

    expect(await researcher.listTitles()).toEqual(['First']);
  });

  test('of two edits at once, one is refused as a conflict', async () => {
    const wreck = await curator.add();

    const answers = await Promise.all([
      curator.put(wreck, { title: 'One' }),
      curator.put(wreck, { title: 'Other' }),
    ]);

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  test('an edit of a record that does not exist is not found', async () => {
    const wreck = await curator.add();

    expect((await curator.put({ ...wreck, id: '999' }, {})).status).toBe(404);
  });
});

describePostgresApi('stored records', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test("a record outlives its curator's account", async () => {
    const wreck = await curator.add();

    await getApi().database.deleteFrom('users').where('id', '=', wreck.createdBy).execute();

    expect((await researcher.get(`records/${wreck.id}`)).body).toEqual({
      ...wreck,
      createdBy: null,
    });
  });

  test.each([
    { lat: 91 },
    { lon: null },
    { positionAccuracy: 'unknown' },
    { lostYear: 0 },
    { depthM: -1 },
  ] as const)('the database itself refuses a wreck with %j', async fields => {
    await curator.add();

    const update = getApi().database.updateTable('wrecks').set(fields).execute();

    await expect(update).rejects.toThrow('violates check constraint');
  });
});
