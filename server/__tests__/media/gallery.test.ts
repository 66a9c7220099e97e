import { randomUUID } from 'node:crypto';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { limits } from '@lagan/domain/limits';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { samplePng } from '../../../dev/samples/sampleImages';
import { archiveClient } from '../archive/archiveClient';
import { describeApi } from '../support/describeApi';
import { allFiles, mediaClient } from './mediaClient';

describeApi('galleries', getApi => {
  const archive = archiveClient(getApi, 'curator');
  const curator = mediaClient(getApi, 'curator');
  let record: ArchiveRecord;

  beforeEach(async () => {
    record = await archive.add();
  });

  async function captions() {
    return (await archive.read(record.id)).images.map(image => image.caption);
  }

  test('an image with no position goes last', async () => {
    await curator.addImage({ caption: 'Bow', position: '3' });
    await curator.addImage({ caption: 'Stern' });

    expect(await captions()).toEqual(['Bow', 'Stern']);
  });

  test('images take their positions in whatever order they arrive', async () => {
    await curator.addImage({ caption: 'Stern', position: '2' });
    await curator.addImage({ caption: 'Mast', position: '1' });
    await curator.addImage({ caption: 'Bow', position: '0' });

    expect(await captions()).toEqual(['Bow', 'Mast', 'Stern']);
  });

  test('an image moves the others along when its position is taken', async () => {
    await curator.addImage({ caption: 'Mast' });
    await curator.addImage({ caption: 'Stern' });
    await curator.addImage({ caption: 'Bow', position: '0' });

    expect(await captions()).toEqual(['Bow', 'Mast', 'Stern']);
  });

  test('a save sets the order and captions of its images', async () => {
    const stern = await curator.addImage({ caption: 'Stern' });
    const bow = await curator.addImage();

    await archive.put(record, { images: [{ ...bow, caption: 'Bow' }, stern] });

    expect(await captions()).toEqual(['Bow', 'Stern']);
  });

  test('an image keeps the credit that it was uploaded with', async () => {
    await curator.addImage({ credit: '© Museo Naval' });

    expect((await archive.read(record.id)).images).toMatchObject([{ credit: '© Museo Naval' }]);
  });

  test("a save changes an image's credit", async () => {
    const image = await curator.addImage({ credit: 'Unknown' });

    await archive.put(record, { images: [{ ...image, credit: 'Ana Ruiz' }] });

    expect((await archive.read(record.id)).images).toMatchObject([{ credit: 'Ana Ruiz' }]);
  });

  test('a save keeps a place for an image that is yet to arrive', async () => {
    const stern = await curator.addImage({ caption: 'Stern' });
    const bow = { id: randomUUID(), caption: 'Bow', credit: '' };

    await archive.put(record, { images: [bow, stern] });
    await curator.addImage({ ...bow, position: '0' });

    expect(await captions()).toEqual(['Bow', 'Stern']);
  });

  test('a save keeps an image that it does not name', async () => {
    await curator.addImage({ caption: 'Bow' });

    await archive.put(record, { images: [] });

    expect(await captions()).toEqual(['Bow']);
  });

  test("a save cannot touch another record's image", async () => {
    const { id } = await curator.addImage({ caption: 'Bow' });

    await archive.put(await archive.add(), {
      images: [{ id, caption: 'Mine', credit: '' }],
      removedMediaIds: [id],
    });

    expect(await captions()).toEqual(['Bow']);
  });

  test('a removed image leaves no file', async () => {
    const { id } = await curator.addImage();

    await archive.put(record, { removedMediaIds: [id] });

    expect(await captions()).toEqual([]);
    expect(await allFiles(getApi())).toEqual([]);
  });

  test("images sent at once stop at the gallery's limit", async () => {
    const png = await samplePng();
    const oneTooMany = Array.from({ length: limits.imagesPerRecord + 1 }, () =>
      curator.upload(png),
    );

    const refused = (await Promise.all(oneTooMany)).filter(({ status }) => status !== 201);

    expect(refused).toMatchObject([{ body: { message: 'A record holds at most 60 images.' } }]);
    expect(await allFiles(getApi())).toHaveLength(3 * limits.imagesPerRecord);
  });

  test("a list shows each record's first image, and whether it has a model", async () => {
    await archive.add();
    await curator.add(sampleGlb());
    await curator.addImage({ position: '1' });
    const first = await curator.addImage({ position: '0' });

    expect((await archive.list()).items).toMatchObject([
      { thumbnailId: first.id, hasModel: true },
      { thumbnailId: null, hasModel: false },
    ]);
  });
});
