import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { sha256 } from '../sha256';
import { allowance } from '../throttle/allowance';
import type { LinkPurpose } from './AccountStore';
import { issueToken } from './issueToken';

export const linkPaths = { verify: '/verify-email', reset: '/reset-password' };

export class DeadLink extends Refusal {
  constructor() {
    super('invalid', 'This link has expired or was already used.');
  }
}

export function recipientAllowance(backend: Backend, email: string, purpose: LinkPurpose) {
  return allowance(backend, limits.mailsToRecipient, `${purpose} mails to ${email}`);
}

export async function createLink(backend: Backend, userId: string, purpose: LinkPurpose) {
  const { token, stored } = issueToken(backend.clock, userId, limits.mailLinkSeconds[purpose]);
  await backend.accounts.addLink({ ...stored, purpose });
  return `${backend.publicUrl}${linkPaths[purpose]}?token=${token}`;
}

export async function requireLiveLink(backend: Backend, token: string, purpose: LinkPurpose) {
  if (!(await backend.accounts.hasLink(sha256(token), purpose, backend.clock.now()))) {
    throw new DeadLink();
  }
}
