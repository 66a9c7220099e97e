import { mediaFormats } from '@lagan/domain/mediaFormats';
import type { CachedFiles } from './cachedFiles';
import { cachedNameOf, formatWith } from './fileNames';
import { stagedPathOf, type StagedFile } from './stagedFiles';

function describeCopy(
  cached: CachedFiles,
  id: string,
  copy: 'original' | 'full',
): StagedFile | null {
  for (const format of mediaFormats) {
    const name = cachedNameOf(id, copy, format);
    const sizeBytes = cached.sizeOf(name);
    if (sizeBytes !== undefined) {
      return { id, name, sizeBytes, kind: format.kind, mime: format.mime };
    }
  }
  return null;
}

export async function keepOriginal(cached: CachedFiles, file: StagedFile) {
  await cached.moveIn(stagedPathOf(file), cachedNameOf(file.id, 'original', formatWith(file.mime)));
}

export function findOriginal(cached: CachedFiles, id: string): Promise<string> | null {
  const original = describeCopy(cached, id, 'original');
  return original && cached.find(original.name);
}

export function describeFullCopy(cached: CachedFiles, id: string): StagedFile | null {
  return describeCopy(cached, id, 'original') ?? describeCopy(cached, id, 'full');
}
