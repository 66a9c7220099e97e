import { limits } from '@lagan/domain/limits';
import { ada, authRequests, inParallel } from '../support/auth';
import { describeApi } from '../support/describeApi';
import { failNextMail, whileMailHangs } from '../support/mailFaults';

describeApi('signing up', getApi => {
  const { signUp, signIn, me } = authRequests(getApi);

  test('makes an unverified researcher, named after the email', async () => {
    const { body } = await signUp();

    expect(body.user).toEqual({
      id: expect.any(String),
      email: ada.email,
      emailVerified: false,
      displayName: 'ada',
      isCurator: false,
      createdAt: expect.any(String),
    });
  });

  test('signs the new user in', async () => {
    const { body } = await signUp();

    expect((await me(body.token)).body).toEqual(body.user);
  });

  test('mails one verification link', async () => {
    await signUp();

    expect(getApi().mails).toMatchObject([
      { to: ada.email, text: expect.stringContaining('https://lagan.test/verify-email?token=') },
    ]);
  });

  test('ignores a claim to be a verified curator', async () => {
    const { body } = await signUp({ emailVerified: true, isCurator: true });

    expect(body.user).toMatchObject({ emailVerified: false, isCurator: false });
  });

  test.each([
    ['a short password', { password: 'abc1234' }],
    ['a password with no digit', { password: 'abcdefgh' }],
    ['a password with no letter', { password: '12345678' }],
    ['an overlong password', { password: `1${'a'.repeat(limits.passwordLength)}` }],
    ['a missing email', { email: undefined }],
    ['two emails', { email: 'ada@example.org,bob@example.org' }],
    ['an email with a line break', { email: 'ada@example.org\nBcc: bob@example.org' }],
    ['an email with a NUL', { email: 'a\0da@example.org' }],
  ])('refuses %s and names the field', async (_, changes) => {
    const { status, body } = await signUp(changes);

    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual(Object.keys(changes));
  });

  test('refuses a taken email, whatever its case and spacing', async () => {
    await signUp();

    expect(await signUp({ email: ' ADA@Example.org ' })).toMatchObject({
      status: 409,
      body: { fields: { email: 'An account with this email already exists.' } },
    });
  });

  test('makes one account of parallel sign-ups', async () => {
    expect(await inParallel(5, () => signUp())).toEqual({ 201: 1, 409: 4 });
  });

  test('lets many people sign up from one network', async () => {
    const counts = await inParallel(60, index => signUp({ email: `student${index}@example.org` }));

    expect(counts).toEqual({ 201: 60 });
  });

  test('stops a network that keeps trying taken emails', async () => {
    await signUp();
    await inParallel(limits.takenEmailsByNetwork.times, () => signUp());

    expect((await signUp({ email: 'bob@example.org' })).status).toBe(429);
  });

  test('keeps the account when the mail server is down', async () => {
    failNextMail(getApi());

    expect((await signUp()).status).toBe(201);
    expect((await signIn()).status).toBe(200);
  });

  test('does not wait for a mail server that hangs', async () => {
    expect((await whileMailHangs(getApi(), signUp)).status).toBe(201);
  });
});
