import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { addingToDossier } from '@lagan/domain/cases/intents';
import { waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { createAccount } from '../../../dev/fake-api/accounts';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { createMemoryPhone, type MemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { openAccount, type Account } from '../../../src/services/account/Account';
import { startArchive } from '../../support/records';
import { addingCase } from '../cases/testPhone';

const caseId = uuid();
let archive: Awaited<ReturnType<typeof startArchive>>;
let phone: MemoryPhone;
let account: Account;
let first: ArchiveRecord;
let second: ArchiveRecord;

beforeEach(async () => {
  archive = await startArchive();
  first = await archive.publish();
  second = await archive.publish();
  phone = createMemoryPhone(archive.api.http);
  const session = await createAccount(archive.api, { role: 'researcher' });
  account = openAccount(phone.device, session, () => {});
});

afterEach(() => account.close());

function makeServerFailOn({ id }: ArchiveRecord) {
  const { send } = phone.device.http;
  phone.device.http.send = async request =>
    request.path === `/v1/records/${id}` ? { status: 500, body: '' } : send(request);
}

async function keepCaseWithBothRecords() {
  await account.caseBook.save(
    addingCase('Cádiz', caseId),
    addingToDossier(caseId, first.id),
    addingToDossier(caseId, second.id),
  );
  await account.offline.kept.keep(caseId);
  await account.offline.catchUp();
}

describe('a record that cannot be fetched', () => {
  test('holds up no copy of another', async () => {
    makeServerFailOn(first);

    await account.archive.copies.keep([first.id, second.id]);

    expect([...(await account.archive.copies.readAll()).keys()]).toEqual([second.id]);
  });

  test("holds up no other's withdrawal", async () => {
    await account.archive.copies.keep([first.id, second.id]);
    await archive.change(first, { status: 'draft' });
    await archive.change(second, { status: 'draft' });
    makeServerFailOn(first);

    await account.archive.catchUp();

    expect((await account.archive.copies.readAll()).get(second.id)).toBeNull();
  });

  test('holds up no other file of a kept case', async () => {
    await archive.attach(second, sampleGlb());
    makeServerFailOn(first);

    await keepCaseWithBothRecords();

    expect([...phone.files.contents.keys()]).toContainEqual(expect.stringMatching(/media.*glb$/));
  });

  test("shows as the kept case's failure", async () => {
    makeServerFailOn(first);

    await keepCaseWithBothRecords();

    await waitFor(() =>
      expect(account.offline.downloads.getState()[caseId]?.error).toMatchObject({ kind: 'failed' }),
    );
  });

  test('still has its files kept', async () => {
    await archive.attach(first, sampleGlb());
    const { modelFileId } = await archive.read(first.id);
    await keepCaseWithBothRecords();
    makeServerFailOn(first);
    await account.caseBook.save(addingToDossier(caseId, (await archive.publish()).id));

    await account.offline.catchUp();

    expect(account.offline.kept.find(caseId)?.mediaIds).toEqual([modelFileId]);
  });
});

test('a case that is released and kept again in mid-download keeps its files', async () => {
  await archive.attach(first, sampleGlb());
  const { modelFileId } = await archive.read(first.id);
  const { download } = phone.device.transfers;
  jest.spyOn(phone.device.transfers, 'download').mockImplementationOnce(async request => {
    await account.offline.kept.release(caseId);
    await account.offline.kept.keep(caseId);
    return download(request);
  });
  await keepCaseWithBothRecords();

  await account.offline.catchUp();

  expect(account.offline.kept.find(caseId)?.mediaIds).toEqual([modelFileId]);
});
