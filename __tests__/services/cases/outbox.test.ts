import { limits } from '@lagan/domain/limits';
import { delivered, replyAfter, replyLost, requestLost } from './fates';
import { syncInTurn, TestPhone, textsOf, twoPhones } from './testPhone';

const numberedTexts = (length: number) => Array.from({ length }, (_, index) => `Dive ${index}`);

test('50 offline edits survive a restart and all arrive', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  const texts = numberedTexts(50);
  for (const text of texts) {
    await phone.addNotes(caseId, text);
    await phone.sync(requestLost);
  }

  await phone.restart();
  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toEqual([...texts, 'Original'].sort());
});

test('edits keep their order over a restart and several requests', async () => {
  const { phone, tablet } = await twoPhones();
  for (const body of [...numberedTexts(limits.editsInBatch), 'Last']) {
    await phone.change({ type: 'note', body });
  }

  await phone.restart();
  await syncInTurn(phone, tablet);

  expect(tablet.allOf('note').flatMap(textsOf)).toEqual(['Last']);
});

test('a reply lost after the server committed makes no duplicate', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Anchor');
  await phone.sync(replyLost);

  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toEqual(['Anchor', 'Original']);
});

test('an edit sent twice does not bring back a text that was replaced in between', async () => {
  const { phone, tablet } = await twoPhones();
  await phone.change({ type: 'note', body: 'First' });
  await phone.sync(replyLost);
  await tablet.sync();
  await tablet.change({ type: 'note', body: 'Second' });

  await syncInTurn(tablet, phone);

  expect(phone.allOf('note').flatMap(textsOf)).toEqual(['Second']);
});

test('the queue survives a 500', async () => {
  const { server, phone, tablet, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Anchor');
  server.failWith(500);
  await expect(phone.sync()).rejects.toMatchObject({ kind: 'failed' });

  server.failWith(null);
  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toContain('Anchor');
});

test.each([
  ['a web page', '<html>Harbour Wi-Fi</html>'],
  ['empty', ''],
  ['silent about the edit', '{"answers":[]}'],
])('an edit stays queued when the reply is %s', async (_, body) => {
  const { phone, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Anchor');

  await expect(phone.sync(async () => ({ status: 200, body }))).rejects.toThrow();

  expect(phone.state.outbox).toHaveLength(1);
});

test.each([
  ['sends', []],
  ['pulls', [delivered]],
])('an edit made during a sync, while it %s, is not dropped', async (_, earlierRequests) => {
  const { phone, tablet, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Before');

  await phone.sync(
    ...earlierRequests,
    replyAfter(() => phone.addNotes(caseId, 'During')),
  );
  await syncInTurn(phone, tablet);

  expect(tablet.noteBodies()).toEqual(['Before', 'During', 'Original']);
});

test('a refused edit holds up no other', async () => {
  const { phone, tablet, caseId } = await twoPhones();
  await tablet.delete(tablet.allOf('note')[0]);
  await phone.change({ type: 'note', body: 'Refused' });
  await phone.addNotes(caseId, 'Anchor');

  await syncInTurn(tablet, phone, tablet);

  expect(tablet.noteBodies()).toEqual(['Anchor']);
  expect(phone.state.outbox).toEqual([]);
});

describe("an account's first pull, in several pages", () => {
  async function newPhoneOfBusyAccount() {
    const { server, token, phone, caseId } = await twoPhones();
    await phone.addNotes(caseId, ...numberedTexts(1_200));
    await phone.sync();
    return { phone, newPhone: new TestPhone(server, token) };
  }

  test('brings everything', async () => {
    const { phone, newPhone } = await newPhoneOfBusyAccount();

    await newPhone.sync();

    expect(newPhone.noteBodies()).toEqual(phone.noteBodies());
  });

  test('shows no half of a case when it is cut short', async () => {
    const { newPhone } = await newPhoneOfBusyAccount();

    await newPhone.sync(delivered, requestLost);

    expect(newPhone.items()).toEqual([]);
  });

  test('leaves out a note that is deleted between two pages', async () => {
    const { phone, newPhone } = await newPhoneOfBusyAccount();
    const deleteOriginal = () => phone.delete(phone.allOf('note')[0]).then(() => phone.sync());

    await newPhone.sync(replyAfter(deleteOriginal));

    expect(newPhone.noteBodies()).toEqual(numberedTexts(1_200).sort());
  });
});
