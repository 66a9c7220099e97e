import { limits } from '@lagan/domain/limits';
import { sql } from 'kysely';
import { sweepMedia } from '../../media/sweep';
import { archiveClient, publishedWreck } from '../archive/archiveClient';
import { addCase, addNote, caseClient, noteId, remove } from '../cases/caseClient';
import { allFiles, mediaClient, mediaRequests } from '../media/mediaClient';
import { addEvidence, fields, fileUrl } from '../media/sampleEvidence';
import { authRequests } from '../support/auth';
import { describeApi, describePostgresApi } from '../support/describeApi';
import { request } from '../support/request';

describePostgresApi("a researcher's deleted account", getApi => {
  const auth = authRequests(getApi);
  const owner = caseClient(getApi);
  const deleteAccount = () => auth.deleteAccount(owner.token(), owner.account().password);

  async function tablesWithRows() {
    const { database } = getApi();
    const names: string[] = [];
    for (const { name } of await database.introspection.getTables()) {
      const { rows } = await sql`select 1 from ${sql.table(name)}`.execute(database);
      if (rows.length > 0) {
        names.push(name);
      }
    }
    return names;
  }

  beforeEach(async () => {
    const { email } = owner.account();
    const note = addNote();
    await owner.send(addCase(), addEvidence(), note);
    await owner.send(remove(noteId, [note]));
    await mediaRequests(getApi, owner.token).addImage(fields);
    await auth.signIn(owner.account());
    await auth.forgotPassword(email);
  });

  test('had rows in every table that can name an owner', async () => {
    const tables = await getApi().database.introspection.getTables();
    const ownedTables = tables
      .filter(({ columns }) => columns.some(({ name }) => ['user_id', 'owner_id'].includes(name)))
      .map(({ name }) => name)
      // The deletion itself fills this one.
      .filter(name => name !== 'removed_media');

    expect(await tablesWithRows()).toEqual(expect.arrayContaining(ownedTables));
  });

  test('leaves no row in any table', async () => {
    await deleteAccount();

    expect(await tablesWithRows()).toEqual([]);
  });

  test("leaves, of wrong guesses at it, only the guessing network's own count", async () => {
    await auth.signIn({ email: owner.account().email, password: 'wrong' });
    await deleteAccount();

    const counters = await getApi().database.selectFrom('counters').selectAll().execute();
    expect(counters).toMatchObject([{ userId: null, count: 1 }]);
  });

  test('leaves no file', async () => {
    await deleteAccount();

    expect(await allFiles(getApi())).toEqual([]);
  });

  test('is finished by the next sweep if the disk fails', async () => {
    jest.spyOn(getApi().backend.files, 'remove').mockRejectedValueOnce(new Error('Disk fault'));
    await deleteAccount();
    await sweepMedia(getApi().backend);

    expect([...(await allFiles(getApi())), ...(await tablesWithRows())]).toEqual([]);
  });
});

describeApi('deleting an account', getApi => {
  const auth = authRequests(getApi);
  const curator = caseClient(getApi, 'curator');
  const colleague = caseClient(getApi);
  const reader = archiveClient(getApi, 'researcher');
  const viewer = mediaClient(getApi, 'researcher');
  const deleteCurator = () => auth.deleteAccount(curator.token(), curator.account().password);
  const publish = () =>
    request(getApi(), 'POST', '/v1/records', { token: curator.token(), body: publishedWreck });

  test('ends its session', async () => {
    await deleteCurator();

    expect((await auth.me(curator.token())).status).toBe(401);
  });

  test('frees its email', async () => {
    await deleteCurator();

    expect((await auth.signUp({ email: curator.account().email })).status).toBe(201);
  });

  test('keeps its published records', async () => {
    const { body } = await publish();
    await deleteCurator();

    expect(await reader.read(body.id)).toMatchObject({ ...publishedWreck, createdBy: null });
  });

  test("keeps its records' media", async () => {
    await publish();
    const { url } = await mediaRequests(getApi, curator.token).addImage();
    await deleteCurator();

    expect((await viewer.download(url)).statusCode).toBe(200);
  });

  test("keeps another account's evidence", async () => {
    const media = mediaRequests(getApi, colleague.token);
    await colleague.send(addCase(), addEvidence());
    await media.addImage(fields);
    await deleteCurator();

    expect((await media.download(fileUrl)).statusCode).toBe(200);
  });

  test('does not lift the limit on mail to an address that was never verified', async () => {
    const mailsBefore = getApi().mails.length;
    for (let round = 0; round <= limits.mailsToRecipient.times; round += 1) {
      const { body } = await auth.signUp();
      expect((await auth.deleteAccount(body.token)).status).toBe(204);
    }

    expect(getApi().mails.length - mailsBefore).toBe(limits.mailsToRecipient.times);
  });
});
