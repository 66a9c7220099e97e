import { copyFile, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { absolutePathOf, fileUriOf } from '../filePaths';
import { files } from '../files';

const PAGE_FOLDER = 'model-viewer';
const PAGE_FILE = `${PAGE_FOLDER}/index.html`;

export interface PageLocation {
  uri: string;
  /** The one folder that iOS lets the page read. */
  readableFolderUri?: string;
}

/** The copy is made anew each time, so that an app update never leaves an old page in use. */
async function copyPageBesideModels(): Promise<PageLocation> {
  await files.remove(PAGE_FOLDER);
  await copyFile(`${MainBundlePath}/${PAGE_FOLDER}`, absolutePathOf(PAGE_FOLDER));
  return { uri: fileUriOf(PAGE_FILE), readableFolderUri: fileUriOf('') };
}

export async function preparePage(): Promise<PageLocation> {
  return Platform.OS === 'ios'
    ? copyPageBesideModels()
    : { uri: `file:///android_asset/${PAGE_FILE}` };
}

/** Only the ends are compared, as iOS has two spellings of the app's folder: /var, /private/var. */
export function isPageUrl(url: string): boolean {
  return url.startsWith('file:///') && url.endsWith(`/${PAGE_FILE}`);
}
