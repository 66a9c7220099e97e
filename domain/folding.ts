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
