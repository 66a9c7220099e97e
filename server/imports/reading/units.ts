export const metresIn = { metres: 1, feet: 0.3048, fathoms: 1.8288 };

const spellings: [RegExp, number][] = [
  [/^(m|mtrs?|metres?|meters?)$/, metresIn.metres],
  [/^(ft|feet|foot|pieds?)$/, metresIn.feet],
  [/^(fms?|fath|fathoms?)$/, metresIn.fathoms],
  [/^(yds?|yards?)$/, 3 * metresIn.feet],
  [/^cm$/, 0.01],
  [/^km$/, 1000],
];

/** Takes a word in lower case with no accents. Undefined if it is not a unit of length. */
export function metresPerUnit(word: string): number | undefined {
  return spellings.find(([spelling]) => spelling.test(word))?.[1];
}
