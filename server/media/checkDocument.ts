import { buffer } from 'node:stream/consumers';
import type { FileStore } from './FileStore';
import type { ReceivedFile } from './receiveFile';
import { damaged } from './refusals';

// Some writers pad a PDF, so readers look this far back for its end marker.
const tailBytes = 1024;

export async function checkDocument(files: FileStore, { path, sizeBytes }: ReceivedFile) {
  const range = { start: Math.max(0, sizeBytes - tailBytes), end: sizeBytes - 1 };
  const tail = await buffer(files.read(path, range));
  if (!tail.includes('%%EOF')) {
    throw damaged('document');
  }
}
