import type { MediaFile } from '@lagan/domain/media';
import { createAccount, type Role } from '../../../dev/fake-api/accounts';
import { samplePng } from '../../../dev/samples/sampleImages';
import type { TestApi } from '../support/describeApi';

export type UploadFields = Partial<
  Record<'id' | 'recordId' | 'caption' | 'credit' | 'position' | 'caseId' | 'evidenceId', string>
>;

export const formType = 'multipart/form-data; boundary=edge';
const formEnd = Buffer.from('\r\n--edge--\r\n');

/** All of a form that comes before its file's bytes. A test's first record is the default. */
export function formStart(fields: UploadFields = {}): Buffer {
  const partStart = '--edge\r\nContent-Disposition: form-data;';
  const parts = Object.entries({ recordId: '1', ...fields })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${partStart} name="${name}"\r\n\r\n${value}\r\n`);
  return Buffer.from(`${parts.join('')}${partStart} name="file"; filename="any.txt"\r\n\r\n`);
}

export function wholeForm(file: Buffer, fields?: UploadFields): Buffer {
  return Buffer.concat([formStart(fields), file, formEnd]);
}

export async function allFiles({ backend: { files } }: TestApi): Promise<string[]> {
  return [...(await files.list('incoming')), ...(await files.list('stored'))];
}

/** Calls the media routes as an account that is made afresh for each test. */
export function mediaClient(getApi: () => TestApi, role: Role) {
  let token: string;

  beforeEach(async () => {
    ({ token } = await createAccount(getApi(), { role }));
  });

  return mediaRequests(getApi, () => token);
}

export function mediaRequests(getApi: () => TestApi, getToken: () => string) {
  async function post(payload: Buffer, contentType = formType) {
    const headers = { authorization: `Bearer ${getToken()}`, 'content-type': contentType };
    const response = await getApi().server.inject({
      method: 'POST',
      url: '/v1/media',
      headers,
      payload,
    });
    return { status: response.statusCode, body: response.json() };
  }

  function upload(file: Buffer, fields?: UploadFields) {
    return post(wholeForm(file, fields));
  }

  async function add(file: Buffer, fields?: UploadFields): Promise<MediaFile> {
    const { status, body } = await upload(file, fields);
    if (status !== 201) {
      throw new Error(`The upload was refused: ${JSON.stringify(body)}`);
    }
    return body;
  }

  async function addImage(fields?: UploadFields) {
    return add(await samplePng(), fields);
  }

  function download(url: string) {
    const headers = { authorization: `Bearer ${getToken()}`, 'accept-encoding': 'gzip' };
    return getApi().server.inject({ url, headers });
  }

  return { post, upload, add, addImage, download };
}
