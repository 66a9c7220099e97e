import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request, type ClientRequest, type OutgoingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { limits } from '@lagan/domain/limits';
import { createAccount } from '../../../dev/fake-api/accounts';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { archiveClient } from '../archive/archiveClient';
import { describePostgresApi } from '../support/describeApi';
import { allFiles, formStart, formType, wholeForm } from './mediaClient';

const startOfModel = sampleGlb({ sizeBytes: 100_000 });

describePostgresApi('uploads over a real connection', getApi => {
  const archive = archiveClient(getApi, 'curator');

  beforeEach(() => archive.add());

  async function startUpload(headers: OutgoingHttpHeaders = {}) {
    const { token } = await createAccount(getApi(), { role: 'curator' });
    const url = await getApi().server.listen({ host: '127.0.0.1', port: 0 });
    return request(`${url}/v1/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': formType, ...headers },
    });
  }

  async function answerTo(upload: ClientRequest) {
    const [response] = await once(upload, 'response');
    return json(response);
  }

  async function untilFileCountIs(count: number) {
    while ((await allFiles(getApi())).length !== count) {
      await sleep(10);
    }
  }

  test.each([
    ['a wrong type', Buffer.alloc(100_000), 'invalid'],
    ['too great a length', startOfModel, 'too_large'],
  ])('%s is refused before the rest is sent', async (_, start, code) => {
    const upload = await startUpload({ 'content-length': 2 * limits.uploadBytes.model });

    upload.write(Buffer.concat([formStart(), start]));
    const answer = await answerTo(upload);
    upload.destroy();

    expect(answer).toMatchObject({ code });
  });

  test.each(['keep-alive', 'close'])(
    'a client with "Connection: %s" can send all of a refused file and read why',
    async connection => {
      const upload = await startUpload({ connection });

      upload.end(wholeForm(Buffer.alloc(limits.uploadBytes.model)));
      const [answer] = await Promise.all([answerTo(upload), once(upload, 'finish')]);

      expect(answer).toMatchObject({ message: expect.stringContaining('is not a JPEG') });
    },
  );

  test('a dropped connection leaves nothing behind', async () => {
    const upload = await startUpload();
    upload.write(Buffer.concat([formStart(), startOfModel]));
    await untilFileCountIs(1);

    upload.destroy();
    await once(upload, 'error');
    await untilFileCountIs(0);

    expect((await archive.read('1')).model).toBeNull();
  });

  test('a media folder that cannot be written makes the server unavailable', async () => {
    // Permissions would not stop a test that runs as root, so a file takes the folder's place.
    await rm(getApi().mediaFolder, { recursive: true });
    await writeFile(getApi().mediaFolder, '');
    const upload = await startUpload();

    upload.end(wholeForm(sampleGlb()));

    expect(await answerTo(upload)).toMatchObject({ code: 'unavailable' });
  });
});
