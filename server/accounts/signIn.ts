import type { Credentials, Session } from '@lagan/domain/accounts';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { guessPassword } from './guessPassword';
import { startSession } from './sessions';

export async function signIn(
  backend: Backend,
  credentials: Credentials,
  network: string,
): Promise<Session> {
  const account = await guessPassword(backend, credentials, network);
  if (!account) {
    throw new Refusal('wrong_credentials', 'Wrong email or password.');
  }
  return startSession(backend, account);
}
