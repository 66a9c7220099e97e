import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export function absolutePathOf(path: string): string {
  return `${DocumentDirectoryPath}/files/${path}`;
}

export function fileUriOf(path: string): string {
  return `file://${encodeURI(absolutePathOf(path))}`;
}

export async function makeParentFolder(file: string): Promise<void> {
  await mkdir(file.slice(0, file.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
}
