import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FileStore } from '../device/Files';
import { absolutePathOf, fileUriOf, makeParentFolder } from './filePaths';

const draftsFolder = `${DocumentDirectoryPath}/drafts`;

// Numbering restarts at each launch, so drafts that a crash left behind get written over.
let draftCount = 0;

async function removeIfPresent(fileOrFolder: string): Promise<void> {
  if (await exists(fileOrFolder)) {
    await unlink(fileOrFolder);
  }
}

/** The library encodes text in JavaScript, so a whole pin page at once would stall the screen. */
async function writeInPieces(file: string, text: string): Promise<void> {
  await writeFile(file, '');
  for (const [piece] of text.matchAll(/.{1,20000}/gsu)) {
    await appendFile(file, piece);
  }
}

async function moveIn(source: string, path: string): Promise<void> {
  const file = absolutePathOf(path);
  await makeParentFolder(file);
  if (Platform.OS === 'ios') {
    // iOS refuses to move a file onto another.
    await removeIfPresent(file);
  }
  await moveFile(source, file);
}

async function sizeOf(path: string): Promise<number> {
  return (await stat(absolutePathOf(path))).size;
}

export const files: FileStore = {
  async readText(path) {
    // `fetch` decodes natively. The library's `readFile` decodes in JavaScript, and stalls.
    const response = await fetch(fileUriOf(path));
    return response.text();
  },

  async writeText(path, text) {
    draftCount += 1;
    const draft = `${draftsFolder}/${draftCount}`;
    await makeParentFolder(draft);
    await writeInPieces(draft, text);
    await moveIn(draft, path);
  },

  async list(path) {
    const folder = absolutePathOf(path);
    const entries = (await exists(folder)) ? await readDir(folder) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({ name: entry.name, sizeBytes: entry.size }));
  },

  async readStart(path, byteCount) {
    // Android's reader does not expect an empty file.
    if ((await sizeOf(path)) === 0) {
      return new Uint8Array();
    }
    // The library's 'ascii' is one character for each byte, high bit included.
    const characters = await read(absolutePathOf(path), byteCount, 0, 'ascii');
    return Uint8Array.from(characters, character => character.charCodeAt(0));
  },

  sizeOf,
  remove: path => removeIfPresent(absolutePathOf(path)),
  move: (from, to) => moveIn(absolutePathOf(from), to),
  // Pickers percent-encode their addresses, and the library would not decode them.
  adopt: (pickedUri, to) => moveIn(decodeURIComponent(pickedUri.replace('file://', '')), to),
  uriOf: async path => fileUriOf(path),
};
