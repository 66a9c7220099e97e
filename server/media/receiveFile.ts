import { limits } from '@lagan/domain/limits';
import type { MediaKind } from '@lagan/domain/media';
import {
  readMediaFormat,
  SIGNATURE_BYTES,
  tooLargeMessage,
  type MediaFormat,
} from '@lagan/domain/mediaFormats';
import { Refusal } from '../http/Refusal';
import type { FileStore } from './FileStore';
import type { Upload } from './readUpload';

export interface ReceivedFile {
  path: string;
  format: MediaFormat;
  sizeBytes: number;
}

function demandFormat(signature: Buffer, wanted: MediaKind[]): MediaFormat {
  const format = readMediaFormat(signature, wanted);
  if (!format.ok) {
    throw new Refusal('invalid', format.problem);
  }
  return format.value;
}

function refuseIfTooLarge({ kind }: MediaFormat, sizeBytes: number) {
  if (sizeBytes > limits.uploadBytes[kind]) {
    throw new Refusal('too_large', tooLargeMessage(kind));
  }
}

/** Streams an upload to `path`, and stops at the first sign of a wrong type or too many bytes. */
export async function receiveFile(
  files: FileStore,
  path: string,
  { content, announcedBytes }: Upload,
  wanted: MediaKind[],
): Promise<ReceivedFile> {
  let signature = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* checkedContent() {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      signature = Buffer.concat([signature, chunk], Math.min(sizeBytes, SIGNATURE_BYTES));
      if (signature.length === SIGNATURE_BYTES) {
        refuseIfTooLarge(demandFormat(signature, wanted), Math.max(sizeBytes, announcedBytes));
      }
      yield chunk;
    }
  }

  await files.write(path, checkedContent());
  return { path, format: demandFormat(signature, wanted), sizeBytes };
}
