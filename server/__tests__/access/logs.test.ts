import { sql } from 'kysely';
import { createSmtpMailer } from '../../mail/smtpMailer';
import { accessTable, routesInTable } from './accessTable';
import { callAs, callRoute } from './callRoute';
import { refusingMailServer } from './refusingMailServer';
import { email, newPassword, signUp } from './requests/accounts';
import { createAccounts, roles, type Accounts } from './roles';
import { sharedApi } from './sharedApi';

const routesWithBodies = routesInTable.filter(route => !route.startsWith('GET'));

describe('the log', () => {
  const getApi = sharedApi();
  let accounts: Accounts;

  beforeEach(async () => {
    accounts = await createAccounts(getApi());
  });

  afterEach(() => jest.restoreAllMocks());

  const log = () => getApi().logLines.join('');

  /** Looks for each password in use, and each token in a session, a mail or the given answers. */
  function loggedSecrets(answers: string[] = []): string[] {
    const handedOut = [...answers, ...getApi().mails.map(mail => mail.text)].join('\n');
    const secrets = [
      ...Array.from(handedOut.matchAll(/token(?:=|":")(\w+)/g), ([, token]) => token),
      ...Object.values(accounts).flatMap(({ token, password }) => [token, password]),
      newPassword,
      '$argon2',
    ];
    return secrets.filter(secret => log().includes(secret));
  }

  test('names the path of a request', async () => {
    await callRoute(getApi(), accounts.owner, 'GET /v1/countries');

    expect(log()).toContain('/v1/countries');
  });

  test.each(accessTable)('holds no secret after each role calls $route', async row => {
    const answers = [];
    for (const role of roles) {
      const response = await callAs(getApi(), accounts, role, row.route, row.prepare);
      answers.push(response.body);
    }

    expect(loggedSecrets(answers)).toEqual([]);
  });

  test.each(routesWithBodies)('holds no secret from bad bodies sent to %s', async route => {
    const { token, password } = accounts.curator;
    const badBodies = [
      [
        'application/json',
        JSON.stringify({ email: password, password: [password], token: [token] }),
      ],
      ['application/json', `{"token": "${token}", "password": ${password}}`],
      ['application/x-www-form-urlencoded', `token=${token}&password=${password}&password=%`],
      ['multipart/form-data; boundary=edge', `--edge\r\n${token} ${password}`],
      ['application/xml', `<password>${password}</password>`],
    ];
    for (const [type, body] of badBodies) {
      const headers = { 'content-type': type };
      await callRoute(getApi(), accounts.curator, route, { id: '1', headers, body });
    }

    expect(loggedSecrets()).toEqual([]);
  });

  test.each([
    '/mistyped?token=',
    '/%zz?token=',
    '/reset-password%3Ftoken%3D',
    '/reset-password&token=',
    '/verify-email/',
  ])('holds no token from a link that was mangled into %s', async start => {
    await getApi().server.inject(`${start}${accounts.owner.token}`);

    expect(loggedSecrets()).toEqual([]);
  });

  describe.each([
    { part: 'detail', rule: sql`false`, reason: 'violates check constraint' },
    { part: 'message', rule: sql`password_hash::int > 0`, reason: 'invalid input syntax' },
  ])("when the $part of PostgreSQL's error quotes a new account", ({ rule, reason }) => {
    beforeEach(async () => {
      const { database } = getApi();
      await sql`alter table users add constraint broken check (${rule}) not valid`.execute(
        database,
      );
      await callAs(getApi(), accounts, 'guest', 'POST /v1/auth/sign-up', signUp);
      await sql`alter table users drop constraint broken`.execute(database);
    });

    test('says what went wrong', () => {
      expect(log()).toContain(reason);
    });

    test('holds no secret', () => {
      expect(loggedSecrets()).toEqual([]);
    });
  });

  describe.each([
    { route: 'POST /v1/auth/sign-up', prepare: signUp },
    { route: 'POST /v1/auth/resend-verification', prepare: undefined },
    { route: 'POST /v1/auth/forgot-password', prepare: email },
  ])('when a spam filter quotes the mail of $route', ({ route, prepare }) => {
    beforeEach(async () => {
      jest.spyOn(getApi().backend.mailer, 'send').mockImplementation(async mail => {
        getApi().mails.push(mail);
        throw new Error(`554 Looks like spam: ${mail.text}`);
      });
      await callAs(getApi(), accounts, 'unverified user', route, prepare);
    });

    test('says why the mail was not sent', () => {
      expect(log()).toContain('554 Looks like spam');
    });

    test('holds no secret', () => {
      expect(loggedSecrets()).toEqual([]);
    });
  });

  describe('when the mail server refuses the login in SMTP_URL', () => {
    const getPort = refusingMailServer();

    beforeEach(async () => {
      const url = `smtp://lagan:binnacle9@127.0.0.1:${getPort()}`;
      const { send } = createSmtpMailer(url, 'lagan@example.org');
      jest.spyOn(getApi().backend.mailer, 'send').mockImplementation(send);
      await callAs(getApi(), accounts, 'guest', 'POST /v1/auth/sign-up', signUp);
    });

    test('says why the mail was not sent', () => {
      expect(log()).toContain('535 Wrong login');
    });

    test("does not hold the login's password", () => {
      expect(log()).not.toContain('binnacle9');
    });
  });
});
