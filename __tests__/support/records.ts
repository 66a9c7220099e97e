import type { ArchiveRecord } from '@lagan/domain/archive/record';
import FormData from 'form-data';
import { createAccount } from '../../dev/fake-api/accounts';
import { createFakeApi } from '../../dev/fake-api/createFakeApi';
import { createApi } from '../../src/services/api/Api';

const wreckOffCadiz = {
  type: 'wreck',
  title: 'Santa Clara',
  countryCode: 'ES',
  lat: 36.5,
  lon: -6.4,
  positionAccuracy: 'exact',
  lostYear: 1804,
  status: 'published',
};

/** A fresh API, and a curator at work on it from another device. */
export async function startArchive() {
  const api = await createFakeApi();
  const { token } = await createAccount(api, { role: 'curator' });
  const curator = createApi(api.http, { token, onExpired: () => {} });

  async function attach(record: ArchiveRecord, bytes: Buffer, caption = '') {
    const form = new FormData();
    form.append('recordId', record.id);
    form.append('caption', caption);
    form.append('file', bytes, 'file');
    const headers = form.getHeaders({ authorization: `Bearer ${token}` });
    await api.server.inject({ method: 'POST', url: '/v1/media', headers, body: form.getBuffer() });
  }

  return {
    api,
    attach,
    publish: (fields: object = {}) =>
      curator.send<ArchiveRecord>('POST', 'records', { ...wreckOffCadiz, ...fields }),
    change: (record: ArchiveRecord, fields: object) =>
      curator.send<ArchiveRecord>('PUT', `records/${record.id}`, { ...record, ...fields }),
    read: (id: string) => curator.get<ArchiveRecord>(`records/${id}`),
  };
}
