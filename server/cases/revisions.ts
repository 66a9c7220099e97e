import { randomUUID } from 'node:crypto';
import { Refusal } from '../http/Refusal';
import type { CaseReader, Revision } from './CaseStore';

export async function nextRevision(reader: CaseReader): Promise<Revision> {
  const latest = await reader.latestRevision();
  return { number: (latest?.number ?? 0) + 1, token: randomUUID() };
}

/** A server restored from a backup in mid-sync has lost edits that the phone believes it has. */
export async function requireKnownRevision(reader: CaseReader, token: string | undefined) {
  if (token && !(await reader.findRevision(token))) {
    throw new Refusal(
      'conflict',
      'The server lost your latest changes. Sync again to resend them.',
    );
  }
}
