import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import type { Evidence } from '@lagan/domain/cases/items';
import type { MediaKind, MediaSize } from '@lagan/domain/media';
import { tryEach } from '../api/tryEach';
import type { MediaCache } from '../media/mediaCache';

export interface CaseFileSources {
  copies: { renew(recordId: string): Promise<ArchiveRecord | null> };
  evidence: { uriOf(item: Evidence, size: MediaSize): Promise<string | null> };
  media: MediaCache;
}

interface CaseFile {
  mediaId: string;
  download(): Promise<unknown>;
}

/** The sizes that the screens show. */
function sizesOf(kind: MediaKind): MediaSize[] {
  return kind === 'image' ? ['thumbnail', 'screen'] : ['full'];
}

export function uploadedEvidenceIn(contents: CaseContents): Evidence[] {
  return contents.allOf('evidence').filter(item => item.file !== null);
}

/** It asks the server for each dossier record, as a curator may have added media since. */
export async function listCaseFiles(
  contents: CaseContents,
  { copies, evidence, media }: CaseFileSources,
): Promise<{ files: CaseFile[]; errors: unknown[] }> {
  const files = uploadedEvidenceIn(contents).flatMap(item =>
    sizesOf(item.mediaKind).map(size => ({
      mediaId: item.mediaFileId,
      download: () => evidence.uriOf(item, size),
    })),
  );
  const errors = await tryEach(contents.allOf('dossier'), async ({ recordId }) => {
    const { images = [], model = null } = (await copies.renew(recordId)) ?? {};
    for (const { id, kind, mime } of model ? [...images, model] : images) {
      files.push(
        ...sizesOf(kind).map(size => ({
          mediaId: id,
          download: () => media.uriOf({ id, size, mime }),
        })),
      );
    }
  });
  return { files, errors };
}
