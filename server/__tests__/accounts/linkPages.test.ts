import { authRequests, day } from '../support/auth';
import { describeApi } from '../support/describeApi';

const deadLink = 'This link has expired or was already used';

describeApi("the mail links' pages", getApi => {
  const { signUp, signIn, forgotPassword, me } = authRequests(getApi);
  const open = (link: string) => getApi().server.inject(link);
  let session: string;

  function newestLink() {
    const { mails } = getApi();
    return String(mails.at(-1)?.text.match(/https:\S+/));
  }

  function submit(link: string, fields: Record<string, string> = {}) {
    return getApi().server.inject({
      method: 'POST',
      url: link,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(fields).toString(),
    });
  }

  beforeEach(async () => {
    session = (await signUp()).body.token;
  });

  test('opening the verification link only offers a button', async () => {
    expect((await open(newestLink())).body).toContain('<button>Verify my email</button>');
    expect((await me(session)).body.emailVerified).toBe(false);
  });

  test('pressing that button verifies the email', async () => {
    expect((await submit(newestLink())).body).toContain('Email verified');
    expect((await me(session)).body.emailVerified).toBe(true);
  });

  test('a used link says so', async () => {
    await submit(newestLink());

    expect((await open(newestLink())).body).toContain(deadLink);
  });

  test('a link that expired while its page was open says so', async () => {
    getApi().clock.advance(day);

    expect((await submit(newestLink())).body).toContain(deadLink);
  });

  test.each(['/verify-email', '/reset-password?token=', '/reset-password?token=a&token=b'])(
    'the mangled link %s is a dead link',
    async link => {
      expect((await open(link)).body).toContain(deadLink);
    },
  );

  test('the reset link opens a form', async () => {
    await forgotPassword();

    expect((await open(newestLink())).body).toMatch(/New password.*Set new password/s);
  });

  test('the reset form sets the password', async () => {
    await forgotPassword();
    await submit(newestLink(), { password: 'côte & mer+9' });

    expect((await signIn({ password: 'côte & mer+9' })).status).toBe(200);
  });

  test('a weak password brings the form back with the rule', async () => {
    await forgotPassword();
    const { body } = await submit(newestLink(), { password: 'weak' });

    expect(body).toMatch(/not saved.*a letter and a digit.*Set new password/s);
  });

  test('the forms work over plain http', async () => {
    const { headers } = await open(newestLink());

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  test('the token stays out of caches and referrers', async () => {
    const { headers } = await open(newestLink());

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });
});
