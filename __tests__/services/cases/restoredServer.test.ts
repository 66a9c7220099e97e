import type { FakeApi } from '../../../dev/fake-api/createFakeApi';
import { createMemoryCaseStore } from '../../../dev/fake-api/memoryCaseStore';
import { createMemoryMediaStore } from '../../../dev/fake-api/memoryMediaStore';
import { inOrderOfSaving, saveAgain } from '../../../src/services/cases/saveAgain';
import { replyAfter } from './fates';
import { syncInTurn, TestPhone, textsOf, twoPhones } from './testPhone';

async function restoreBackupWithNoCases({ backend }: FakeApi) {
  Object.assign(backend.cases, createMemoryCaseStore(createMemoryMediaStore()));
}

test('what only the phone still holds needs attention', async () => {
  const { server, phone } = await twoPhones();
  await restoreBackupWithNoCases(server);

  await phone.sync();

  expect(phone.textsNeedingAttention()).toEqual(['Original']);
});

test('saving it again brings a note back with its earlier versions', async () => {
  const { server, token, phone, tablet } = await twoPhones();
  await phone.change({ type: 'note', body: 'Earlier' });
  server.clock.advance(60_000);
  await tablet.change({ type: 'note', body: 'Later' });
  await syncInTurn(tablet, phone);
  await restoreBackupWithNoCases(server);
  await phone.sync();

  await saveAgain(phone.book, phone.state.refused, 'Recovered');
  const newPhone = new TestPhone(server, token);
  await syncInTurn(phone, newPhone);

  expect(newPhone.allOf('note').flatMap(textsOf)).toEqual(['Later', 'Earlier']);
});

test('what another phone has already put back needs no attention', async () => {
  const { server, phone, tablet } = await twoPhones();
  await restoreBackupWithNoCases(server);
  await phone.sync();
  await saveAgain(phone.book, phone.state.refused, 'Recovered');

  await syncInTurn(phone, tablet);

  expect(tablet.state.refused).toEqual([]);
});

test('an edit that the server accepts and then loses in mid-sync is not lost', async () => {
  const { server, phone, caseId } = await twoPhones();
  await phone.addNotes(caseId, 'Anchor');

  await expect(phone.sync(replyAfter(() => restoreBackupWithNoCases(server)))).rejects.toThrow();
  await phone.sync();

  expect(phone.textsNeedingAttention()).toContain('Anchor');
});

test('saving one note again brings its lost case back with it', async () => {
  const { server, phone } = await twoPhones();
  await restoreBackupWithNoCases(server);
  await phone.sync();
  const [, note] = inOrderOfSaving(phone.state.refused);

  await saveAgain(phone.book, [note], 'Recovered');

  expect(phone.items()).toMatchObject([{ title: 'Cádiz' }, { body: 'Original' }]);
});
