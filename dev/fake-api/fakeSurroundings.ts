import { createPasswordHasher } from '@lagan/server/accounts/passwordHasher';
import type { Clock } from '@lagan/server/clock';
import type { Mail, Mailer } from '@lagan/server/mail/Mailer';

export interface FakeClock extends Clock {
  advance(milliseconds: number): void;
}

function createFakeClock(): FakeClock {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance(milliseconds) {
      aheadMs += milliseconds;
    },
  };
}

/** The parts of a backend other than its stores. Sent mail lands in `mails`. */
export function createFakeSurroundings(mails: Mail[]) {
  const mailer: Mailer = {
    async send(mail) {
      mails.push(mail);
    },
  };
  return {
    mailer,
    clock: createFakeClock(),
    // The lowest cost that argon2 allows, since most tests start by signing up.
    passwords: createPasswordHasher({ memoryCost: 8, timeCost: 1 }),
    publicUrl: 'https://lagan.test',
  };
}
