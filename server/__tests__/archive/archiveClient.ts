import type { RecordList } from '@lagan/domain/archive/listing';
import type { ArchiveRecord, RecordContent, RecordUpdate } from '@lagan/domain/archive/record';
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

export const pacificCrossing = [
  { lat: 14.5, lon: 120.9 },
  { lat: 16.8, lon: -99.9 },
];

const published = { countryCode: 'ES', status: 'published' };

const samples = {
  wreck: publishedWreck,
  expedition: { ...published, title: 'Strait survey' },
  trade: { ...published, title: 'Silk for silver' },
  route: { ...published, title: 'Manila to Acapulco', points: pacificCrossing },
};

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

  function post(fields: Partial<RecordContent> = {}) {
    return request(getApi(), 'POST', '/v1/records', {
      token,
      body: { ...samples[fields.type ?? 'wreck'], ...fields },
    });
  }

  function put(record: ArchiveRecord, changes: Partial<RecordUpdate>) {
    return request(getApi(), 'PUT', `/v1/records/${record.id}`, {
      token,
      body: { ...record, ...changes },
    });
  }

  async function add(fields: Partial<RecordContent> = {}): Promise<ArchiveRecord> {
    const { status, body } = await post(fields);
    if (status !== 201) {
      throw new Error(`The record was refused: ${JSON.stringify(body)}`);
    }
    return body;
  }

  async function read(id: string): Promise<ArchiveRecord> {
    return (await get(`records/${id}`)).body;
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

  return { get, post, put, add, read, addTitles, list, listTitles };
}
