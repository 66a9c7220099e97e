import { createAccount } from '../../../dev/fake-api/accounts';
import { createFakeApi, type FakeApi } from '../../../dev/fake-api/createFakeApi';
import { buildServer } from '../../buildServer';
import { authRequests } from '../support/auth';
import { failNextMail } from '../support/mailFaults';

let api: FakeApi;
let log: string;
const { signUp } = authRequests(() => api);

beforeEach(async () => {
  log = '';
  const fake = await createFakeApi();
  const logStream = { write: (line: string) => (log += line) };
  api = { ...fake, server: buildServer(fake.backend, { logStream }) };
});

test('requests are logged without their password or session token', async () => {
  const { password, token } = await createAccount(api, { role: 'researcher' });

  expect(log).toContain('/v1/auth/sign-up');
  expect([password, token].filter(secret => log.includes(secret))).toEqual([]);
});

test.each(['/verify-email', '/reset-password', '/mistyped', '/%zz'])(
  'the token in a link to %s is not logged',
  async path => {
    await api.server.inject(`${path}?token=secret`);

    expect(log).not.toContain('secret');
  },
);

test('a database error is logged without the row that it quotes', async () => {
  const error = Object.assign(new Error('Check failed'), { detail: 'Failing row has $argon2id' });
  jest.spyOn(api.backend.accounts, 'create').mockRejectedValue(error);
  await signUp();

  expect(log).toContain('Check failed');
  expect(log).not.toContain('argon2id');
});

test('the log says why a mail was not sent', async () => {
  failNextMail(api);
  await signUp();
  await api.server.background.finished();

  expect(log).toContain('Connection refused');
});
