import { spawnSync } from 'node:child_process';
import { createAccount } from '../../../dev/fake-api/accounts';
import { authRequests } from '../support/auth';
import { describePostgresApi } from '../support/describeApi';

describePostgresApi('the curator commands', getApi => {
  const { me } = authRequests(getApi);

  function admin(...words: string[]) {
    return spawnSync(process.execPath, ['--import=tsx', 'server/admin/main.ts', ...words], {
      env: { ...process.env, DATABASE_URL: getApi().databaseUrl },
      encoding: 'utf8',
    });
  }

  test('grant-curator takes effect in an open session', async () => {
    const { token, email } = await createAccount(getApi(), { role: 'researcher' });
    admin('grant-curator', email.toUpperCase());

    expect((await me(token)).body.isCurator).toBe(true);
  });

  test('revoke-curator takes effect in an open session', async () => {
    const { token, email } = await createAccount(getApi(), { role: 'curator' });
    admin('revoke-curator', email);

    expect((await me(token)).body.isCurator).toBe(false);
  });

  test('an unverified account cannot be made curator', async () => {
    const { email } = await createAccount(getApi(), { role: 'unverified' });

    expect(admin('grant-curator', email)).toMatchObject({
      status: 1,
      stderr: `${email} must verify their email first.\n`,
    });
  });

  test('an unknown email is refused in one line', () => {
    expect(admin('grant-curator', 'nobody@example.org')).toMatchObject({
      status: 1,
      stderr: 'No account has the email nobody@example.org.\n',
    });
  });
});
