import type { Backend } from '../Backend';
import { sha256 } from '../sha256';
import { createLink, DeadLink, recipientAllowance, requireLiveLink } from './mailLinks';
import { resetMail } from './mails';

/** Earlier links stay alive, so a stranger who uses up the allowance takes nothing away. */
export async function sendResetLink(backend: Backend, email: string): Promise<void> {
  const account = await backend.accounts.findByEmail(email);
  const mails = recipientAllowance(backend, email, 'reset');
  if (!account || !(await mails.take())) {
    return;
  }
  try {
    await backend.mailer.send(resetMail(email, await createLink(backend, account.id, 'reset')));
  } catch (error) {
    await mails.giveBack();
    throw error;
  }
}

export async function resetPassword(backend: Backend, token: string, password: string) {
  // Hashing is costly, so a made-up token is turned away before it.
  await requireLiveLink(backend, token, 'reset');
  const passwordHash = await backend.passwords.hash(password);
  if (!(await backend.accounts.resetPassword(sha256(token), passwordHash, backend.clock.now()))) {
    throw new DeadLink();
  }
}
