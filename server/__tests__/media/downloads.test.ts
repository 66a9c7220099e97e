import { randomUUID } from 'node:crypto';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { archiveClient } from '../archive/archiveClient';
import { describeApi } from '../support/describeApi';
import { mediaClient } from './mediaClient';

describeApi('downloads', getApi => {
  const archive = archiveClient(getApi, 'curator');
  const curator = mediaClient(getApi, 'curator');
  const researcher = mediaClient(getApi, 'researcher');
  const model = sampleGlb({ sizeBytes: 4_000 });

  beforeEach(() => archive.add());

  async function unpublish() {
    await archive.put(await archive.read('1'), { status: 'draft' });
  }

  test('a model comes back byte for byte, uncompressed', async () => {
    const { url } = await curator.add(model);

    expect((await researcher.download(url)).rawPayload).toEqual(model);
  });

  test('a file states its type, its length and that it is private', async () => {
    const { url } = await curator.add(model);

    expect((await researcher.download(url)).headers).toMatchObject({
      'content-type': 'model/gltf-binary',
      'content-length': '4000',
      'cache-control': 'private, no-cache',
    });
  });

  test.each(['full', 'screen', 'thumbnail'])(
    "to a researcher, a draft's %s image is like one that does not exist",
    async size => {
      const { url } = await curator.addImage();
      await unpublish();

      const hidden = await researcher.download(`${url}?size=${size}`);
      const unknown = await researcher.download(`/v1/media/${randomUUID()}`);

      expect([hidden.statusCode, hidden.body]).toEqual([404, unknown.body]);
    },
  );

  test('a model has no thumbnail', async () => {
    const { url } = await curator.add(model);

    expect((await researcher.download(`${url}?size=thumbnail`)).statusCode).toBe(400);
  });
});
