/** Text without its accents, case and apostrophes, for matching what people type. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`´ʼ]/g, '')
    .toLowerCase()
    .trim();
}

export function containsText(text: string, search: string): boolean {
  return foldText(text).includes(foldText(search));
}

const FILE_NAME_LENGTH = 60;

/** A name that every file system and share sheet takes. Some titles leave only the fallback. */
export function plainFileName(title: string, fallback: string): string {
  const words = foldText(title)
    .slice(0, FILE_NAME_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? fallback;
}
