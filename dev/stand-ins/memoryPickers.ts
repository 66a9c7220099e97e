import { randomUUID } from 'node:crypto';
import type { PickedFile, Pickers } from '../../src/device/Pickers';
import type { MemoryFiles } from './memoryFiles';

interface OfferedFile {
  name: string;
  bytes: Uint8Array;
}

export function createMemoryPickers(files: MemoryFiles) {
  let offered: OfferedFile[] = [];
  let arePhotosRefused = false;
  let hasCamera = true;

  function take(limit: number): PickedFile[] {
    const chosen = offered.slice(0, limit);
    offered = [];
    return chosen.map(({ name, bytes }) => {
      const uri = `file:///temporary/${randomUUID()}`;
      files.temporary.set(uri, Buffer.from(bytes));
      return { uri, name };
    });
  }

  const pickers: Pickers = {
    takePhoto: async () => (hasCamera ? take(1) : 'noCamera'),
    pickPhotos: async limit => (arePhotosRefused ? 'refused' : take(limit)),
    pickDocument: async () => take(1),
    pickFile: async () => take(1),
  };

  return {
    pickers,
    /** Sets what the next picker returns. With nothing on offer, a picker is cancelled. */
    offerFiles(chosen: OfferedFile[]) {
      offered = chosen;
    },
    removeCamera() {
      hasCamera = false;
    },
    refusePhotos() {
      arePhotosRefused = true;
    },
  };
}
