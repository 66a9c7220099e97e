import { cardIdOf, dossierItemIdOf } from '@lagan/domain/cases/items';
import { samplePng } from '../../../dev/samples/sampleImages';
import { addNote, caseId, remove } from '../cases/caseClient';
import { addEvidence } from '../media/sampleEvidence';
import { describeApi } from '../support/describeApi';
import { exportClient } from './exportClient';

const warGrave = { isProtected: true, lat: 36.1234, lon: -4.7891 };

describeApi('exporting', getApi => {
  const owner = exportClient(getApi);

  test('a deleted case is not found', async () => {
    await owner.send(remove(caseId));

    expect((await owner.download()).statusCode).toBe(404);
  });
});

describeApi("evidence that names another account's file", getApi => {
  const owner = exportClient(getApi);
  const other = exportClient(getApi);

  test('does not bring that file into the export', async () => {
    const file = await other.addFile(await samplePng());
    await owner.send(addEvidence({ mediaFileId: file.id }));

    expect(Object.keys(await owner.unpack())).toEqual(['report.html', 'case.geojson', 'case.kml']);
  });
});

describe.each(['researcher', 'curator'] as const)("a %s's export", role => {
  describeApi('of guarded records', getApi => {
    const owner = exportClient(getApi, role);

    test("holds a protected wreck's exact digits nowhere", async () => {
      await owner.addRecord(warGrave);

      expect(await owner.readAll()).not.toMatch(/36\.12|4\.7[89]/);
    });

    test.each([
      ['report.html', '36.1000° N, 4.8000° W'],
      ['case.geojson', '[-4.8,36.1]'],
      ['case.kml', '>-4.8,36.1<'],
    ])('gives a rounded position in %s, and says so', async (name, position) => {
      await owner.addRecord(warGrave);

      const text = await owner.read(name);

      expect(text).toContain(position);
      expect(text).toContain('its position is rounded');
    });

    test('tells of an unpublished record only that it is no longer available', async () => {
      const record = await owner.addRecord({ title: 'Secret', history: 'Secret', lat: 36.1234 });
      const id = dossierItemIdOf(caseId, record.id);
      await owner.send(addNote({ dossierItemId: id }));
      await owner.add({ type: 'card', id: cardIdOf(id), refType: 'dossier', refId: id });
      await owner.archive.put(record, { status: 'draft' });

      const text = await owner.readAll();

      expect(text).toContain('Record no longer available');
      expect(text).not.toMatch(/Secret|36\.1/);
    });
  });
});
