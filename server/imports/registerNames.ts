import { parse } from 'node:path';

export function defaultRegisterName(fileName: string): string {
  return parse(fileName).name.trim() || fileName;
}

/** The form in which registers' names are compared. */
export function foldRegisterName(name: string): string {
  return name.normalize().toLowerCase();
}
