import type { Sharing } from '../../src/device/Sharing';
import type { MemoryFiles } from './memoryFiles';

export function createMemorySharing(files: MemoryFiles) {
  const shared: { uri: string; bytes: Buffer }[] = [];
  const sharing: Sharing = {
    async share({ uri }) {
      shared.push({ uri, bytes: files.read(uri.replace('file:///', '')) });
    },
  };
  return { sharing, shared };
}
