import { Refusal } from '../http/Refusal';
import type { MediaPlace, StoredMedia } from './MediaStore';

const placeFields = ['uploadedBy', 'recordId', 'caseId', 'evidenceId'] as const;

/** An upload whose reply was lost is sent again, and gets the answer that it missed. */
export function repeatAnswer(earlier: StoredMedia | null, place: MediaPlace): StoredMedia {
  if (earlier === null) {
    throw new Refusal('conflict', 'That file was uploaded before, and has since been removed.');
  }
  if (placeFields.some(field => earlier[field] !== place[field])) {
    throw new Refusal('conflict', 'That id belongs to another file.');
  }
  return earlier;
}
