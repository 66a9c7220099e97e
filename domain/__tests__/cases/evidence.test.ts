import { randomUUID } from 'node:crypto';
import { adding, deleting, updating } from '../../cases/intents';
import { limits } from '../../limits';
import { addingEvidence, CASE_ID, MONDAY, sampleCase, TUESDAY } from './sampleCase';

function caseWithEvidence() {
  const sample = sampleCase();
  sample.apply(addingEvidence());
  const currentEvidence = () => sample.contents.allOf('evidence')[0];
  return { ...sample, evidence: currentEvidence(), currentEvidence };
}

test('new evidence has no file yet, whatever its edit claims', () => {
  const { apply, contents, evidence } = caseWithEvidence();
  const claim = { ...evidence, id: randomUUID(), file: { mime: 'image/png', sizeBytes: 1 } };

  apply(adding(CASE_ID, claim));

  expect(contents.find(claim.id)).toMatchObject({ file: null });
});

test('an update cannot point evidence at another file', () => {
  const { apply, evidence, currentEvidence } = caseWithEvidence();
  const fields = { type: 'evidence', mediaFileId: randomUUID() } as const;

  apply(updating(evidence, fields));

  expect(currentEvidence().mediaFileId).toBe(evidence.mediaFileId);
});

test.each([{ caption: 'Cannon' }, { date: '1804-10' }, { position: { lat: 36.05, lon: -4.75 } }])(
  'evidence can be given %j',
  change => {
    const { apply, evidence, currentEvidence } = caseWithEvidence();

    apply(updating(evidence, { type: 'evidence', ...change }));

    expect(currentEvidence()).toMatchObject(change);
  },
);

test('a date can be taken off again', () => {
  const { apply, evidence, currentEvidence } = caseWithEvidence();
  apply(updating(evidence, { type: 'evidence', date: '1804' }));

  apply(updating(currentEvidence(), { type: 'evidence', date: null }));

  expect(currentEvidence().date).toBeNull();
});

test("two phones' positions are never mixed", () => {
  const { apply, evidence, currentEvidence } = caseWithEvidence();
  apply(updating(evidence, { type: 'evidence', position: { lat: 36, lon: -6 } }));
  const placed = currentEvidence();

  apply(updating(placed, { type: 'evidence', position: { lat: 37, lon: -6 } }), TUESDAY);
  apply(updating(placed, { type: 'evidence', position: { lat: 36, lon: -7 } }), MONDAY);

  expect(currentEvidence().position).toEqual({ lat: 37, lon: -6 });
});

test('a case is kept if the deleter never saw its evidence', () => {
  const { apply, contents, itsCase } = sampleCase();
  const deletion = deleting(contents, itsCase);
  apply(addingEvidence());

  expect(apply(deletion, TUESDAY)).toContain('so it was kept');
});

test('a case full of evidence refuses one more', () => {
  const { apply } = sampleCase();
  Array.from({ length: limits.itemsInCase.evidence }, () => apply(addingEvidence()));

  expect(apply(addingEvidence())).toBe('A case holds at most 200 evidence items.');
});
