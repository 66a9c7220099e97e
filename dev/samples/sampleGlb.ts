interface GlbOptions {
  /** Replaces parts of the model's JSON. */
  gltf?: object;
  /** Pads the file to this size, which is a multiple of four. */
  sizeBytes?: number;
}

const FLOAT = 5126;
const GLB_VERSION = 2;
// The file's header, and one for each of its two chunks.
const ALL_HEADER_BYTES = 12 + 8 + 8;

const corners = Buffer.from(new Float32Array([0, 0, 0, 1, 0, 0, 0, 1, 0]).buffer);

const triangle = {
  asset: { version: '2.0' },
  scene: 0,
  scenes: [{ nodes: [0] }],
  nodes: [{ mesh: 0 }],
  meshes: [{ primitives: [{ attributes: { POSITION: 0 } }] }],
  accessors: [
    { bufferView: 0, componentType: FLOAT, count: 3, type: 'VEC3', min: [0, 0, 0], max: [1, 1, 0] },
  ],
  bufferViews: [{ buffer: 0, byteLength: corners.length }],
  buffers: [{ byteLength: corners.length }],
};

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

/** A model of one triangle. */
export function sampleGlb({ gltf, sizeBytes }: GlbOptions = {}): Buffer {
  const text = JSON.stringify({ ...triangle, ...gltf });
  const json = Buffer.alloc(Math.ceil(Buffer.byteLength(text) / 4) * 4, ' ');
  json.write(text);
  const binary = Buffer.alloc(
    sizeBytes ? sizeBytes - ALL_HEADER_BYTES - json.length : corners.length,
  );
  corners.copy(binary);

  const totalBytes = ALL_HEADER_BYTES + json.length + binary.length;
  const header = [Buffer.from('glTF'), uint32(GLB_VERSION), uint32(totalBytes)];
  const jsonChunk = [uint32(json.length), Buffer.from('JSON'), json];
  const binaryChunk = [uint32(binary.length), Buffer.from('BIN\0'), binary];
  return Buffer.concat([...header, ...jsonChunk, ...binaryChunk]);
}
