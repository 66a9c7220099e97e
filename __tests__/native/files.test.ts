import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { files } from '../../src/native/files';
import { appendFile, DocumentDirectoryPath } from './libraries/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./libraries/reactNativeFs'));

// Unlike Node's, React Native's fetch reads file addresses.
jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async url => new Response(await readFile(fileURLToPath(`${url}`), 'utf8')));

afterEach(async () => {
  appendFile.mockClear();
  await rm(DocumentDirectoryPath, { recursive: true, force: true });
});

async function pick(name: string, bytes: number[]) {
  const file = `${DocumentDirectoryPath}/${name}`;
  await mkdir(DocumentDirectoryPath, { recursive: true });
  await writeFile(file, Buffer.from(bytes));
  return pathToFileURL(file).href;
}

test('writes into folders that do not exist yet', async () => {
  await files.writeText('pins/pages/1.json', 'Señora');

  expect(await files.readText('pins/pages/1.json')).toBe('Señora');
});

test('replaces a file that exists', async () => {
  await files.writeText('1.json', 'old');
  await files.writeText('1.json', 'new');

  expect(await files.readText('1.json')).toBe('new');
});

test.each([
  ['empty text', ''],
  ['line breaks', 'a\r\nb\n'],
  ['long text of two-unit characters', `a${'🚢'.repeat(50_000)}`],
])('reads back %s unchanged', async (_kind, text) => {
  await files.writeText('1.json', text);

  expect(await files.readText('1.json')).toBe(text);
});

test('hands long text to the library in short pieces', async () => {
  await files.writeText('1.json', 'a'.repeat(50_000));

  expect(appendFile.mock.calls.map(([, piece]) => piece.length)).toEqual([20_000, 20_000, 10_000]);
});

test('keeps apart two files that are written at once', async () => {
  await Promise.all([files.writeText('1.json', 'one'), files.writeText('2.json', 'two')]);

  expect([await files.readText('1.json'), await files.readText('2.json')]).toEqual(['one', 'two']);
});

test('keeps the old text when the disk fills during a write', async () => {
  await files.writeText('1.json', 'old');
  appendFile.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(files.writeText('1.json', 'new')).rejects.toThrow('No space');

  expect(await files.readText('1.json')).toBe('old');
});

test('rejects a read of a missing file', async () => {
  await expect(files.readText('1.json')).rejects.toMatchObject({ code: 'ENOENT' });
});

test('lists only the files directly in a folder, with their sizes in bytes', async () => {
  await files.writeText('pins/1.json', 'ñ');
  await files.writeText('pins/older/2.json', 'b');

  expect(await files.list('pins')).toEqual([{ name: '1.json', sizeBytes: 2 }]);
});

test('lists nothing in a missing folder', async () => {
  expect(await files.list('pins')).toEqual([]);
});

test('removes a folder with all that it holds', async () => {
  await files.writeText('pins/1.json', 'a');

  await files.remove('pins');

  expect(await files.list('pins')).toEqual([]);
});

test('removing what is already gone succeeds', async () => {
  await expect(files.remove('pins')).resolves.toBeUndefined();
});

test('moves a file into folders that do not exist yet', async () => {
  await files.writeText('downloads/1.jpg', 'hull');

  await files.move('downloads/1.jpg', 'media/1.jpg');

  expect(await files.readText('media/1.jpg')).toBe('hull');
});

test('moves a file onto another', async () => {
  await files.writeText('old.jpg', 'old');
  await files.writeText('new.jpg', 'new');

  await files.move('new.jpg', 'old.jpg');

  expect(await files.readText('old.jpg')).toBe('new');
});

test('adopts a picked file whose address is percent-encoded', async () => {
  await files.adopt(await pick('Señora #1 100%.jpg', [1, 2, 3]), 'uploads/1.jpg');

  expect(await files.sizeOf('uploads/1.jpg')).toBe(3);
});

test("adopting leaves no copy in the picker's folder", async () => {
  const uri = await pick('bow.jpg', [1]);

  await files.adopt(uri, 'uploads/1.jpg');

  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test.each([
  ['a long file', [0xff, 0xd8, 0x00, 0xe0], [0xff, 0xd8, 0x00]],
  ['a short file', [0x89], [0x89]],
  ['an empty file', [], []],
])('reads the first bytes of %s', async (_kind, bytes, start) => {
  await files.adopt(await pick('bow.jpg', bytes), '1.jpg');

  expect([...(await files.readStart('1.jpg', 3))]).toEqual(start);
});

test("gives a file's address with its spaces encoded", async () => {
  expect(await files.uriOf('1.jpg')).toBe(
    pathToFileURL(`${DocumentDirectoryPath}/files/1.jpg`).href,
  );
});
