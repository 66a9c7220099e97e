import { createAccount } from '../../../dev/fake-api/accounts';
import { createFakeApi } from '../../../dev/fake-api/createFakeApi';
import { createMemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import {
  createSessionKeeper,
  type SessionKeeper,
  type SignedIn,
} from '../../../src/services/account/sessionKeeper';
import { addingCase, TestPhone } from './testPhone';

let keeper: SessionKeeper;

afterEach(() => keeper.close());

const openAccount = () => (keeper.state.getState() as SignedIn).account;

async function signedOutWithAnUnsentCase() {
  const server = await createFakeApi();
  const owner = await createAccount(server, { role: 'researcher' });
  keeper = createSessionKeeper(createMemoryPhone(server.http).device);
  await keeper.signIn(owner);
  const { caseBook, sync } = openAccount();
  await caseBook.save(addingCase('Sent'));
  await sync.now();

  server.failWith(401);
  await caseBook.save(addingCase('Unsent'));
  await sync.now();
  server.failWith(null);
  expect(keeper.state.getState().status).toBe('signedOut');
  return { server, owner };
}

test('the queue survives a 401 followed by sign-in', async () => {
  const { server, owner } = await signedOutWithAnUnsentCase();
  const tablet = new TestPhone(server, owner.token);

  await keeper.signIn(owner);
  await openAccount().sync.now();
  await tablet.sync();

  expect(tablet.allOf('case').map(({ title }) => title)).toContain('Unsent');
});

test('another account on the same phone sees none of the cases or the queue', async () => {
  const { server } = await signedOutWithAnUnsentCase();

  await keeper.signIn(await createAccount(server, { role: 'researcher' }));
  await openAccount().sync.now();

  const { isLoaded, cases, outbox, refused } = openAccount().caseBook.state.getState();
  expect(isLoaded).toBe(true);
  expect([...cases.values(), ...outbox, ...refused]).toEqual([]);
});
