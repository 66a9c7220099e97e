import { adding } from '@lagan/domain/cases/intents';
import { v4 as uuid } from 'uuid';
import { saveAgain } from '../../../src/services/cases/saveAgain';
import { syncInTurn, twoPhones } from './testPhone';

const triangleTo = (lat: number) => [
  { lat: 36, lon: -7 },
  { lat: 36, lon: -6 },
  { lat, lon: -6 },
];

const addingZone = (caseId: string) =>
  adding(caseId, {
    type: 'zone',
    id: uuid(),
    name: 'Bay',
    kind: 'search',
    polygon: triangleTo(37),
  });

test('work from a deleted case meets in one new case, though it is saved piece by piece', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Anchor');
  await phone.book.save(addingZone(caseId));
  await tablet.delete(tablet.allOf('case')[0]);
  await syncInTurn(tablet, phone);

  for (const refused of phone.state.refused) {
    await saveAgain(phone.book, [refused], 'Recovered');
  }
  await syncInTurn(phone, tablet);

  expect(tablet.items()).toMatchObject([
    { title: 'Recovered' },
    { body: 'Anchor' },
    { name: 'Bay' },
  ]);
});

test("a deleted zone's new shape can be saved again as a new zone", async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await phone.book.save(addingZone(caseId));
  await syncInTurn(phone, tablet);
  await tablet.delete(tablet.allOf('zone')[0]);
  await phone.change({ type: 'zone', polygon: triangleTo(38) });
  await syncInTurn(tablet, phone);

  await saveAgain(phone.book, phone.state.refused, 'Recovered');
  await syncInTurn(phone, tablet);

  expect(tablet.allOf('zone')).toMatchObject([{ name: 'Recovered', polygon: triangleTo(38) }]);
});
