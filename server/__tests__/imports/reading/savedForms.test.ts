import iconv from 'iconv-lite';
import { geoJson, pointFeature, read, workbook } from './support';

const headers = 'Reference,Name,Country,Year sunk,Latitude,Longitude,Depth';
const clean = `${headers}
W1,Señora de Cádiz,ES,1804,38.085,-8.75,41.148
W2,L’Œil – d’été,FR,1915,40.453,5.5,12.5
W3,Unidentified wreck,,-294,,,
`;
const withSemicolons = clean.replaceAll(',', ';').replaceAll('.', ',');

test('the clean register gives its three wrecks', async () => {
  expect(await read(clean)).toMatchObject({
    wrecks: [
      {
        reference: 'W1',
        title: 'Señora de Cádiz',
        countryCode: 'ES',
        lat: 38.085,
        lon: -8.75,
        depthM: 41.148,
      },
      { reference: 'W2', title: 'L’Œil – d’été', countryCode: 'FR', lostYear: 1915, depthM: 12.5 },
      { reference: 'W3', countryCode: 'ZZ', lostYear: -294, positionAccuracy: 'unknown' },
    ],
    problems: [],
    warnings: [],
  });
});

test.each([
  ['tabs', clean.replaceAll(',', '\t')],
  ['semicolons and decimal commas', withSemicolons],
  ['a sep= line', `sep=;\r\n${withSemicolons}`],
  ['a byte order mark', `\ufeff${clean}`],
  ['Windows-1252', iconv.encode(clean, 'windows-1252')],
  ['UTF-16, little-endian', iconv.encode(clean, 'utf16le', { addBOM: true })],
  ['UTF-16, big-endian', iconv.encode(clean, 'utf16be', { addBOM: true })],
  ['Windows line endings', clean.replaceAll('\n', '\r\n')],
  ['mixed line endings', clean.replace('\n', '\r\n')],
  ['title rows', `Wrecks of Spain, France, and beyond\nDate;2024\n\n${withSemicolons}`],
  ['empty rows', clean.replaceAll('\n', '\n\n,,,,,,\n')],
  ['an empty first column', clean.replace(/^(?=.)/gm, ',')],
  ['a rule under the headers', clean.replace('W1', '-----\nW1')],
  ['repeated headers', clean.replace('W2', `${headers}\nW2`)],
  ['spaces around cells', clean.replaceAll(',', ' , ')],
  ['headers in capitals', clean.replace(headers, headers.toUpperCase())],
  ['NA and n.a.', clean.replace('-294,,,', '-294,NA,NA,n.a.')],
  ['countries by name', clean.replace('ES', 'spain').replace('FR', 'FRANCE')],
  ['countries by three-letter code', clean.replace('ES', 'ESP').replace('FR', 'fra')],
  ['years inside dates', clean.replace('1804', '05/10/1804').replace('1915', '7 May 1915')],
  ['a BC year', clean.replace('-294', '294 BC')],
  ['a depth in feet', clean.replace('41.148', '135 ft')],
  ['degrees, minutes and seconds', clean.replace('38.085,-8.75', '38-05-06 N,008-45-00 W')],
  ['decimal minutes', clean.replace('40.453,5.5', "40° 27.18' N,5° 30' E")],
  ['0,0 for no position', clean.replace('-294,,', '-294,0,0')],
])('saved with %s, it reads as the clean copy', async (_form, file) => {
  expect(await read(file)).toEqual(await read(clean));
});

test('saved as a workbook with a title and a date cell, it reads as the clean copy', async () => {
  const file = await workbook({
    Wrecks: [
      ['Coastal survey'],
      headers.split(','),
      ['W1', 'Señora de Cádiz', 'ES', 1804, 38.085, -8.75, 41.148],
      ['W2', 'L’Œil – d’été', 'FR', new Date('1915-01-01'), 40.453, 5.5, 12.5],
      ['W3', 'Unidentified wreck', null, -294],
    ],
  });

  expect(await read(file)).toEqual(await read(clean));
});

test('saved as GeoJSON, it reads as the clean copy', async () => {
  const file = geoJson([
    pointFeature(-8.75, 38.085, {
      id: 'W1',
      name: 'Señora de Cádiz',
      country: 'ES',
      year: 1804,
      depth: 41.148,
    }),
    pointFeature(5.5, 40.453, {
      depth: 12.5,
      id: 'W2',
      name: 'L’Œil – d’été',
      country: 'FR',
      year: 1915,
    }),
    { geometry: null, properties: { id: 'W3', name: 'Unidentified wreck', year: -294 } },
  ]);

  expect(await read(file)).toEqual(await read(clean));
});

test.each(['utf8', 'windows-1252'])('one accent late in a %s file is kept', async encoding => {
  const file = iconv.encode(`Name,Keeper\nVasa,${'a'.repeat(300_000)}\nSeñora,\n`, encoding);

  expect((await read(file)).wrecks[1].title).toBe('Señora');
});
