import { createFakeApi, type FakeApi } from '../../../dev/fake-api/createFakeApi';
import { ada, hour } from '../support/auth';

let api: FakeApi;

beforeEach(async () => {
  api = await createFakeApi();
});

function signUp(signal = new AbortController().signal) {
  return api.http.send({
    method: 'POST',
    path: '/v1/auth/sign-up',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(ada),
    signal,
  });
}

test.each([
  [401, 'signed_out'],
  [503, 'unavailable'],
])('failing with %i answers the code %s', async (status, code) => {
  api.failWith(status);

  expect(await signUp()).toEqual({ status, body: expect.stringContaining(code) });
});

test('an unreachable server does no work', async () => {
  api.failWith('unreachable');

  await expect(signUp()).rejects.toThrow('Network request failed');
  expect(api.mails).toHaveLength(0);
});

test('a lost reply comes after the work is done', async () => {
  api.failWith('lost-reply');

  await expect(signUp()).rejects.toThrow('Network request failed');
  expect(api.mails).toHaveLength(1);
});

test('aborting cuts a delay short', async () => {
  const controller = new AbortController();
  api.delayBy(hour);
  const response = signUp(controller.signal);
  controller.abort();

  await expect(response).rejects.toThrow('Aborted');
});
