import { saveAgain } from '../../../src/services/cases/saveAgain';
import { syncInTurn, twoPhones, type TestPhone } from './testPhone';

const WRITES_IN_A_DAY = 8;
const failurePoints = Array.from({ length: WRITES_IN_A_DAY }, (_, writes) => writes);
const diskError = new Error('The write did not happen.');

/** Lets this many writes through, and then fails every one until it is mended. */
function breakStorageAfter({ storage }: TestPhone, writes: number) {
  const { setMany, removeMany } = storage;
  let left = writes;
  storage.setMany = entries => (left-- > 0 ? setMany(entries) : Promise.reject(diskError));
  storage.removeMany = keys => (left-- > 0 ? removeMany(keys) : Promise.reject(diskError));
  return { writesLeft: () => left, mend: () => Object.assign(storage, { setMany, removeMany }) };
}

/** Goes through each kind of write: saves, a pulled deletion, a refusal and its second try. */
async function workADay(writesThatSucceed: number) {
  const { phone, tablet, caseId } = await twoPhones();
  await tablet.delete(tablet.allOf('note')[0]);
  await tablet.addNotes(caseId, 'Anchor');
  await tablet.sync();
  const savedTexts = ['Anchor'];

  const disk = breakStorageAfter(phone, writesThatSucceed);
  try {
    await phone.change({ type: 'note', body: 'Bell' });
    savedTexts.push('Bell');
    await phone.addNotes(caseId, 'Cannon');
    savedTexts.push('Cannon');
    await phone.sync();
    await saveAgain(phone.book, phone.state.refused, 'Recovered');
    await phone.sync();
  } catch (error) {
    if (error !== diskError) {
      throw error;
    }
  }
  disk.mend();
  return { phone, tablet, savedTexts, disk };
}

async function catchUp(phone: TestPhone, tablet: TestPhone) {
  await phone.sync();
  await saveAgain(phone.book, phone.state.refused, 'Recovered');
  await syncInTurn(phone, tablet);
}

test('the failure points cover every write of the day', async () => {
  const { disk } = await workADay(WRITES_IN_A_DAY);

  expect(disk.writesLeft()).toBe(0);
});

test.each(failurePoints)('a kill after %i writes loses and doubles nothing', async writes => {
  const { phone, tablet, savedTexts } = await workADay(writes);

  await phone.restart();
  await catchUp(phone, tablet);

  expect([phone.noteBodies(), tablet.noteBodies()]).toEqual([savedTexts, savedTexts]);
});

test.each(failurePoints)('a disk full after %i writes loses and doubles nothing', async writes => {
  const { phone, tablet, savedTexts } = await workADay(writes);

  await catchUp(phone, tablet);

  expect([phone.noteBodies(), tablet.noteBodies()]).toEqual([savedTexts, savedTexts]);
});

test('an edit that cannot be stored fails, and does not show as saved', async () => {
  const { phone, caseId } = await twoPhones();
  phone.storage.isFull = true;

  await expect(phone.addNotes(caseId, 'Anchor')).rejects.toThrow('disk is full');

  expect(phone.noteBodies()).toEqual(['Original']);
});
