import { limits } from '@lagan/domain/limits';
import { describeApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

describeApi('availability', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test('of the ids asked for, only those that exist are available', async () => {
    const { id } = await curator.add();
    await curator.add({ title: 'Not asked for' });

    expect((await researcher.get(`records/available?ids=${id},999`)).body).toEqual({ ids: [id] });
  });

  test('a draft is available to a curator', async () => {
    const { id } = await curator.add({ status: 'draft' });

    expect((await curator.get(`records/available?ids=${id}`)).body).toEqual({ ids: [id] });
  });

  test('more ids than the limit are refused', async () => {
    const ids = Array.from({ length: limits.idsPerCheck + 1 }, (_, index) => index + 1);

    expect((await researcher.get(`records/available?ids=${ids.join(',')}`)).status).toBe(400);
  });
});
