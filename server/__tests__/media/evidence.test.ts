import { randomUUID } from 'node:crypto';
import type { Edit } from '@lagan/domain/cases/edits';
import { limits } from '@lagan/domain/limits';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { samplePng } from '../../../dev/samples/sampleImages';
import { samplePdf } from '../../../dev/samples/samplePdf';
import { archiveClient } from '../archive/archiveClient';
import { addCase, caseClient, caseId, remove, update } from '../cases/caseClient';
import { describeApi } from '../support/describeApi';
import { allFiles, mediaClient, mediaRequests } from './mediaClient';
import { addEvidence, evidenceId, fields, fileId, fileUrl } from './sampleEvidence';

describeApi('evidence files', getApi => {
  function researcher() {
    const cases = caseClient(getApi);
    return { ...cases, media: mediaRequests(getApi, cases.token) };
  }
  const owner = researcher();

  describe('of images', () => {
    let added: Edit;

    beforeEach(async () => {
      added = addEvidence();
      await owner.send(addCase(), added);
    });

    test("a file's arrival is a change that other phones pull", async () => {
      const { cursor } = await owner.pull();

      const { mime, sizeBytes } = await owner.media.addImage(fields);

      expect((await owner.pull(cursor)).items).toMatchObject([
        { id: evidenceId, file: { mime, sizeBytes } },
      ]);
    });

    test('a new caption leaves the file attached', async () => {
      await owner.media.addImage(fields);

      await owner.send(update(evidenceId, { type: 'evidence', caption: 'Anchor' }));

      expect(await owner.find(evidenceId)).toMatchObject({
        caption: 'Anchor',
        file: { mime: 'image/png' },
      });
    });

    test('an upload sent twice at once is stored once', async () => {
      await Promise.all([owner.media.addImage(fields), owner.media.addImage(fields)]);

      expect(await allFiles(getApi())).toHaveLength(3);
    });

    test.each([
      ["an id that is not the evidence's", { id: randomUUID() }, 400],
      ['evidence that does not exist', { evidenceId: randomUUID() }, 404],
      ['an item that is not evidence', { evidenceId: caseId }, 404],
      ['no case', { caseId: undefined }, 400],
      ['a record as well', { recordId: '1' }, 400],
    ])('an upload that names %s is refused', async (_, changes, status) => {
      const response = await owner.media.upload(await samplePng(), { ...fields, ...changes });

      expect(response.status).toBe(status);
    });

    test.each([
      ['a PDF', samplePdf],
      ['a model', async () => sampleGlb()],
    ])('%s is refused', async (_, sample) => {
      const { body } = await owner.media.upload(await sample(), fields);

      expect(body.message).toBe('That file is not a JPEG, PNG or HEIC image.');
    });

    test.each([
      ['evidence', evidenceId],
      ['case', caseId],
    ])('deleting the %s deletes the files', async (_, itemId) => {
      await owner.media.addImage(fields);

      await owner.send(remove(itemId, [added]));

      expect(await allFiles(getApi())).toEqual([]);
    });

    test('the file of deleted evidence can be sent again for new evidence', async () => {
      const again = { ...fields, evidenceId: randomUUID() };
      await owner.media.addImage(fields);
      await owner.send(remove(evidenceId, [added]), addEvidence({ id: again.evidenceId }));

      expect((await owner.media.upload(await samplePng(), again)).status).toBe(201);
    });

    test('evidence that is deleted while its file arrives leaves no files', async () => {
      const { files } = getApi().backend;
      const { write } = files;
      jest.spyOn(files, 'write').mockImplementationOnce(async (path, content) => {
        await owner.send(remove(evidenceId, [added]));
        await write(path, content);
      });

      const { status } = await owner.media.upload(await samplePng(), fields);

      expect(status).toBe(404);
      expect(await allFiles(getApi())).toEqual([]);
    });

    describe('and other people', () => {
      const stranger = researcher();

      beforeEach(() => owner.media.addImage(fields));

      test("naming another's file in your own evidence does not attach it", async () => {
        await stranger.send(addCase(), addEvidence());

        await stranger.media.upload(await samplePng(), fields);

        expect(await stranger.find(evidenceId)).toMatchObject({ file: null });
        expect((await stranger.media.download(fileUrl)).statusCode).toBe(404);
      });

      test("deleting evidence that names another's file leaves the file", async () => {
        const naming = addEvidence();

        await stranger.send(addCase(), naming);
        await stranger.send(remove(evidenceId, [naming]));

        expect((await owner.media.download(fileUrl)).statusCode).toBe(200);
      });
    });
  });

  describe("that name a record's image", () => {
    const archive = archiveClient(getApi, 'curator');
    const curator = mediaClient(getApi, 'curator');

    test('are refused', async () => {
      await archive.add();
      await curator.addImage({ id: fileId });
      await owner.send(addCase(), addEvidence());

      expect((await owner.media.upload(await samplePng(), fields)).status).toBe(409);
    });
  });

  describe('of documents', () => {
    beforeEach(() => owner.send(addCase(), addEvidence({ mediaKind: 'document' })));

    /** Rows with no bytes behind them, a gigabyte each. */
    async function fillAccountBut(freeBytes: number) {
      const ownerId = owner.userId();
      for (let left = limits.evidenceBytesInAccount - freeBytes; left > 0; left -= 1024 ** 3) {
        const id = randomUUID();
        const place = { ownerId, uploadedBy: ownerId, caseId, evidenceId: id, recordId: null };
        const facts = {
          mime: 'application/pdf',
          width: null,
          height: null,
          caption: '',
          credit: '',
        };
        const sizeBytes = Math.min(left, 1024 ** 3);
        await owner.send(addEvidence({ id, mediaFileId: id }));
        await getApi().backend.cases.write(ownerId, writer =>
          writer.addEvidenceFile({
            ...place,
            ...facts,
            id,
            storageKey: id,
            kind: 'document',
            sizeBytes,
          }),
        );
      }
    }

    test('a PDF comes back to its owner as it was sent', async () => {
      const pdf = await samplePdf();

      await owner.media.add(pdf, fields);

      expect((await owner.media.download(fileUrl)).rawPayload).toEqual(pdf);
    });

    test('a PDF that is cut off is refused', async () => {
      const { body } = await owner.media.upload((await samplePdf()).subarray(0, -20), fields);

      expect(body.message).toBe('That document is damaged or cut off. Try another copy of it.');
    });

    test('a file that just fills the account is taken', async () => {
      const pdf = await samplePdf();
      await fillAccountBut(pdf.length);

      expect((await owner.media.upload(pdf, fields)).status).toBe(201);
    });

    test('a file that would overfill the account is not kept', async () => {
      const pdf = await samplePdf();
      await fillAccountBut(pdf.length - 1);

      expect((await owner.media.upload(pdf, fields)).status).toBe(413);
      expect(await allFiles(getApi())).toEqual([]);
    });
  });
});
