import type { ColumnMapping } from '../../imports/columns';
import { readRegister } from '../../imports/readRegister';

function read(csv: string, mapping?: ColumnMapping) {
  return readRegister(Buffer.from(csv), { status: 'draft', mapping });
}

const unknownPosition = { lat: null, lon: null, positionAccuracy: 'unknown' };

test.each([
  [
    'reference,title,lostYear\nW1,Kyrenia,294 BC',
    { reference: 'W1', title: 'Kyrenia', lostYear: -294 },
  ],
  ['title,cause\n,Storm', { title: 'Unidentified wreck' }],
  ['title\nVasa', { countryCode: 'ZZ', ...unknownPosition }],
  ['countryCode\nes', { countryCode: 'ES' }],
  ['countryCode\nprt', { countryCode: 'PT' }],
  ['lat,lon\n36.05,-4.75', { lat: 36.05, lon: -4.75, positionAccuracy: 'approximate' }],
  ['lat,lon,positionAccuracy\n36,-4,Exact', { positionAccuracy: 'exact' }],
  ['history\n"Sank, then\nburned"', { history: 'Sank, then\nburned' }],
  ['\ufefftitle\r\n\r\nVasa\r\n', { title: 'Vasa' }],
])('%j reads as %j', (csv, wreck) => {
  expect(read(csv)).toMatchObject({ wrecks: [wreck], problems: [] });
});

test('with a mapping, only the mapped columns are read', () => {
  const { wrecks } = read('name,cause\nVasa,7', new Map([['title', 'name']]));

  expect(wrecks).toMatchObject([{ title: 'Vasa', cause: '' }]);
});

test.each([
  ['depthM\ndeep', ['depthM'], { depthM: null }],
  ['depthM,tonnage\n-2,-3', ['tonnage', 'depthM'], { depthM: null, tonnage: null }],
  ['countryCode\nXYZ', ['countryCode'], { countryCode: 'ZZ' }],
  ['builtYear,lostYear\n1900,1800', ['builtYear'], { builtYear: null, lostYear: 1800 }],
  ['builtYear,lostYear\n1900,0', ['lostYear'], { builtYear: 1900, lostYear: null }],
  ['lat,lon\n95,10', ['lat', 'lon'], unknownPosition],
  ['lat,lon\n36,', ['lat'], unknownPosition],
  ['lat,lon,positionAccuracy\n36,4,unknown', ['lat', 'lon'], unknownPosition],
])('in %j, %j is left out and reported', (csv, fields, wreck) => {
  expect(read(csv)).toMatchObject({ wrecks: [wreck], problems: fields.map(field => ({ field })) });
});

test('a problem names its row as a spreadsheet counts it', () => {
  const { problems } = read('history,depthM\n"Two\nlines",5\n\nSank,deep');

  expect(problems).toEqual([
    { row: 4, field: 'depthM', cell: 'deep', message: 'Enter a number, such as 12.5.' },
  ]);
});

test.each([
  ['', 'The file needs a row of headers and at least one wreck.'],
  ['name\nVasa', 'No column is named after a field'],
  ['title,title\nVasa,Mars', 'Two columns are named "title".'],
  ['title\nVasa\n"Mars\nKronan', 'Row 3 is not valid CSV'],
  ['title,lat\nVasa, the,59', 'Row 2 has more cells than there are headers.'],
])('the file %j is refused with its cause', (csv, message) => {
  expect(() => read(csv)).toThrow(message);
});

test('a mapping to a missing column is refused with the columns there are', () => {
  expect(() => read('name,year\nVasa,1628', new Map([['title', 'ship']]))).toThrow(
    'There is no column "ship". The file\'s columns are "name", "year".',
  );
});

test('a file that is not UTF-8 is refused rather than garbled', () => {
  const bytes = Buffer.from('title\nSeñora', 'latin1');

  expect(() => readRegister(bytes, { status: 'draft' })).toThrow('The file is not UTF-8 text.');
});
