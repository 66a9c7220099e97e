import { addingToDossier, moving, sendingToBoard } from '@lagan/domain/cases/intents';
import type { FakeApi } from '../../../dev/fake-api/createFakeApi';
import { createMemoryCaseStore } from '../../../dev/fake-api/memoryCaseStore';
import { createMemoryMediaStore } from '../../../dev/fake-api/memoryMediaStore';
import { inOrderOfSaving, saveAgain } from '../../../src/services/cases/saveAgain';
import { replyAfter } from './fates';
import { syncInTurn, TestPhone, textsOf, twoPhones } from './testPhone';

async function restoreBackupWithNoCases({ backend }: FakeApi) {
  Object.assign(backend.cases, createMemoryCaseStore(createMemoryMediaStore()));
}

async function saveAllAgain(phone: TestPhone) {
  await saveAgain(phone.book, phone.state.refused, 'Recovered');
  await phone.sync();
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

describe('lost cards that are saved again', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    const world = await twoPhones();
    phone = world.phone;
    await phone.addNotes(world.caseId, 'Put on top');
    await phone.book.save(...phone.allOf('note').map(sendingToBoard));
    await phone.book.save(...phone.allOf('card').map(card => moving(card, 'confirmed', 0)));
    await phone.sync();
    await restoreBackupWithNoCases(world.server);
    await phone.sync();
    await saveAllAgain(phone);
  });

  test('keep their column', () => {
    expect(phone.allOf('card').map(({ column }) => column)).toEqual(['confirmed', 'confirmed']);
  });

  test('keep their order', () => {
    const topCard = phone.allOf('card').find(({ position }) => position === 0);

    expect(phone.allOf('note').find(({ id }) => id === topCard?.refId)?.body).toBe('Put on top');
  });
});

describe('a lost case whose id is then refused as deleted', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    const { server, tablet, caseId, ...world } = await twoPhones();
    phone = world.phone;
    await phone.book.save(addingToDossier(caseId, '1'));
    await phone.book.save(
      ...[...phone.allOf('dossier'), ...phone.allOf('note')].map(sendingToBoard),
    );
    await syncInTurn(phone, tablet);
    await restoreBackupWithNoCases(server);
    await syncInTurn(phone, tablet);
    await saveAllAgain(tablet);
    await tablet.delete(tablet.allOf('case')[0]);
    await tablet.sync();
    await saveAllAgain(phone);
  });

  test('comes back whole when it is saved again', async () => {
    await saveAllAgain(phone);

    expect(phone.allOf('case')).toMatchObject([{ title: 'Cádiz' }]);
    expect(phone.allOf('dossier')).toMatchObject([{ recordId: '1' }]);
    expect(phone.noteBodies()).toEqual(['Original']);
    expect(phone.allOf('card')).toHaveLength(2);
  });

  test('needs no more attention once it is saved again', async () => {
    await saveAllAgain(phone);

    expect(phone.state.refused).toEqual([]);
  });
});
