import { sql } from 'kysely';
import { beginStep, findImport } from '../../imports/imports';
import { takeStep } from '../../imports/takeStep';
import { archiveClient } from '../archive/archiveClient';
import { authRequests, minute } from '../support/auth';
import { describePostgresApi } from '../support/describeApi';
import { importClient, twoWrecks } from './importClient';

describePostgresApi('storing an import', getApi => {
  const curator = importClient(getApi, 'curator');
  const archive = archiveClient(getApi, 'curator');
  const allTitles = () => archive.listTitles({ status: 'any' });
  const vasa = () => archive.read('1');
  const pinPages = async () => (await archive.get('map/pages')).body;

  // Starting a process for each step would take most of these tests' time.
  beforeEach(() => {
    const { backend } = getApi();
    backend.takeImportStep = (job, onProgress) => takeStep(backend, job, onProgress);
  });

  async function beginImporting() {
    const { backend } = getApi();
    const { id } = await curator.preview(twoWrecks);
    const job = await beginStep(backend, await findImport(backend, id), 'importing');
    return { id, finish: () => takeStep(backend, job, jest.fn()) };
  }

  test('a failure part-way stores nothing', async () => {
    const { database } = getApi();
    await sql`alter table import_wrecks add constraint always_fails check (false)`.execute(
      database,
    );
    await curator.run(twoWrecks);
    await sql`alter table import_wrecks drop constraint always_fails`.execute(database);

    expect(await allTitles()).toEqual([]);
  });

  test('a step that was reported as failed cannot store late', async () => {
    const { id, finish } = await beginImporting();
    getApi().clock.advance(minute);
    await curator.whenResting(id);

    await expect(finish()).rejects.toMatchObject({ code: 'conflict' });
    expect(await allTitles()).toEqual([]);
  });

  test('two servers importing one register at once make no duplicates', async () => {
    const steps = [await beginImporting(), await beginImporting()];
    await Promise.all(steps.map(step => step.finish()));

    expect(await allTitles()).toEqual(['Mars', 'Vasa']);
  });

  test('an import outlives its curator, anonymously', async () => {
    await curator.run(twoWrecks);
    await authRequests(getApi).deleteAccount(curator.account().token, curator.account().password);

    expect(await getApi().backend.imports.list(null, 1)).toMatchObject([{ createdBy: null }]);
  });

  describe('again', () => {
    beforeEach(() => curator.publish(twoWrecks));

    test("finds the register whatever its name's case", async () => {
      const { preview } = await curator.preview(twoWrecks, { register: 'WRECKS' });

      expect(preview?.counts.updated).toBe(2);
    });

    test('under another name adds other wrecks', async () => {
      await curator.run('reference,title\nW1,Kronan', { register: 'Öland' });

      expect(await allTitles()).toEqual(['Kronan', 'Mars', 'Vasa']);
    });

    test('changes only what the row holds', async () => {
      const { body: before } = await archive.put(await vasa(), {
        summary: 'Raised in 1961.',
        positionAccuracy: 'exact',
      });
      await curator.run('reference,title,depthM\nW1,,35');

      expect(await vasa()).toEqual({
        ...before,
        depthM: 35,
        version: before.version + 1,
        updatedAt: expect.any(String),
      });
    });

    test('leaves an unchanged wreck and its pin page as they were', async () => {
      const before = [await vasa(), await pinPages()];
      await curator.publish(twoWrecks);

      expect([await vasa(), await pinPages()]).toEqual(before);
    });

    test('renews the pin page of a wreck that gains protection', async () => {
      const before = await pinPages();
      await curator.run(twoWrecks, { protectsAll: true });

      expect(await pinPages()).not.toEqual(before);
    });

    test('never lifts protection', async () => {
      await archive.put(await vasa(), { isProtected: true });
      await curator.run('reference,title,isProtected\nW1,Vasa,no');

      expect(await vasa()).toHaveProperty('isProtected', true);
    });

    test('credits the register once, beside other sources', async () => {
      const museum = { label: 'Museum', url: null };
      await archive.put(await vasa(), { sources: [museum, { label: 'Wrecks', url: null }] });
      await curator.run(twoWrecks, { registerUrl: 'https://example.org' });

      expect(await vasa()).toHaveProperty('sources', [
        museum,
        { label: 'Wrecks', url: 'https://example.org' },
      ]);
    });

    test('does not republish a wreck that was withdrawn by hand', async () => {
      await archive.put(await vasa(), { status: 'draft' });
      await curator.publish(twoWrecks);

      expect(await archive.listTitles()).toEqual(['Mars']);
    });

    test('warns of wrecks that were withdrawn by hand', async () => {
      await archive.put(await vasa(), { status: 'draft' });
      const { preview } = await curator.preview(twoWrecks);

      expect(preview?.warnings).toContainEqual(expect.stringContaining('by hand: 1'));
    });

    test('republishes what an import unpublished', async () => {
      const unpublished = await curator.take(await curator.publish(twoWrecks), 'unpublish');
      await curator.take(unpublished, 'publish');

      expect(await archive.listTitles()).toEqual(['Mars', 'Vasa']);
    });

    describe("with other titles, under a name that is only the file's", () => {
      const renamed = 'reference,title\nW1,Batavia\nW2,Zuytdorp';

      test('is refused', async () => {
        const { failure } = await curator.preview(renamed);

        expect(failure).toContain('mostly for wrecks with other names');
      });

      test('is stored once the curator answers that by saving the name', async () => {
        await curator.run(renamed, { register: 'wrecks' });

        expect(await allTitles()).toEqual(['Batavia', 'Zuytdorp']);
      });

      test('is refused when it shows only after columns are matched by hand', async () => {
        const mapping = { reference: 0, title: 1 };
        const { failure } = await curator.preview('Nr,Skepp\nW1,Batavia', { mapping });

        expect(failure).toContain('mostly for wrecks with other names');
      });
    });

    test('names a row that contradicts the Archive', async () => {
      await archive.put(await vasa(), { builtYear: 1627 });
      const { failure } = await curator.preview('reference,title,lostYear\nW1,Vasa,1528');

      expect(failure).toMatch(/^Row 2 .* cannot be built after it was lost/);
    });
  });

  describe('again, with no references', () => {
    const twins = 'title,depthM\nHope,10\nHope,10\n';

    beforeEach(() => curator.run(twins));

    test('adds only the new rows', async () => {
      await curator.run(`${twins}Mars,75\n`);

      expect(await allTitles()).toEqual(['Hope', 'Hope', 'Mars']);
    });

    test('corrects a wrong choice of units', async () => {
      await curator.run('title,depth\nMars,100', { register: 'Soundings' });
      await curator.run('title,depth\nMars,100', { register: 'Soundings', units: 'feet' });

      expect(await archive.read('3')).toHaveProperty('depthM', expect.closeTo(30.5, 1));
    });

    test('refuses an edited row rather than double its wreck', async () => {
      const { failure } = await curator.preview('title,depthM\nHope,10\nHope,12\n');

      expect(failure).toContain('Row 3 could double a wreck');
    });
  });
});
