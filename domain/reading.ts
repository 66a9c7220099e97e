/** The outcome of reading a value as a person typed it, in a form or a spreadsheet cell. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: string };

export function readAs<Value>(value: Value): Reading<Value> {
  return { ok: true, value };
}

export function unreadable(problem: string): Reading<never> {
  return { ok: false, problem };
}
