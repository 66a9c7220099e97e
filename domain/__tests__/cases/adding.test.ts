import { randomUUID } from 'node:crypto';
import { adding, addingToDossier, deleting } from '../../cases/intents';
import { dossierItemIdOf } from '../../cases/items';
import { limits } from '../../limits';
import { addingNote, CASE_ID, sampleCase } from './sampleCase';

test('adding what exists succeeds and changes nothing', () => {
  const { apply, original, currentNote } = sampleCase();

  expect(apply(addingNote('Other', { id: original.id }))).toBeNull();
  expect(currentNote()).toEqual(original);
});

test('a record added twice is in the dossier once', () => {
  const { apply, contents } = sampleCase();

  apply(addingToDossier(CASE_ID, '7'));
  apply(addingToDossier(CASE_ID, '7'));

  expect(contents.countOf('dossier')).toBe(1);
});

test('a record removed from the dossier can be added again', () => {
  const { apply, contents } = sampleCase();
  apply(addingToDossier(CASE_ID, '7'));
  apply(deleting(contents, contents.allOf('dossier')[0]));

  apply(addingToDossier(CASE_ID, '7'));

  expect(contents.countOf('dossier')).toBe(1);
});

test.each(['case', 'note'] as const)('a deleted %s cannot be added again', type => {
  const { apply, contents } = sampleCase();
  const [item] = contents.allOf(type);
  apply(deleting(contents, item));

  expect(apply(adding(CASE_ID, item))).toBe('It has been deleted.');
});

test('nothing can be added to a deleted case', () => {
  const { apply, contents, itsCase } = sampleCase();
  apply(deleting(contents, itsCase));

  expect(apply(addingNote('Anchor'))).toBe('Its case no longer exists.');
});

test("a dossier item that bears another case's id is refused", () => {
  const id = dossierItemIdOf(randomUUID(), '7');

  const reason = sampleCase().apply(adding(CASE_ID, { type: 'dossier', id, recordId: '7' }));

  expect(reason).toBe('It does not belong to this case.');
});

test('a note whose link is gone saves unlinked', () => {
  const { apply, contents } = sampleCase();

  apply(addingNote('Anchor', { dossierItemId: dossierItemIdOf(CASE_ID, '7') }));

  expect(contents.allOf('note')[1]).toMatchObject({ body: 'Anchor', dossierItemId: null });
});

test('a full dossier refuses one more', () => {
  const { apply } = sampleCase();

  const reasons = Array.from({ length: limits.itemsInCase.dossier + 1 }, (_, index) =>
    apply(addingToDossier(CASE_ID, String(index + 1))),
  );

  expect(reasons.slice(-2)).toEqual([null, 'A case holds at most 1,000 dossier items.']);
});
