import { buffer, json } from 'node:stream/consumers';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';
import type { FileStore } from './FileStore';
import type { ReceivedFile } from './receiveFile';
import { damaged } from './refusals';

// A GLB starts with "glTF", its version and its length, and then its first chunk's length and type.
const offsets = { version: 4, fileLength: 8, jsonLength: 12, jsonType: 16, json: 20 };

const resourcesSchema = z.array(z.object({ uri: z.string().optional() })).default([]);

const gltfSchema = z.object({
  asset: z.object({ version: z.string() }),
  buffers: resourcesSchema,
  images: resourcesSchema,
});

async function findJsonChunk(files: FileStore, { path, sizeBytes }: ReceivedFile) {
  if (sizeBytes <= offsets.json) {
    throw damaged('model');
  }
  const header = await buffer(files.read(path, { start: 0, end: offsets.json - 1 }));
  if (header.readUInt32LE(offsets.version) !== 2) {
    throw new Refusal('invalid', 'That model is not glTF 2.0. Export it again in that version.');
  }
  const jsonLength = header.readUInt32LE(offsets.jsonLength);
  const isWhole =
    header.readUInt32LE(offsets.fileLength) === sizeBytes &&
    header.toString('ascii', offsets.jsonType) === 'JSON' &&
    jsonLength > 0 &&
    offsets.json + jsonLength <= sizeBytes;
  if (!isWhole) {
    throw damaged('model');
  }
  return { start: offsets.json, end: offsets.json + jsonLength - 1 };
}

/** Refuses a GLB that is not whole in itself. Its meshes and textures are never read. */
export async function checkModel(files: FileStore, model: ReceivedFile): Promise<void> {
  const chunk = files.read(model.path, await findJsonChunk(files, model));
  const gltf = gltfSchema.safeParse(await json(chunk).catch(() => null));
  if (!gltf.success) {
    throw damaged('model');
  }
  const resources = [...gltf.data.buffers, ...gltf.data.images];
  if (resources.some(({ uri }) => uri !== undefined && !uri.startsWith('data:'))) {
    throw new Refusal(
      'invalid',
      'That model refers to outside files. Export it as one GLB with its textures inside.',
    );
  }
}
