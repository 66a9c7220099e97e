import type { RecordList } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { WreckContent } from '@lagan/domain/archive/wreck';
import { createAccount, type Role } from '../../../dev/fake-api/accounts';
import type { TestApi } from '../support/describeApi';
import { request } from '../support/request';

export const publishedWreck = {
  type: 'wreck',
  title: 'Reina Regente',
  countryCode: 'ES',
  status: 'published',
  lat: 36.05,
  lon: -4.75,
  positionAccuracy: 'exact',
} as const;

export const unknownPosition = { lat: null, lon: null, positionAccuracy: 'unknown' } as const;

/** Calls the Archive's routes as an account that is made afresh for each test. */
export function archiveClient(getApi: () => TestApi, role: Role) {
  let token: string;

  beforeEach(async () => {
    ({ token } = await createAccount(getApi(), { role }));
  });

  function get(path: string) {
    return request(getApi(), 'GET', `/v1/${path}`, { token });
  }

  function post(fields: Partial<WreckContent> = {}) {
    return request(getApi(), 'POST', '/v1/records', {
      token,
      body: { ...publishedWreck, ...fields },
    });
  }

  function put(record: ArchiveRecord, changes: Partial<WreckContent>) {
    return request(getApi(), 'PUT', `/v1/records/${record.id}`, {
      token,
      body: { ...record, ...changes },
    });
  }

  async function add(fields: Partial<WreckContent> = {}): Promise<ArchiveRecord> {
    const { status, body } = await post(fields);
    if (status !== 201) {
      throw new Error(`The wreck was refused: ${JSON.stringify(body)}`);
    }
    return body;
  }

  async function addTitles(titles: string[]) {
    for (const title of titles) {
      await add({ title });
    }
  }

  async function list(query: Record<string, string> = {}): Promise<RecordList> {
    return (await get(`records?${new URLSearchParams(query)}`)).body;
  }

  async function listTitles(query: Record<string, string> = {}) {
    return (await list(query)).items.map(item => item.title);
  }

  return { get, post, put, add, addTitles, list, listTitles };
}
