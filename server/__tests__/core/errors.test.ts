import { limits } from '@lagan/domain/limits';
import { createAccount } from '../../../dev/fake-api/accounts';
import { authRequests } from '../support/auth';
import { describeApi } from '../support/describeApi';
import { request } from '../support/request';

describeApi('errors', getApi => {
  const json = 'application/json';

  test.each([
    ['broken JSON', 400, 'invalid', json, '{"email":'],
    ['an empty body', 400, 'invalid', json, ''],
    ['JSON that is no object', 400, 'invalid', json, 'null'],
    ['another content type', 400, 'invalid', 'application/xml', '<email/>'],
    ['a huge body', 413, 'too_large', json, ' '.repeat(limits.requestBytes + 1)],
  ])('%s answers %i %s', async (_, status, code, contentType, body) => {
    const response = await getApi().server.inject({
      method: 'POST',
      url: '/v1/auth/sign-in',
      headers: { 'content-type': contentType },
      body,
    });

    expect(response.statusCode).toBe(status);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  test.each([
    ['an unknown route', 404, 'not_found', '/v1/treasure'],
    ['a malformed id', 404, 'not_found', '/v1/records/abc'],
    ['an overlong id', 404, 'not_found', `/v1/records/${'1'.repeat(500)}`],
    ['a badly escaped path', 400, 'invalid', '/v1/records/%zz'],
  ])('%s answers %i %s', async (_, status, code, url) => {
    const { token } = await createAccount(getApi(), { role: 'researcher' });
    const response = await request(getApi(), 'GET', url, { token });

    expect(response.status).toBe(status);
    expect(response.body).toEqual({ code, message: expect.any(String) });
  });

  test('a fault answers 500 and keeps its details to itself', async () => {
    jest.spyOn(getApi().backend.accounts, 'findByEmail').mockRejectedValue(new Error('Secret'));
    const { status, body } = await authRequests(getApi).signIn();

    expect(status).toBe(500);
    expect(body).toEqual({ code: 'server_error', message: expect.not.stringContaining('Secret') });
  });
});
