import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { Files } from '../device/Files';

const filesFolder = `${DocumentDirectoryPath}/files`;
const draftsFolder = `${DocumentDirectoryPath}/drafts`;

// Numbering restarts at each launch, so drafts that a crash left behind get written over.
let draftCount = 0;

async function makeParentFolder(file: string): Promise<void> {
  await mkdir(file.slice(0, file.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
}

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

export const files: Files = {
  async readText(path) {
    // `fetch` decodes natively. The library's `readFile` decodes in JavaScript, and stalls.
    const response = await fetch(`file://${encodeURI(`${filesFolder}/${path}`)}`);
    return response.text();
  },

  async writeText(path, text) {
    draftCount += 1;
    const draft = `${draftsFolder}/${draftCount}`;
    await makeParentFolder(draft);
    await writeInPieces(draft, text);

    const file = `${filesFolder}/${path}`;
    await makeParentFolder(file);
    if (Platform.OS === 'ios') {
      // iOS refuses to move a file onto another.
      await removeIfPresent(file);
    }
    await moveFile(draft, file);
  },

  async list(path) {
    const folder = `${filesFolder}/${path}`;
    const entries = (await exists(folder)) ? await readDir(folder) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({ name: entry.name, sizeBytes: entry.size }));
  },

  remove: path => removeIfPresent(`${filesFolder}/${path}`),
};
