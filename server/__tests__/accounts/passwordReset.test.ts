import { limits } from '@lagan/domain/limits';
import { newestMailToken } from '../../../dev/fake-api/accounts';
import { ada, authRequests, inParallel, minute } from '../support/auth';
import { describeApi } from '../support/describeApi';
import { failNextMail, whileMailHangs } from '../support/mailFaults';
import { request } from '../support/request';

describeApi('resetting a password', getApi => {
  const { signUp, signIn, forgotPassword, askForResetToken, resetPassword, me } =
    authRequests(getApi);
  const resetMails = () => getApi().mails.filter(mail => mail.subject.startsWith('Reset'));
  let session: string;

  beforeEach(async () => {
    session = (await signUp()).body.token;
  });

  test.each([ada.email, 'nobody@example.org'])(
    'asking for %s gets a neutral answer',
    async email => {
      expect(await forgotPassword(email)).toMatchObject({ status: 204, body: undefined });
    },
  );

  test('the answer stays neutral when the mail server is down', async () => {
    failNextMail(getApi());

    expect((await forgotPassword()).status).toBe(204);
  });

  test('the answer does not wait for the mail', async () => {
    const response = await whileMailHangs(getApi(), () =>
      request(getApi(), 'POST', '/v1/auth/forgot-password', { body: { email: ada.email } }),
    );

    expect(response.status).toBe(204);
  });

  test('an unknown email gets no mail', async () => {
    await forgotPassword('nobody@example.org');

    expect(resetMails()).toEqual([]);
  });

  test("mail past the recipient's limit is dropped without a sign", async () => {
    expect(await inParallel(10, () => forgotPassword())).toEqual({ 204: 10 });
    expect(resetMails()).toHaveLength(limits.mailsToRecipient.times);
  });

  test('the new password replaces the old one', async () => {
    await resetPassword(await askForResetToken(), 'compass99');

    expect((await signIn({ password: 'compass99' })).status).toBe(200);
    expect((await signIn({ password: ada.password })).status).toBe(401);
  });

  test("it ends the account's sessions", async () => {
    await resetPassword(await askForResetToken());

    expect((await me(session)).status).toBe(401);
  });

  test('it leaves other people signed in', async () => {
    const bob = await signUp({ email: 'bob@example.org' });
    await resetPassword(await askForResetToken());

    expect((await me(bob.body.token)).status).toBe(200);
  });

  test('it defeats a sign-in that was checking the old password meanwhile', async () => {
    jest.spyOn(getApi().backend.passwords, 'matches').mockImplementationOnce(async () => {
      await resetPassword(await askForResetToken());
      return true;
    });

    expect((await signIn()).status).toBe(401);
  });

  test('a token works once, even in a race', async () => {
    const token = await askForResetToken();

    expect(await inParallel(8, () => resetPassword(token))).toEqual({ 204: 1, 400: 7 });
  });

  test("using one token spends the account's others", async () => {
    const tokens = [await askForResetToken(), await askForResetToken()];

    expect(await inParallel(2, index => resetPassword(tokens[index]))).toEqual({ 204: 1, 400: 1 });
  });

  test.each([
    [59, 204],
    [60, 400],
  ])('a token that is %i minutes old answers %i', async (minutes, status) => {
    const token = await askForResetToken();
    getApi().clock.advance(minutes * minute);

    expect((await resetPassword(token)).status).toBe(status);
  });

  test('a weak password is refused without spending the token', async () => {
    const token = await askForResetToken();

    expect((await resetPassword(token, 'weak')).status).toBe(400);
    expect((await resetPassword(token)).status).toBe(204);
  });

  test('a verification token does not reset', async () => {
    const token = newestMailToken(getApi(), ada.email, 'verify');

    expect((await resetPassword(token)).status).toBe(400);
  });
});
