import { randomUUID } from 'node:crypto';
import { limits } from '@lagan/domain/limits';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { samplePng } from '../../../dev/samples/sampleImages';
import { archiveClient } from '../archive/archiveClient';
import { describeApi } from '../support/describeApi';
import { allFiles, mediaClient } from './mediaClient';

describeApi('uploads', getApi => {
  const archive = archiveClient(getApi, 'curator');
  const curator = mediaClient(getApi, 'curator');
  const otherCurator = mediaClient(getApi, 'curator');
  const id = randomUUID();

  beforeEach(() => archive.add());

  test('an upload is answered with its media file', async () => {
    const { status, body } = await curator.upload(await samplePng(), { id, caption: 'Cañón' });

    expect(status).toBe(201);
    expect(body).toEqual({
      id,
      kind: 'image',
      mime: 'image/png',
      sizeBytes: expect.any(Number),
      width: 64,
      height: 48,
      caption: 'Cañón',
      credit: '',
      url: `/v1/media/${id}`,
    });
  });

  test("an upload joins its record and leaves the record's version alone", async () => {
    const image = await curator.addImage();

    expect(await archive.read('1')).toMatchObject({ version: 1, images: [image] });
  });

  test('a model of exactly the greatest size is taken', async () => {
    const sizeBytes = limits.uploadBytes.model;

    expect(await curator.add(sampleGlb({ sizeBytes }))).toMatchObject({ kind: 'model', sizeBytes });
  });

  test('a model may hold its textures as data URIs', async () => {
    const model = sampleGlb({ gltf: { images: [{ uri: 'data:image/png;base64,AAAA' }] } });

    expect((await curator.upload(model)).status).toBe(201);
  });

  test('a new model replaces the old one and its file', async () => {
    await curator.add(sampleGlb());
    const newer = await curator.add(sampleGlb());

    expect((await archive.read('1')).model).toEqual(newer);
    expect(await allFiles(getApi())).toHaveLength(1);
  });

  test('an upload that is sent again gives the same file', async () => {
    const first = await curator.add(sampleGlb(), { id });

    expect(await curator.add(sampleGlb(), { id })).toEqual(first);
    expect(await allFiles(getApi())).toHaveLength(1);
  });

  test('an upload that is sent three times at once makes one file', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => curator.add(sampleGlb(), { id })));

    expect(answers.map(answer => answer.id)).toEqual([id, id, id]);
    expect(await allFiles(getApi())).toHaveLength(1);
  });

  test('a replaced model that is sent again does not displace the newer one', async () => {
    await curator.add(sampleGlb(), { id });
    const newer = await curator.add(sampleGlb());

    expect((await curator.upload(sampleGlb(), { id })).status).toBe(409);
    expect((await archive.read('1')).model).toEqual(newer);
  });

  test("the id of another curator's file is refused", async () => {
    await curator.add(sampleGlb(), { id });

    expect((await otherCurator.upload(sampleGlb(), { id })).status).toBe(409);
  });

  test('an id that is sent to two records at once joins only one', async () => {
    await archive.add();

    const answers = await Promise.all(
      ['1', '2'].map(recordId => curator.upload(sampleGlb(), { id, recordId })),
    );

    expect(answers.map(answer => answer.status).sort()).toEqual([201, 409]);
  });
});
