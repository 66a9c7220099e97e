import { randomUUID } from 'node:crypto';
import type { User } from '@lagan/domain/accounts';
import type { Evidence } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import type { CaseReader, CaseWriter } from '../cases/CaseStore';
import { nextRevision } from '../cases/revisions';
import { Refusal } from '../http/Refusal';
import type { StoredMedia } from './MediaStore';
import type { EvidenceUpload } from './readUpload';
import { repeatAnswer } from './repeatAnswer';
import { deleteStoredFiles } from './storedFiles';
import { storeUpload } from './storeUpload';

async function requireEvidence(reader: CaseReader, upload: EvidenceUpload): Promise<Evidence> {
  const item = await reader.findItem(upload.caseId, upload.evidenceId);
  if (item?.type !== 'evidence') {
    throw new Refusal('not_found', 'The evidence for this file is not in your cases.');
  }
  if (item.mediaFileId !== upload.id) {
    throw new Refusal('invalid', "The id must be the evidence's mediaFileId.");
  }
  return item;
}

async function requireRoom(reader: CaseReader, sizeBytes: number) {
  if ((await reader.countEvidenceBytes()) + sizeBytes > limits.evidenceBytesInAccount) {
    const gigabytes = limits.evidenceBytesInAccount / 1024 ** 3;
    throw new Refusal(
      'too_large',
      `An account holds at most ${gigabytes} GB of evidence. Delete some to make room.`,
    );
  }
}

/** Checks again, now under the account's lock, since much can change while a file arrives. */
async function attach(writer: CaseWriter, upload: EvidenceUpload, media: StoredMedia) {
  const evidence = await requireEvidence(writer, upload);
  await requireRoom(writer, media.sizeBytes);
  const outcome = await writer.addEvidenceFile(media);
  if (outcome === 'added') {
    const item = { ...evidence, file: { mime: media.mime, sizeBytes: media.sizeBytes } };
    const entry = { caseId: item.caseId, id: item.id, item };
    await writer.addRevision(await nextRevision(writer), [entry], []);
  }
  return outcome;
}

export async function addEvidenceUpload(
  { cases, media, files }: Backend,
  upload: EvidenceUpload,
  owner: User,
): Promise<StoredMedia> {
  const { id, caseId, evidenceId } = upload;
  const place = { uploadedBy: owner.id, recordId: null, ownerId: owner.id, caseId, evidenceId };
  const { mediaKind } = await cases.read(owner.id, reader => requireEvidence(reader, upload));
  const earlier = await media.find(id);
  if (earlier !== null) {
    return repeatAnswer(earlier, place);
  }
  await cases.read(owner.id, reader => requireRoom(reader, upload.announcedBytes));

  const storageKey = randomUUID();
  const facts = await storeUpload(files, storageKey, upload, [mediaKind]);
  const added = { ...facts, ...place, id, storageKey, caption: '', credit: '' };
  try {
    if ((await cases.write(owner.id, writer => attach(writer, upload, added))) === 'added') {
      return added;
    }
  } catch (error) {
    // After any other error the row may have been committed, so the files are left to the sweep.
    if (error instanceof Refusal) {
      await deleteStoredFiles(files, storageKey);
    }
    throw error;
  }
  await deleteStoredFiles(files, storageKey);
  return repeatAnswer(await media.find(id), place);
}
