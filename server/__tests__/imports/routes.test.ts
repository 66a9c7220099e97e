import { limits } from '@lagan/domain/limits';
import { beginStep, findImport } from '../../imports/imports';
import { sweepImports } from '../../imports/sweep';
import { sweepMedia } from '../../media/sweep';
import { archiveClient } from '../archive/archiveClient';
import { day, inParallel, minute } from '../support/auth';
import { describeApi } from '../support/describeApi';
import { importClient, twoWrecks } from './importClient';

describeApi('importing by route', getApi => {
  const curator = importClient(getApi, 'curator');
  const archive = archiveClient(getApi, 'curator');
  const uploadedFiles = () => getApi().backend.files.list('imports');

  test('an upload answers before it is read, with a register named after the file', async () => {
    expect(await curator.upload(twoWrecks, 'Baltic 2.0.csv')).toMatchObject({
      status: 201,
      body: { stage: 'reading', options: { register: 'Baltic 2.0' } },
    });
  });

  test('a file past the limit is refused and not kept', async () => {
    const { status } = await curator.upload('x'.repeat(limits.importBytes + 1));

    expect(status).toBe(413);
    expect(await uploadedFiles()).toEqual([]);
  });

  test('the preview counts the wrecks and places some', async () => {
    expect((await curator.preview(twoWrecks)).preview).toMatchObject({
      counts: { wrecks: 2, positioned: 1, protected: 0, updated: 0, problems: 1 },
      sample: [{ title: 'Vasa', position: { lat: 59.33, lon: 18.09 } }],
    });
  });

  test('an unreadable file gives a failure and no preview', async () => {
    expect(await curator.preview('')).toMatchObject({
      stage: 'previewed',
      failure: expect.stringContaining('file'),
      preview: null,
    });
  });

  test('new options read the file again', async () => {
    const { preview } = await curator.preview(twoWrecks, { mapping: { title: 0, lat: 2, lon: 3 } });

    expect(preview?.sample).toMatchObject([{ title: 'W1' }]);
  });

  test('a column that the file lacks cannot be chosen', async () => {
    const { id, options } = await curator.preview(twoWrecks);

    expect(
      (await curator.send('PUT', `/${id}`, { ...options, mapping: { title: 5 } })).status,
    ).toBe(400);
  });

  test('problems come in pages', async () => {
    const { id } = await curator.preview(`title,depthM\n${'Mars,deep\n'.repeat(51)}`, {
      mapping: { title: 0, depthM: 1 },
    });
    const { nextCursor } = (await curator.send('GET', `/${id}/problems`)).body;

    expect((await curator.send('GET', `/${id}/problems?cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ row: 52, column: 'depthM', cell: 'deep' }],
      nextCursor: null,
    });
  });

  test('a cursor continues the list with older imports', async () => {
    await curator.upload(twoWrecks, 'first.csv');
    await curator.upload(twoWrecks, 'second.csv');
    const third = await curator.upload(twoWrecks, 'third.csv');

    expect((await curator.send('GET', `?cursor=${third.body.id}`)).body.items).toMatchObject([
      { fileName: 'second.csv' },
      { fileName: 'first.csv' },
    ]);
  });

  test('running stores drafts', async () => {
    await curator.run(twoWrecks);

    expect(await archive.listTitles({ status: 'draft' })).toEqual(['Mars', 'Vasa']);
  });

  test('running deletes the uploaded file', async () => {
    await curator.run(twoWrecks);

    expect(await uploadedFiles()).toEqual([]);
  });

  test('publishing puts the wrecks on the map', async () => {
    await curator.publish(twoWrecks);

    expect((await archive.get('map/pages/0')).body.title).toEqual(['Vasa']);
  });

  test("unpublishing withdraws only the import's wrecks", async () => {
    await archive.add({ title: 'Kronan' });
    await curator.take(await curator.publish(twoWrecks), 'unpublish');

    expect(await archive.listTitles()).toEqual(['Kronan']);
  });

  test('a step asked for twice at once is taken once', async () => {
    const { id } = await curator.preview(twoWrecks);

    expect(await inParallel(2, () => curator.send('POST', `/${id}/run`))).toEqual({
      200: 1,
      409: 1,
    });
  });

  test('a preview cannot be published', async () => {
    const { id } = await curator.preview(twoWrecks);

    expect((await curator.send('POST', `/${id}/publish`)).status).toBe(409);
  });

  test('discarding a preview deletes its file', async () => {
    await curator.send('DELETE', `/${(await curator.preview(twoWrecks)).id}`);

    expect(await uploadedFiles()).toEqual([]);
  });

  test('an import that has run cannot be discarded', async () => {
    const { id } = await curator.run(twoWrecks);

    expect((await curator.send('DELETE', `/${id}`)).status).toBe(409);
  });

  describe('a step whose server died', () => {
    async function interruptedImport() {
      const { backend, clock } = getApi();
      const { id } = await curator.preview(twoWrecks);
      await beginStep(backend, await findImport(backend, id), 'importing');
      clock.advance(minute);
      return curator.whenResting(id);
    }

    test('shows as failed within a minute', async () => {
      expect(await interruptedImport()).toMatchObject({
        stage: 'previewed',
        failure: expect.stringContaining('could not finish'),
      });
    });

    test('can be taken again', async () => {
      expect(await curator.take(await interruptedImport(), 'run')).toMatchObject({
        stage: 'draft',
        failure: null,
      });
    });
  });

  test.each([
    [6, 1],
    [8, 0],
  ])('after %i days, the sweeps leave an abandoned preview %i files', async (days, count) => {
    const { backend, clock } = getApi();
    await curator.preview(twoWrecks);
    clock.advance(days * day);
    await sweepMedia(backend);
    await sweepImports(backend);

    expect(await uploadedFiles()).toHaveLength(count);
  });
});
