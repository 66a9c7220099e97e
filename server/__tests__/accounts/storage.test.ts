import { createPasswordHasher } from '../../accounts/passwordHasher';
import { deleteExpired } from '../../deleteExpired';
import { ada, authRequests, day } from '../support/auth';
import { describePostgresApi } from '../support/describeApi';

test('passwords are hashed with argon2id at the recommended cost', async () => {
  expect(await createPasswordHasher().hash(ada.password)).toContain('$argon2id$v=19$m=19456,t=2');
});

describePostgresApi('what is stored of accounts', getApi => {
  const { signUp, askForResetToken } = authRequests(getApi);

  async function storedRows() {
    const { database } = getApi();
    return {
      users: await database.selectFrom('users').selectAll().execute(),
      sessions: await database.selectFrom('sessions').selectAll().execute(),
      mailLinks: await database.selectFrom('mailLinks').selectAll().execute(),
      counters: await database.selectFrom('counters').selectAll().execute(),
    };
  }

  test('no row holds a password or a token', async () => {
    const secrets = [ada.password, (await signUp()).body.token, await askForResetToken()];
    const stored = JSON.stringify(await storedRows());

    expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
  });

  test('the clean-up deletes expired rows', async () => {
    await signUp();
    getApi().clock.advance(90 * day);
    await deleteExpired(getApi().backend);

    expect(await storedRows()).toMatchObject({ sessions: [], mailLinks: [], counters: [] });
  });

  test('the clean-up keeps live rows', async () => {
    await signUp();
    const before = await storedRows();
    await deleteExpired(getApi().backend);

    expect(await storedRows()).toEqual(before);
  });
});
