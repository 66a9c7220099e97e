import { limits } from '@lagan/domain/limits';
import { buildServer } from '../../buildServer';
import { ada, authRequests, inParallel, minute } from '../support/auth';
import { describeApi } from '../support/describeApi';

const { byNetwork, atAccount, byNetworkAtAccount, inReserve } = limits.wrongPasswords;
const stranger = '203.0.113.7';
const home = '198.51.100.1';

describeApi('guessing passwords', getApi => {
  const { signUp, signIn, askForResetToken, resetPassword } = authRequests(getApi);
  const guess = (from: string) => signIn({ password: 'wrong1234' }, from);
  const useUpGuesses = (from: string) => inParallel(byNetworkAtAccount.times, () => guess(from));
  const guessFromManyNetworks = () =>
    inParallel(atAccount.times, index => guess(`192.0.2.${index}`));

  function signInThroughProxy(trustProxy: string[] | undefined) {
    return buildServer(getApi().backend, { trustProxy }).inject({
      method: 'POST',
      url: '/v1/auth/sign-in',
      body: ada,
      remoteAddress: stranger,
      headers: { 'x-forwarded-for': home },
    });
  }

  beforeEach(() => signUp());

  test('only ten of many parallel guesses are checked', async () => {
    expect(await inParallel(30, () => guess(stranger))).toEqual({ 401: 10, 429: 20 });
  });

  test('an unknown email is throttled like a real one', async () => {
    const counts = await inParallel(30, () => signIn({ email: 'nobody@example.org' }));

    expect(counts).toEqual({ 401: 10, 429: 20 });
  });

  test('a right guess past the limit is refused too', async () => {
    await useUpGuesses(stranger);

    expect((await signIn(ada, stranger)).body.code).toBe('too_many_requests');
  });

  test('the limit lifts after 15 minutes', async () => {
    await useUpGuesses(home);
    getApi().clock.advance(15 * minute);

    expect((await signIn(ada, home)).status).toBe(200);
  });

  test('a password reset lifts the limit', async () => {
    await useUpGuesses(home);
    await resetPassword(await askForResetToken(), 'compass99');

    expect((await signIn({ password: 'compass99' }, home)).status).toBe(200);
  });

  test('right passwords are not counted', async () => {
    await inParallel(byNetworkAtAccount.times, () => signIn());

    expect((await signIn()).status).toBe(200);
  });

  test('strangers on many networks cannot lock the owner out', async () => {
    await guessFromManyNetworks();

    expect((await signIn(ada, home)).status).toBe(200);
  });

  test('each network gets fewer guesses once many have tried', async () => {
    await guessFromManyNetworks();
    for (let count = 0; count < inReserve.times; count++) {
      await guess(stranger);
    }

    expect((await guess(stranger)).status).toBe(429);
  });

  test('one network cannot try a password on endless accounts', async () => {
    for (let count = 0; count < byNetwork.times; count++) {
      await signIn({ email: `user${count}@example.org` }, stranger);
    }

    expect((await guess(stranger)).status).toBe(429);
  });

  test.each([
    ['two addresses in one IPv6 /64', '2001:db8::1', '2001:db8:0:0:ffff::2'],
    ['both spellings of an IPv4 address', stranger, `::ffff:${stranger}`],
  ])('%s share a limit', async (_, first, second) => {
    await useUpGuesses(first);

    expect((await guess(second)).status).toBe(429);
  });

  test('a caller cannot claim another address', async () => {
    await useUpGuesses(stranger);

    expect((await signInThroughProxy(undefined)).statusCode).toBe(429);
  });

  test('callers behind a trusted proxy are told apart', async () => {
    await useUpGuesses(stranger);

    expect((await signInThroughProxy([stranger])).statusCode).toBe(200);
  });
});
