import { describeApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

describeApi('the list of countries', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test('each country with a published record is marked', async () => {
    await curator.add({ countryCode: 'ES' });
    await curator.add({ countryCode: 'XZ' });

    expect((await researcher.get('countries')).body.items).toEqual(
      expect.arrayContaining([
        { code: 'ES', name: 'Spain', hasRecords: true },
        { code: 'XZ', name: 'International waters', hasRecords: true },
      ]),
    );
  });

  test('a country with only a draft is not marked', async () => {
    await curator.add({ countryCode: 'ES', status: 'draft' });

    const { body } = await researcher.get('countries');

    expect(body.items).toContainEqual({ code: 'ES', name: 'Spain', hasRecords: false });
  });
});
