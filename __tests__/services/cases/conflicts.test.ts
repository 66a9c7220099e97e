import { milliseconds } from 'date-fns';
import { saveAgain } from '../../../src/services/cases/saveAgain';
import { formIntent } from '../../../src/services/cases/formIntent';
import { syncInTurn, textsOf, twoPhones } from './testPhone';

const DAY_MS = milliseconds({ days: 1 });
const YEAR_MS = milliseconds({ years: 1 });

test('two phones change different fields and both stay', async () => {
  const { phone, tablet } = await twoPhones();
  await phone.change({ type: 'case', description: 'The 1804 convoy' });
  await tablet.change({ type: 'case', title: 'Cape St Mary' });

  await syncInTurn(phone, tablet, phone);

  expect(phone.allOf('case')).toMatchObject([
    { title: 'Cape St Mary', description: 'The 1804 convoy' },
  ]);
});

test("Monday's offline edit does not overwrite Tuesday's", async () => {
  const { server, phone, tablet } = await twoPhones();
  await phone.change({ type: 'note', body: 'Monday' });
  server.clock.advance(DAY_MS);
  await tablet.change({ type: 'note', body: 'Tuesday' });

  await syncInTurn(tablet, phone);

  expect(phone.allOf('note')).toMatchObject([
    { body: 'Tuesday', earlierVersions: [{ body: 'Monday' }] },
  ]);
});

describe.each([
  ['fast', YEAR_MS],
  ['slow', -YEAR_MS],
])('a phone clock steadily a year %s changes no outcome', (_, clockErrorMs) => {
  test.each([
    { monday: 'phone', tuesday: 'tablet', firstToSync: 'phone' },
    { monday: 'phone', tuesday: 'tablet', firstToSync: 'tablet' },
    { monday: 'tablet', tuesday: 'phone', firstToSync: 'phone' },
    { monday: 'tablet', tuesday: 'phone', firstToSync: 'tablet' },
  ] as const)(
    'when the $tuesday writes last and the $firstToSync syncs first',
    async ({ monday, tuesday, firstToSync }) => {
      const { server, ...devices } = await twoPhones({ clockErrorMs });
      await devices[monday].change({ type: 'note', body: 'Monday' });
      server.clock.advance(DAY_MS);
      await devices[tuesday].change({ type: 'note', body: 'Tuesday' });

      await syncInTurn(devices[firstToSync], devices.tablet, devices.phone);

      expect(devices.phone.allOf('note').flatMap(textsOf)).toEqual(['Tuesday', 'Monday']);
    },
  );
});

test('a case whose deletion the server accepted does not come back', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await tablet.delete(tablet.allOf('case')[0]);
  await phone.change({ type: 'case', title: 'Renamed' });
  await phone.addNotes(caseId, 'Anchor');

  await syncInTurn(tablet, phone, tablet);
  await phone.restart();

  expect([...phone.items(), ...tablet.items()]).toEqual([]);
});

test('a note written in a case that was deleted elsewhere needs attention, even after a restart', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await tablet.delete(tablet.allOf('case')[0]);
  await phone.addNotes(caseId, 'Anchor');

  await syncInTurn(tablet, phone);
  await phone.restart();

  expect(phone.textsNeedingAttention()).toEqual(['Anchor']);
});

test('a case is kept when it holds a note that the deleting phone never saw', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Anchor');
  await tablet.delete(tablet.allOf('case')[0]);

  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toEqual(['Anchor', 'Original']);
});

test('a change to a deleted note can be saved again as a new note', async () => {
  const { phone, tablet } = await twoPhones();
  await tablet.delete(tablet.allOf('note')[0]);
  await phone.change({ type: 'note', body: 'Anchor' });
  await syncInTurn(tablet, phone);

  await saveAgain(phone.book, phone.state.refused, 'Recovered');
  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toEqual(['Anchor']);
});

test("a draft that bears a deleted note's id can be saved again as a new note", async () => {
  const { phone, tablet, caseId } = await twoPhones();
  const [note] = phone.allOf('note');
  const draft = { type: 'note', caseId, itemId: note.id } as const;
  const typed = { type: 'note', body: 'Anchor', dossierItemId: null } as const;
  await phone.delete(note);
  await phone.sync();
  await phone.book.save(formIntent(phone.state.cases, draft, undefined, typed));
  await phone.sync();

  await saveAgain(phone.book, phone.state.refused, 'Recovered');
  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toEqual(['Anchor']);
});
