import { buffer } from 'node:stream/consumers';
import type { Evidence } from '@lagan/domain/cases/items';
import { plainFileName } from '@lagan/domain/folding';
import { mediaFormats } from '@lagan/domain/mediaFormats';
import type { Backend } from '../Backend';
import { storedPath } from '../media/storedFiles';
import type { EvidenceFile, ExportedEvidence } from './ExportedCase';

const extensions = Object.fromEntries(mediaFormats.map(format => [format.mime, format.extension]));

async function findFile(
  { media, files }: Backend,
  evidence: Evidence,
  name: string,
): Promise<EvidenceFile | null> {
  // Until its upload is accepted, an item's `mediaFileId` could name anyone's file.
  const stored = evidence.file && (await media.find(evidence.mediaFileId));
  if (!stored) {
    return null;
  }
  const pathInStore = storedPath(stored.storageKey, 'full');
  const thumbnailPath = storedPath(stored.storageKey, 'thumbnail');
  // A file that the disk has lost must not keep the rest of the case from its owner.
  const onDisk = await files.describe(pathInStore);
  if (!onDisk) {
    return null;
  }
  const hasThumbnail = (await files.describe(thumbnailPath)) !== null;
  return {
    pathInZip: `evidence/${name}.${extensions[stored.mime]}`,
    pathInStore,
    sizeBytes: onDisk.sizeBytes,
    thumbnail: hasThumbnail ? await buffer(files.read(thumbnailPath)) : null,
  };
}

export async function gatherEvidence(backend: Backend, items: Evidence[]) {
  const gathered: ExportedEvidence[] = [];
  for (const [index, evidence] of items.entries()) {
    // The number tells equal captions apart, and keeps the files in the report's order.
    const number = String(index + 1).padStart(3, '0');
    const name = `${number}-${plainFileName(evidence.caption, 'evidence')}`;
    gathered.push({ ...evidence, file: await findFile(backend, evidence, name) });
  }
  return gathered;
}
