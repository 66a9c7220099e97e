import { recordTypeSchema } from '@lagan/domain/archive/commonFields';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { describeApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

describeApi('drafts', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  describe.each(recordTypeSchema.options)('a researcher cannot reach an unpublished %s', type => {
    let record: ArchiveRecord;

    beforeEach(async () => {
      record = await curator.add({ type });
      await curator.put(record, { status: 'draft' });
    });

    test('by list', async () => {
      expect(await researcher.listTitles({ type })).toEqual([]);
    });

    test('by search', async () => {
      expect(await researcher.listTitles({ q: record.title })).toEqual([]);
    });

    test('by id', async () => {
      expect((await researcher.get(`records/${record.id}`)).status).toBe(404);
    });

    test('by availability', async () => {
      expect((await researcher.get(`records/available?ids=${record.id}`)).body.ids).toEqual([]);
    });

    test('by map page', async () => {
      expect((await researcher.get('map/pages/0')).body.id).toEqual([]);
    });

    test('by map features', async () => {
      const { body } = await researcher.get('map/features');

      expect(body).toEqual({ routes: [], trades: [], expeditions: [] });
    });
  });
});
