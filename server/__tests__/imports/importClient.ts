import type { ImportOptions, RegisterImport } from '@lagan/domain/imports';
import { createAccount, type Role } from '../../../dev/fake-api/accounts';
import type { TestApi } from '../support/describeApi';
import { request } from '../support/request';

type Step = 'run' | 'publish' | 'unpublish';

export const twoWrecks = 'reference,title,lat,lon,depthM\nW1,Vasa,59.33,18.09,32\nW2,Mars,,,deep\n';

/** Calls the import routes as an account that is made afresh for each test. */
export function importClient(getApi: () => TestApi, role: Role) {
  let account: Awaited<ReturnType<typeof createAccount>>;

  beforeEach(async () => {
    account = await createAccount(getApi(), { role });
  });

  function send(method: Parameters<typeof request>[1], path: string, body?: object) {
    return request(getApi(), method, `/v1/imports${path}`, { token: account.token, body });
  }

  async function upload(content: string, fileName = 'wrecks.csv') {
    const payload = new FormData();
    payload.append('fileName', fileName);
    payload.append('file', new Blob([content]));
    const headers = { authorization: `Bearer ${account.token}` };
    const response = await getApi().server.inject({
      method: 'POST',
      url: '/v1/imports',
      headers,
      payload,
    });
    return { status: response.statusCode, body: response.json() };
  }

  async function whenResting(id: string): Promise<RegisterImport> {
    await getApi().server.background.finished();
    return (await send('GET', `/${id}`)).body;
  }

  async function preview(content: string, options?: Partial<ImportOptions>) {
    const job = await whenResting((await upload(content)).body.id);
    if (options) {
      await send('PUT', `/${job.id}`, { ...job.options, ...options });
    }
    return whenResting(job.id);
  }

  async function take({ id }: RegisterImport, step: Step) {
    await send('POST', `/${id}/${step}`);
    return whenResting(id);
  }

  async function run(content: string, options?: Partial<ImportOptions>) {
    return take(await preview(content, options), 'run');
  }

  async function publish(content: string) {
    return take(await run(content), 'publish');
  }

  return { account: () => account, send, upload, whenResting, preview, take, run, publish };
}
