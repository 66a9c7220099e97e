import { existsSync, mkdtempSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

// Stands in for @dr.pogodin/react-native-fs, and rejects where its native code does.

export const DocumentDirectoryPath = mkdtempSync(path.join(tmpdir(), 'lagan documents '));

export const writeFile = fs.writeFile;
export const appendFile = jest.fn((file: string, text: string) => fs.appendFile(file, text));

export async function exists(file: string) {
  return existsSync(file);
}

export async function mkdir(folder: string) {
  await fs.mkdir(folder, { recursive: true });
}

export async function unlink(file: string) {
  await fs.rm(file, { recursive: true });
}

export async function moveFile(from: string, to: string) {
  if (Platform.OS === 'ios' && existsSync(to)) {
    throw new Error('An item with the same name already exists.');
  }
  await fs.rename(from, to);
}

export async function readDir(folder: string) {
  const names = await fs.readdir(folder);
  return names.map(name => {
    const details = statSync(path.join(folder, name));
    return { name, size: details.size, isFile: () => details.isFile() };
  });
}

export const stat = fs.stat;

export async function read(file: string, length: number, position: number, encoding: string) {
  const bytes = await fs.readFile(file);
  if (Platform.OS === 'android' && bytes.length === 0) {
    throw new Error('The stream has ended.');
  }
  return bytes.toString(encoding === 'ascii' ? 'latin1' : 'utf8', position, position + length);
}
