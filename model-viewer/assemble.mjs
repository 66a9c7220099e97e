// Usage: node model-viewer/assemble.mjs FOLDER
// Writes the page and its libraries to FOLDER/model-viewer. Gradle, Xcode and Vite each run this.

import { cpSync } from 'node:fs';
import path from 'node:path';

const libraryFiles = [
  '@google/model-viewer/dist/model-viewer-umd.min.js',
  'three/examples/jsm/libs/draco/gltf/draco_decoder.wasm',
  'three/examples/jsm/libs/draco/gltf/draco_wasm_wrapper.js',
  'three/examples/jsm/libs/basis/basis_transcoder.js',
  'three/examples/jsm/libs/basis/basis_transcoder.wasm',
];

const packagesFolder = path.join(import.meta.dirname, '../node_modules');
const outputFolder = path.join(process.argv[2], 'model-viewer');

cpSync(path.join(import.meta.dirname, 'page'), outputFolder, { recursive: true });
for (const file of libraryFiles) {
  cpSync(path.join(packagesFolder, file), path.join(outputFolder, 'vendor', path.basename(file)));
}
