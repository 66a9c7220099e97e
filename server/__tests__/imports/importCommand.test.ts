import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { createAccount } from '../../../dev/fake-api/accounts';
import { archiveClient } from '../archive/archiveClient';
import { describePostgresApi } from '../support/describeApi';

const adminCommand = path.join(__dirname, '../../admin/main.ts');
const folder = mkdtempSync(path.join(tmpdir(), 'lagan-import-'));
const file = path.join(folder, 'wrecks.csv');
const mapping = ['--map', 'reference=id', 'title=name', '--map', 'lat=y', 'lon=x', 'depthM=depth'];

beforeAll(() => writeFileSync(file, 'id,name,y,x,depth\nW1,Vasa,59.3,18.1,32\nW2,Mars,,,deep\n'));
afterAll(() => rmSync(folder, { recursive: true }));

function runImport(options: string[], databaseUrl = '') {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', adminCommand, 'import', file, ...mapping, ...options],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    },
  );
}

describe('the import command without a database', () => {
  test('--dry-run --json prints one wreck a line and nothing else', () => {
    const lines = runImport(['--dry-run', '--json']).stdout.trimEnd().split('\n');

    expect(lines.map(line => JSON.parse(line))).toMatchObject([
      { reference: 'W1', title: 'Vasa', lat: 59.3, lon: 18.1, depthM: 32 },
      { reference: 'W2', title: 'Mars', lat: null, lon: null, depthM: null },
    ]);
  });

  test('an unreadable cell is reported with its row', () => {
    expect(runImport(['--dry-run']).stderr).toContain('Row 3: depth "deep" is left out.');
  });

  test('the columns that are read are named', () => {
    expect(runImport(['--dry-run']).stderr).toContain('title="name"');
  });

  test.each([
    [['--country', 'Sweden'], { countryCode: 'SE' }],
    [['--units', 'ft'], { depthM: expect.closeTo(9.75, 1) }],
    [['--protected'], { isProtected: true }],
  ])('the options %j give %j', (options, fields) => {
    const [firstLine] = runImport(['--dry-run', '--json', ...options]).stdout.split('\n');

    expect(JSON.parse(firstLine)).toMatchObject(fields);
  });

  test.each([
    [[], 'Name a curator with --as EMAIL'],
    [['--map', 'ship=name'], 'The fields are title, reference,'],
    [['--units', 'cubits'], 'Allowed choices are metres, m, feet, ft.'],
    [['--country', 'Atlantis'], "argument 'Atlantis' is invalid"],
    [['--dry-run', '--register-url', 'example.org'], 'Enter a link that starts with'],
    [['--map', 'title=id'], 'The field title is mapped twice.'],
  ])('the options %j are refused', (options, message) => {
    expect(runImport(options)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  });
});

describePostgresApi('the import command', getApi => {
  const curator = archiveClient(getApi, 'curator');

  async function importAs(role: 'curator' | 'researcher', ...options: string[]) {
    const { email } = await createAccount(getApi(), { role });
    return runImport(['--as', email, ...options], getApi().databaseUrl);
  }

  test('wrecks are stored as drafts', async () => {
    await importAs('curator');

    expect(await curator.listTitles({ status: 'draft' })).toEqual(['Mars', 'Vasa']);
  });

  test('--publish puts those with a position on the map', async () => {
    await importAs('curator', '--publish');

    expect((await curator.get('map/pages/0')).body.title).toEqual(['Vasa']);
  });

  test("each wreck keeps its register's reference", async () => {
    await importAs('curator');

    const stored = getApi().database.selectFrom('wrecks').select('reference').orderBy('recordId');
    expect(await stored.execute()).toEqual([{ reference: 'W1' }, { reference: 'W2' }]);
  });

  test('--register and --register-url are credited', async () => {
    await importAs('curator', '--register', 'Baltic', '--register-url', 'https://example.org');

    expect(await curator.read('1')).toHaveProperty('sources', [
      { label: 'Baltic', url: 'https://example.org' },
    ]);
  });

  test('--publish also publishes the drafts of an earlier import', async () => {
    await importAs('curator');
    await importAs('curator', '--publish');

    expect(await curator.listTitles()).toEqual(['Mars', 'Vasa']);
  });

  test('the import is listed for the app', async () => {
    await importAs('curator');

    expect((await curator.get('imports')).body.items).toMatchObject([
      { fileName: 'wrecks.csv', stage: 'draft' },
    ]);
  });

  test('a researcher cannot import', async () => {
    expect(await importAs('researcher')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('is not a curator'),
    });
  });

  test('a failure at the last step stores nothing', async () => {
    const { database } = getApi();
    await sql`alter table pin_pages add constraint always_fails check (false)`.execute(database);
    const { stderr } = await importAs('curator', '--publish');
    await sql`alter table pin_pages drop constraint always_fails`.execute(database);

    expect(stderr).toContain('always_fails');
    expect(await curator.listTitles({ status: 'any' })).toEqual([]);
  });
});
