import { limits } from '@lagan/domain/limits';
import { newestMailToken } from '../../../dev/fake-api/accounts';
import { ada, authRequests, hour, inParallel, minute, second } from '../support/auth';
import { describeApi } from '../support/describeApi';
import { failNextMail } from '../support/mailFaults';

describeApi('verifying an email', getApi => {
  const { signUp, verify, resend, askForResetToken, me } = authRequests(getApi);
  const mailedToken = () => newestMailToken(getApi(), ada.email, 'verify');
  let session: string;

  function resendAfter(milliseconds: number) {
    getApi().clock.advance(milliseconds);
    return resend(session);
  }

  beforeEach(async () => {
    session = (await signUp()).body.token;
  });

  test('the mailed token verifies the account', async () => {
    await verify(mailedToken());

    expect((await me(session)).body.emailVerified).toBe(true);
  });

  test("one person's token verifies nobody else", async () => {
    const bob = await signUp({ email: 'bob@example.org' });
    await verify(mailedToken());

    expect((await me(bob.body.token)).body.emailVerified).toBe(false);
  });

  test('a token works once, even in a race', async () => {
    expect(await inParallel(8, () => verify(mailedToken()))).toEqual({ 204: 1, 400: 7 });
  });

  test.each([
    [23, 204],
    [24, 400],
  ])('a token that is %i hours old answers %i', async (hours, status) => {
    getApi().clock.advance(hours * hour);

    expect((await verify(mailedToken())).status).toBe(status);
  });

  test('a reset token does not verify', async () => {
    expect((await verify(await askForResetToken())).status).toBe(400);
  });

  test("the sign-up's mail starts the resend cooldown", async () => {
    expect((await resendAfter(30 * second)).status).toBe(429);
  });

  test('a refused resend does not lengthen the cooldown', async () => {
    await resendAfter(30 * second);

    expect((await resendAfter(30 * second)).status).toBe(204);
  });

  test('parallel resends send one mail', async () => {
    getApi().clock.advance(minute);
    await inParallel(5, () => resend(session));

    expect(getApi().mails).toHaveLength(2);
  });

  test('the first link still works after a resend', async () => {
    const firstToken = mailedToken();
    await resendAfter(minute);

    expect((await verify(firstToken)).status).toBe(204);
  });

  test('a recipient gets only so many mails an hour', async () => {
    for (let count = 0; count < 10; count++) {
      await resendAfter(minute);
    }

    expect(getApi().mails).toHaveLength(limits.mailsToRecipient.times);
  });

  test('a resend that could not be sent says so', async () => {
    failNextMail(getApi());

    expect(await resendAfter(minute)).toMatchObject({
      status: 503,
      body: { message: 'The email could not be sent. Try again soon.' },
    });
  });

  test('a mail that was not sent starts no cooldown', async () => {
    failNextMail(getApi());
    await resendAfter(minute);

    expect((await resend(session)).status).toBe(204);
  });

  test('a verified user is told that there is nothing to resend', async () => {
    await verify(mailedToken());

    expect((await resendAfter(minute)).body.message).toBe('Your email is already verified.');
  });
});
