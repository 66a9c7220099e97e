import { randomUUID } from 'node:crypto';
import type { Edit } from '@lagan/domain/cases/edits';
import { adding } from '@lagan/domain/cases/intents';
import type { Evidence } from '@lagan/domain/cases/items';
import { caseId, edit } from '../cases/caseClient';

export const evidenceId: string = randomUUID();
export const fileId: string = randomUUID();
export const fileUrl = `/v1/media/${fileId}`;
export const fields = { id: fileId, caseId, evidenceId, recordId: undefined };

export function addEvidence(changes: Partial<Evidence> = {}): Edit {
  const facts = {
    id: evidenceId,
    mediaFileId: fileId,
    caption: 'Bell',
    date: null,
    position: null,
  };
  return edit(adding(caseId, { type: 'evidence', mediaKind: 'image', ...facts, ...changes }));
}
