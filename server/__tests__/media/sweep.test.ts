import { randomUUID } from 'node:crypto';
import { incomingPath, storedPath } from '../../media/storedFiles';
import { sweepMedia } from '../../media/sweep';
import { archiveClient } from '../archive/archiveClient';
import { describeApi } from '../support/describeApi';
import { allFiles, mediaClient } from './mediaClient';

describeApi('sweeping media', getApi => {
  const archive = archiveClient(getApi, 'curator');
  const curator = mediaClient(getApi, 'curator');
  const unfinishedUpload = incomingPath(randomUUID());
  const fileWithNoRow = storedPath(randomUUID(), 'full');

  beforeEach(() => archive.add());

  const leave = (path: string) => getApi().backend.files.write(path, Buffer.from('left behind'));

  async function sweepAfter({ days }: { days: number }) {
    getApi().clock.advance(days * 24 * 60 * 60 * 1000);
    await sweepMedia(getApi().backend);
  }

  test('an upload that another server may still be receiving stays', async () => {
    await leave(unfinishedUpload);

    await sweepAfter({ days: 0.5 });

    expect(await allFiles(getApi())).toEqual([unfinishedUpload]);
  });

  test('an abandoned upload is deleted', async () => {
    await leave(unfinishedUpload);

    await sweepAfter({ days: 2 });

    expect(await allFiles(getApi())).toEqual([]);
  });

  test('an old file with no row stays for 30 days after it is noticed', async () => {
    await leave(fileWithNoRow);

    await sweepAfter({ days: 365 });
    await sweepAfter({ days: 29 });

    expect(await allFiles(getApi())).toEqual([fileWithNoRow]);
  });

  test('a file that has had no row for over 30 days is deleted', async () => {
    await leave(fileWithNoRow);

    await sweepAfter({ days: 0 });
    await sweepAfter({ days: 20 });
    await sweepAfter({ days: 11 });

    expect(await allFiles(getApi())).toEqual([]);
  });

  test('files in use stay', async () => {
    await curator.addImage();

    await sweepAfter({ days: 0 });
    await sweepAfter({ days: 365 });

    expect(await allFiles(getApi())).toHaveLength(3);
  });

  test("a removed image's files go even if the server died after deleting its row", async () => {
    const { id } = await curator.addImage();
    await getApi().backend.media.applyChanges('1', { images: [], removedMediaIds: [id] });

    await sweepAfter({ days: 0 });

    expect(await allFiles(getApi())).toEqual([]);
  });
});
