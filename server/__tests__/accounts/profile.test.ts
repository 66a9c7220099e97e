import { limits } from '@lagan/domain/limits';
import { ada, authRequests, inParallel } from '../support/auth';
import { describeApi } from '../support/describeApi';

describeApi('the profile', getApi => {
  const auth = authRequests(getApi);
  let token: string;

  beforeEach(async () => {
    ({ token } = (await auth.signUp()).body);
  });

  test('a new display name is answered, trimmed', async () => {
    const { body } = await auth.editProfile(token, { displayName: ' Ada Blackjack ' });

    expect(body).toMatchObject({ email: ada.email, displayName: 'Ada Blackjack' });
  });

  test('only the display name is saved', async () => {
    const before = (await auth.me(token)).body;
    await auth.editProfile(token, { displayName: 'Ada B', isCurator: true, emailVerified: true });

    expect((await auth.me(token)).body).toEqual({ ...before, displayName: 'Ada B' });
  });

  test('a blank display name is refused', async () => {
    const { body } = await auth.editProfile(token, { displayName: ' ' });

    expect(body.fields).toEqual({ displayName: 'Enter a name.' });
  });

  test.each([
    ['backstaff9', 200],
    [ada.password, 401],
  ])('after a password change, signing in with %s answers %i', async (password, status) => {
    await auth.changePassword(token, { newPassword: 'backstaff9' });

    expect((await auth.signIn({ password })).status).toBe(status);
  });

  test('a password change keeps the session that made it', async () => {
    expect((await auth.changePassword(token)).status).toBe(204);

    expect((await auth.me(token)).status).toBe(200);
  });

  test('a password change ends the other sessions', async () => {
    const other = await auth.signIn();
    await auth.changePassword(token);

    expect((await auth.me(other.body.token)).status).toBe(401);
  });

  test('a password change spends a reset link', async () => {
    const resetToken = await auth.askForResetToken();
    await auth.changePassword(token);

    expect((await auth.resetPassword(resetToken)).status).toBe(400);
  });

  test('of several password changes at once, one succeeds', async () => {
    const counts = await inParallel(3, index =>
      auth.changePassword(token, { newPassword: `backstaff${index}` }),
    );

    expect(counts[204]).toBe(1);
  });

  test('a weak new password is refused', async () => {
    const { body } = await auth.changePassword(token, { newPassword: 'short' });

    expect(Object.keys(body.fields)).toEqual(['newPassword']);
  });

  describe.each([
    ['currentPassword', () => auth.changePassword(token, { currentPassword: 'wrong' })],
    ['password', () => auth.deleteAccount(token, 'wrong')],
  ])('a wrong %s', (field, guess) => {
    test('is an error of that field', async () => {
      expect(await guess()).toMatchObject({
        status: 400,
        body: { fields: { [field]: 'That is not your current password.' } },
      });
    });

    test('leaves the account as it was', async () => {
      await guess();

      expect((await auth.signIn()).status).toBe(200);
    });

    test('counts as a guess', async () => {
      await inParallel(limits.wrongPasswords.byNetworkAtAccount.times, guess);

      expect((await auth.signIn()).status).toBe(429);
    });
  });
});
