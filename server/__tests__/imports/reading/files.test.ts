import { limits } from '@lagan/domain/limits';
import { zipSync } from 'fflate';
import { geoJson, pointFeature, read, workbook } from './support';

const lambert = { crs: { type: 'name', properties: { name: 'EPSG:2154' } } };

test.each([
  ['an empty file', '', 'needs a row of headers and at least one wreck'],
  ['headers alone', 'Name,Year\n', 'needs a row of headers and at least one wreck'],
  ['unknown headers', 'Skepp\nVasa', 'No column is matched to a field'],
  ['an open quote', 'Name\nVasa\n"Mars\nKronan', 'Row 3 is not valid CSV'],
  ['an unquoted separator', 'Name,Lat\nVasa, the,59', 'Row 2 has more cells'],
  ['an old Excel file', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'not a CSV, TSV, XLSX'],
  ['a web page', '<html><table></table></html>', 'not a CSV, TSV, XLSX'],
  ['a zipped CSV file', zipSync({ 'wrecks.csv': Buffer.from('Name\nVasa') }), 'not an XLSX'],
  ['JSON that is cut short', '{"type": "Feat', 'not valid JSON'],
  ['JSON that is not GeoJSON', '[{"name": "Vasa"}]', 'needs a FeatureCollection'],
  ['another coordinate system', geoJson([pointFeature(7e5, 66e5)], lambert), 'EPSG:2154'],
])('%s is refused with its cause', async (_file, file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test.each([
  ['rows', () => `Name\n${'A\n'.repeat(limits.importRows + 1)}`, 'more than 250,000 rows'],
  ['columns', () => `${'A,'.repeat(limits.importColumns)}A\nB`, 'more than 500 columns'],
  [
    'columns in a workbook',
    () => workbook({ Wide: [Array(703).fill('A')] }),
    'more than 500 columns',
  ],
  ['bytes', () => Buffer.alloc(limits.importBytes + 1), 'The limit is 100 MB.'],
  [
    'unpacked bytes',
    () => zipSync({ 'sheet.xml': Buffer.alloc(limits.importBytes + 1) }, { level: 1 }),
    'unpacked size',
  ],
])('a file with too many %s is refused', async (_limit, makeFile, cause) => {
  await expect(read(await makeFile())).rejects.toThrow(cause);
});

test('a small workbook whose cells lie far apart is refused', async () => {
  const strayCell = [...Array(limits.importColumns - 1).fill(null), 'x'];
  const file = await workbook({
    Wrecks: [['Name'], ['Vasa'], ...Array(60_000).fill([]), strayCell],
  });

  await expect(read(file)).rejects.toThrow('too many empty cells');
});

test.each(['Total,1210', 'Source: the harbour office,', '\nCompiled by the harbour office'])(
  'the footer %j is left out with a warning',
  async footer => {
    expect(await read(`Name,Tonnage\nVasa,1210\n${footer}`)).toMatchObject({
      wrecks: [{ title: 'Vasa' }],
      warnings: [expect.stringContaining('looks like a footer')],
    });
  },
);

test('a last wreck with only a name is not taken for a footer', async () => {
  const { wrecks } = await read('Name,Tonnage\nVasa,1210\nMars,');

  expect(wrecks).toMatchObject([{ title: 'Vasa' }, { title: 'Mars' }]);
});

test('a short row is read, with a warning', async () => {
  expect(await read('Name,Year,Depth\nVasa,1628\nMars,1564,75')).toMatchObject({
    wrecks: [{ lostYear: 1628, depthM: null }, { depthM: 75 }],
    warnings: [expect.stringContaining('starting with row 2')],
  });
});

test('a file with no headers gives a warning about its first row', async () => {
  const { warnings } = await read('Vasa,1628\nMars,1564', { mapping: { title: 0 } });

  expect(warnings).toEqual([expect.stringContaining('Row 1 is read as the headers')]);
});

test('the sheet of wrecks is read, and any other sheet is named', async () => {
  const file = await workbook({
    About: [['Coastal survey'], ['Second edition']],
    Wrecks: [
      ['Name', 'Year'],
      ['Vasa', 1628],
    ],
  });

  expect(await read(file)).toMatchObject({
    wrecks: [{ title: 'Vasa' }],
    warnings: ['The sheet "About" is left out. Only "Wrecks" is read.'],
  });
});

test("a workbook's empty rows count towards row numbers", async () => {
  const file = await workbook({ Wrecks: [[null], ['Name', 'Depth'], [null], ['Vasa', 'deep']] });

  expect((await read(file)).problems).toMatchObject([{ row: 4 }]);
});

test('a feature that is not a point has no position, and is reported', async () => {
  const geometry = { type: 'Polygon', coordinates: [] };

  expect(await read(geoJson([{ geometry, properties: { name: 'Vasa' } }]))).toMatchObject({
    wrecks: [{ title: 'Vasa', lat: null }],
    problems: [{ row: 1, column: 'Geometry', cell: 'Polygon' }],
  });
});

test("a feature's id is its reference", async () => {
  const { wrecks } = await read(geoJson([{ ...pointFeature(18, 59), id: 7 }]));

  expect(wrecks).toMatchObject([{ reference: '7' }]);
});
