import { authRequests, day } from '../support/auth';
import { describeApi } from '../support/describeApi';

describeApi('sessions', getApi => {
  const { signUp, signIn, signOut, me } = authRequests(getApi);
  let token: string;

  beforeEach(async () => {
    token = (await signUp()).body.token;
  });

  test('signing in opens one for the same user', async () => {
    const { body } = await signIn();

    expect((await me(body.token)).body).toEqual((await me(token)).body);
  });

  test("signing in ignores the email's case and spacing", async () => {
    expect((await signIn({ email: ' Ada@EXAMPLE.org ' })).status).toBe(200);
  });

  test('an accented password works however the keyboard spells it', async () => {
    const email = 'rene@example.org';
    await signUp({ email, password: 'e\u0301pave1234' });

    expect((await signIn({ email, password: '\u00e9pave1234' })).status).toBe(200);
  });

  test.each([
    ['a wrong password', { password: 'wrong1234' }],
    ['an unknown email', { email: 'nobody@example.org' }],
  ])('%s gets an answer that does not say which was wrong', async (_, changes) => {
    expect(await signIn(changes)).toMatchObject({
      status: 401,
      body: { code: 'wrong_credentials', message: 'Wrong email or password.' },
    });
  });

  test.each([
    ['no token', undefined],
    ['a made-up token', 'made-up'],
  ])('a caller with %s is signed out', async (_, badToken) => {
    expect(await me(badToken)).toMatchObject({ status: 401, body: { code: 'signed_out' } });
  });

  test('signing out ends the session', async () => {
    await signOut(token);

    expect((await me(token)).status).toBe(401);
  });

  test('signing out leaves other devices signed in', async () => {
    await signOut((await signIn()).body.token);

    expect((await me(token)).status).toBe(200);
  });

  test('one ends after 90 idle days', async () => {
    getApi().clock.advance(90 * day);

    expect((await me(token)).status).toBe(401);
  });

  test('using one starts its 90 days again', async () => {
    getApi().clock.advance(89 * day);
    await me(token);
    getApi().clock.advance(89 * day);

    expect((await me(token)).status).toBe(200);
  });

  test('an answer that holds a token is never cached', async () => {
    expect((await signIn()).headers['cache-control']).toBe('no-store');
  });
});
