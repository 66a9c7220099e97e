import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createAccount, type Role, type TestAccount } from '../../dev/fake-api/accounts';
import { createFakeApi, type FakeApi } from '../../dev/fake-api/createFakeApi';
import { createMemoryPhone, type MemoryPhone } from '../../dev/stand-ins/memoryPhone';
import { createSavedSession } from '../../src/services/account/savedSession';
import { markGuideSeen } from '../../src/services/guideMemory';
import { tap } from './actions';

export function launch(phone: MemoryPhone) {
  render(<App device={phone.device} />);
}

export function restart(phone: MemoryPhone) {
  screen.unmount();
  launch(phone);
}

export async function phoneSignedInAs(api: FakeApi, account: TestAccount) {
  const phone = createMemoryPhone(api.http);
  await markGuideSeen(phone.storage);
  await createSavedSession(phone.device).save(account);
  return phone;
}

export async function openAsGuest() {
  const api = await createFakeApi();
  const phone = createMemoryPhone(api.http);
  launch(phone);
  await tap('Skip');
  await screen.findByRole('heading', { name: 'Sign in' });
  return { api, phone };
}

/** Opens the app, already signed in. Pass an API that holds what the test needs to be there. */
export async function openAs(role: Role, givenApi?: FakeApi) {
  const api = givenApi ?? (await createFakeApi());
  const account = await createAccount(api, { role });
  const phone = await phoneSignedInAs(api, account);
  launch(phone);
  await screen.findAllByRole('button');
  return { api, phone, account };
}
