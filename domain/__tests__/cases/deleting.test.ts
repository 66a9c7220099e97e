import { addingToDossier, deleting, updating } from '../../cases/intents';
import { lastUpdateIn } from '../../cases/times';
import { limits } from '../../limits';
import { addingNote, CASE_ID, MONDAY, rewriting, sampleCase, TUESDAY } from './sampleCase';

const KEPT = 'It holds newer work from another device, so it was kept.';

test('deleting a case deletes all that is in it', () => {
  const { apply, contents, itsCase } = sampleCase();
  apply(addingToDossier(CASE_ID, '7'));

  apply(deleting(contents, itsCase));

  expect(contents.all()).toEqual([]);
});

test('deleting what is gone succeeds', () => {
  const { apply, contents, original } = sampleCase();
  const deletion = deleting(contents, original);
  apply(deletion);

  expect(apply(deletion)).toBeNull();
});

test('a note is kept if the deleter never saw its text', () => {
  const { apply, contents, original } = sampleCase();
  const deletion = deleting(contents, original);
  apply(rewriting(original, 'New'));

  expect(apply(deletion, TUESDAY)).toBe(KEPT);
});

test('a note is kept if the deleter never saw one of its earlier versions', () => {
  const { apply, contents, original, currentNote } = sampleCase();
  apply(rewriting(original, 'Tuesday'), TUESDAY);
  const deletion = deleting(contents, currentNote());
  apply(rewriting(original, 'Monday'), MONDAY);

  expect(apply(deletion, TUESDAY)).toBe(KEPT);
});

test('a case is kept if the deleter never saw one of its notes', () => {
  const { apply, contents, itsCase } = sampleCase();
  const deletion = deleting(contents, itsCase);
  apply(addingNote('Anchor'));

  expect(apply(deletion, TUESDAY)).toBe(KEPT);
});

test('removing a dossier item keeps its notes, unlinked', () => {
  const { apply, contents, original, currentNote } = sampleCase();
  apply(addingToDossier(CASE_ID, '7'));
  const [item] = contents.allOf('dossier');
  apply(updating(original, { type: 'note', dossierItemId: item.id }));

  apply(deleting(contents, item));

  expect(currentNote()).toMatchObject({ body: 'Original', dossierItemId: null });
});

test('a deletion counts as an update of its case', () => {
  const { apply, contents, original } = sampleCase();

  apply(deleting(contents, original), TUESDAY);

  expect(lastUpdateIn(contents)).toBe(TUESDAY);
});

test('the largest deletion fits in a request, so it cannot block the outbox', () => {
  const { contents, itsCase } = sampleCase();
  const seenEditIds = Array(limits.editIdsInDelete).fill(CASE_ID);

  const { length } = JSON.stringify({ ...deleting(contents, itsCase), seenEditIds });

  expect(length).toBeLessThan(limits.requestBytes);
});
