import { randomBytes } from 'node:crypto';
import type { Clock } from '../clock';
import { secondsAfter } from '../secondsAfter';
import { sha256 } from '../sha256';
import type { StoredToken } from './AccountStore';

/** The token goes to its owner, and only its hash to the store. */
export function issueToken(clock: Clock, userId: string, lifeSeconds: number) {
  const token = randomBytes(32).toString('hex');
  const expiresAt = secondsAfter(clock.now(), lifeSeconds);
  const stored: StoredToken = { tokenHash: sha256(token), userId, expiresAt };
  return { token, stored };
}
