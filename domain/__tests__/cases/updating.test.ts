import { deleting, dismissing, overriding, restoring, updating } from '../../cases/intents';
import { limits } from '../../limits';
import { MONDAY, rewriting, sampleCase, TUESDAY } from './sampleCase';

function caseWithConflict() {
  const sample = sampleCase();
  sample.apply(rewriting(sample.original, 'Monday'), MONDAY);
  sample.apply(rewriting(sample.original, 'Tuesday'), TUESDAY);
  const note = sample.currentNote();
  return { ...sample, note, mondays: note.earlierVersions[0] };
}

test('a text that its writer saw is replaced, and not kept', () => {
  const { apply, original, texts } = sampleCase();

  apply(rewriting(original, 'New'));

  expect(texts()).toEqual(['New']);
});

test('an edit that saw the current text wins even if its time is earlier', () => {
  const { apply, currentNote, texts } = sampleCase();
  apply(rewriting(currentNote(), 'First'), TUESDAY);

  apply(rewriting(currentNote(), 'Second'), MONDAY);

  expect(texts()).toEqual(['Second']);
});

test.each([
  ['last', [MONDAY, TUESDAY]],
  ['first', [TUESDAY, MONDAY]],
])('the later of two texts shows and the other is kept, when the later arrives %s', (_, times) => {
  const { apply, original, texts } = sampleCase();

  times.forEach(time => apply(rewriting(original, `At ${time}`), time));

  expect(texts()).toEqual([`At ${TUESDAY}`, `At ${MONDAY}`]);
});

test('two phones that write the same text leave no earlier version', () => {
  const { apply, original, texts } = sampleCase();

  apply(rewriting(original, 'Same'), MONDAY);
  apply(rewriting(original, 'Same'), TUESDAY);

  expect(texts()).toEqual(['Same']);
});

test("a form's untouched field does not undo another phone's change", () => {
  const { apply, itsCase, contents } = sampleCase();
  apply(updating(itsCase, { type: 'case', title: 'Algarve' }), MONDAY);

  apply(updating(itsCase, { type: 'case', title: itsCase.title, description: 'Convoy' }), TUESDAY);

  expect(contents.allOf('case')).toMatchObject([{ title: 'Algarve', description: 'Convoy' }]);
});

test('overriding a note keeps the text that it replaces', () => {
  const { apply, original, texts } = sampleCase();

  apply(overriding(original, { type: 'note', body: 'New' }), MONDAY);

  expect(texts()).toEqual(['New', 'Original']);
});

test('restoring a version swaps it with the text that shows', () => {
  const { apply, note, mondays, texts } = caseWithConflict();

  apply(restoring(note, mondays), TUESDAY);

  expect(texts()).toEqual(['Monday', 'Tuesday']);
});

test('dismissing a version removes it', () => {
  const { apply, note, mondays, texts } = caseWithConflict();

  apply(dismissing(note, mondays));

  expect(texts()).toEqual(['Tuesday']);
});

test('a note full of earlier versions refuses another text rather than drop one', () => {
  const { apply, original, texts } = sampleCase();

  const reasons = Array.from({ length: limits.earlierVersions + 2 }, (_, index) =>
    apply(rewriting(original, `Text ${index}`)),
  );

  expect(reasons.at(-1)).toMatch('too many earlier versions');
  expect(texts()).toHaveLength(limits.earlierVersions + 1);
});

test('a change to a deleted note is refused', () => {
  const { apply, contents, original } = sampleCase();
  apply(deleting(contents, original));

  expect(apply(rewriting(original, 'New'))).toBe('It was deleted on another device.');
});
