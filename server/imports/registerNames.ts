import { parse } from 'node:path';

export function defaultRegisterName(fileName: string): string {
  return parse(fileName).name.trim() || fileName;
}

/** The form in which registers' names are compared. */
export function foldRegisterName(name: string): string {
  return name.normalize().toLowerCase();
}

export function nameClashMessage(register: string): string {
  return `A register called "${register}" already uses these references, mostly for wrecks with other names. Give this file a register name of its own. To overwrite those wrecks instead, save the settings with this name, or pass it as --register.`;
}
