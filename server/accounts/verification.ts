import type { User } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import type { Background } from '../http/background';
import { Refusal } from '../http/Refusal';
import type { Mail } from '../mail/Mailer';
import { sha256 } from '../sha256';
import { allowance, giveBackToEach, takeFromEach } from '../throttle/allowance';
import { createLink, DeadLink, recipientAllowance } from './mailLinks';
import { verificationMail } from './mails';

function mailAllowances(backend: Backend, { id, email }: User) {
  const once = { times: 1, perSeconds: limits.resendCooldownSeconds };
  return {
    cooldown: allowance(backend, once, `verification cooldown of ${id}`, id),
    recipient: recipientAllowance(backend, email, 'verify'),
  };
}

async function prepareMail(backend: Backend, user: User): Promise<Mail> {
  const { cooldown, recipient } = mailAllowances(backend, user);
  if (!(await takeFromEach([cooldown, recipient]))) {
    const message = (await recipient.isUsedUp())
      ? 'We have sent several emails already. Check your spam folder, or try again in an hour.'
      : 'We have just sent you an email. Wait a minute before you ask for another.';
    throw new Refusal('too_many_requests', message);
  }
  return verificationMail(user.email, await createLink(backend, user.id, 'verify'));
}

async function deliver(backend: Backend, user: User, mail: Mail): Promise<void> {
  try {
    await backend.mailer.send(mail);
  } catch (cause) {
    await giveBackToEach(Object.values(mailAllowances(backend, user)));
    const refusal = new Refusal('unavailable', 'The email could not be sent. Try again soon.');
    refusal.cause = cause;
    throw refusal;
  }
}

/** Does not wait for the mail server, so that one which hangs cannot hold up a sign-up. */
export async function startVerification(backend: Backend, user: User, background: Background) {
  // A deleted account may have used up this address's mail. The new one can ask again later.
  if (await recipientAllowance(backend, user.email, 'verify').isUsedUp()) {
    return;
  }
  const mail = await prepareMail(backend, user);
  background.run(() => deliver(backend, user, mail));
}

export async function resendVerification(backend: Backend, user: User): Promise<void> {
  if (user.emailVerified) {
    throw new Refusal('conflict', 'Your email is already verified.');
  }
  await deliver(backend, user, await prepareMail(backend, user));
}

export async function verifyEmail({ accounts, clock }: Backend, token: string): Promise<void> {
  if (!(await accounts.verifyEmail(sha256(token), clock.now()))) {
    throw new DeadLink();
  }
}
