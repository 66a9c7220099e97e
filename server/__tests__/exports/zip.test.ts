import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { samplePdf } from '../../../dev/samples/samplePdf';
import { rename } from '../cases/caseClient';
import { allFiles } from '../media/mediaClient';
import { describeApi, describePostgresApi, type TestApi } from '../support/describeApi';
import { exportClient, exportUrl } from './exportClient';

async function loseAllFiles(api: TestApi) {
  await Promise.all((await allFiles(api)).map(api.backend.files.remove));
}

describeApi("an export's ZIP", getApi => {
  const owner = exportClient(getApi);
  const addPdf = async (caption: string) =>
    owner.addFile(await samplePdf(), { mediaKind: 'document', caption });
  const evidenceNames = async () => Object.keys(await owner.unpack()).slice(3);

  test.each(['report.html', 'case.geojson', 'case.kml'])('has the notices in %s', async name => {
    expect(await owner.read(name)).toMatch(/Not for navigation.*research use only/);
  });

  test('states its length', async () => {
    await addPdf('Log');

    const { headers, rawPayload } = await owner.download();

    expect(Number(headers['content-length'])).toBe(rawPayload.length);
  });

  test('is named plainly after the case', async () => {
    await owner.send(rename('"Cádiz"\r\n../1804'));

    const { headers } = await owner.download();

    expect(headers['content-disposition']).toBe('attachment; filename="cadiz-1804.zip"');
  });

  test('holds a document byte for byte', async () => {
    const pdf = await samplePdf();
    await owner.addFile(pdf, { mediaKind: 'document', caption: 'Log' });

    expect(Buffer.from((await owner.unpack())['evidence/001-log.pdf'])).toEqual(pdf);
  });

  test.each([
    ['../../Log', 'evidence/001-log.pdf'],
    ['航海日誌', 'evidence/001-evidence.pdf'],
  ])('keeps the evidence "%s" at %s', async (caption, name) => {
    await addPdf(caption);

    expect(await evidenceNames()).toEqual([name]);
  });

  test('tells equal captions apart', async () => {
    await addPdf('Log');
    await addPdf('Log');

    expect(await evidenceNames()).toEqual(['evidence/001-log.pdf', 'evidence/002-log.pdf']);
  });

  test('is still made when the disk has lost a file', async () => {
    await addPdf('Log');
    await loseAllFiles(getApi());

    expect(await owner.read('report.html')).toContain('The server does not have this file');
  });
});

describePostgresApi('a large export over a real connection', getApi => {
  const owner = exportClient(getApi);

  beforeEach(async () => {
    const pdf = await samplePdf();
    const largePdf = Buffer.concat([pdf, Buffer.alloc(20_000_000, ' '), pdf]);
    await owner.addFile(largePdf, { mediaKind: 'document' });
    await owner.addFile(largePdf, { mediaKind: 'document' });
  });

  async function startDownload(): Promise<IncomingMessage> {
    const url = await getApi().server.listen({ host: '127.0.0.1', port: 0 });
    const headers = { authorization: `Bearer ${owner.token()}` };
    const [response] = await once(get(url + exportUrl, { headers }), 'response');
    return response;
  }

  test('closes its one open file when the client drops', async () => {
    const read = jest.spyOn(getApi().backend.files, 'read');
    const download = await startDownload();

    download.destroy();

    await expect(finished(read.mock.results[0].value)).rejects.toThrow('Premature close');
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('is cut off when a file is deleted meanwhile', async () => {
    const download = await startDownload();

    await loseAllFiles(getApi());

    await expect(buffer(download)).rejects.toThrow('aborted');
  });
});
