import { importFieldSchema } from '@lagan/domain/imports';
import { matchColumns } from '../../../imports/reading/matchColumns';
import { readTable } from '../../../imports/reading/readTable';
import { geoJson, pointFeature, read } from './support';

async function match(csv: string) {
  return matchColumns(await readTable(Buffer.from(csv)));
}

test.each(importFieldSchema.options)('a column named %s matches that field', async field => {
  expect(await match(`${field}\ncell`)).toEqual({ [field]: 0 });
});

test.each([
  ['Wreck name', 'title'],
  ['Nom de l’épave', 'title'],
  ['wreck_no', 'reference'],
  ['Lat (WGS84)', 'lat'],
  ['LONG_DD', 'lon'],
  ['YEARSUNK', 'lostYear'],
  ['Date of Loss', 'lostYear'],
  ['Depth in feet', 'depthM'],
  ['Profondeur (m)', 'depthM'],
  ['Nearest country', 'countryCode'],
])('the header "%s" matches %s', async (header, field) => {
  expect(await match(`${header}\ncell`)).toEqual({ [field]: 0 });
});

test.each(['Flag', 'Country (flag)', 'country_or_flag', 'Ship country'])(
  '"%s" is not taken for the country of the site',
  async header => {
    expect(await match(`${header}\nSpain`)).toEqual({});
  },
);

test('a column of number codes fills no text field', async () => {
  expect(await match('Cause,Type,Type label\n7,4,Brig')).toEqual({ vesselType: 2 });
});

test('the surer of two headers wins', async () => {
  expect(await match('Date,Year sunk\n2020-01-01,1628')).toEqual({ lostYear: 1 });
});

test('a place of loss and a description both come along', async () => {
  expect(await match('Description,Place of loss\nA brig,Cork')).toEqual({ history: 0, summary: 1 });
});

test.each([
  ['36.5 -6.3', 'position'],
  ['Off Cádiz', 'summary'],
])('a location of "%s" fills the %s', async (cell, field) => {
  expect(await match(`Location\n${cell}`)).toEqual({ [field]: 0 });
});

test('with a mapping, only the mapped columns are read', async () => {
  const { wrecks } = await read('Skepp,Cause\nVasa,Wind', { mapping: { title: 0 } });

  expect(wrecks).toMatchObject([{ title: 'Vasa', cause: '' }]);
});

test('a mapping to a missing column is refused with the columns there are', async () => {
  await expect(read('Name,Year\nVasa,1628', { mapping: { title: 2 } })).rejects.toThrow(
    'There is no column 3. The file\'s columns are "Name", "Year".',
  );
});

test.each([
  ['Lat,Lon\n151.2,-33.8\n18.1,59.3', 'The columns "Lat" and "Lon" look swapped.'],
  ['Lat,Lon\n6.3 W,36.5 N', 'The columns "Lat" and "Lon" look swapped.'],
  ['Built,Lost\n1915,1906', 'The columns "Built" and "Lost" look swapped.'],
  [geoJson([pointFeature(-33.8, 151.2)]), 'in "Geometry" look swapped.'],
  ['Name,Name\nVasa,Mars', 'Only column 1, "Name", is read.'],
])('%j gives the warning: %s', async (file, warning) => {
  expect((await read(file)).warnings).toEqual([expect.stringContaining(warning)]);
});

test.each([
  'Name,Lat deg,Lat min,Lon deg,Lon min\nVasa,59,19,18,5',
  'Name,Lat,Lon,E/W\nMary,51,8,W',
])('coordinates split as in %j give a warning and no position', async csv => {
  expect(await read(csv)).toMatchObject({
    wrecks: [{ lat: null, lon: null }],
    warnings: [expect.stringContaining('looks like part of a coordinate')],
  });
});

test('a flag that is mapped to the country gives a warning', async () => {
  const { warnings } = await read('Flag\nSpain', { mapping: { countryCode: 0 } });

  expect(warnings).toEqual([expect.stringContaining("may be the ship's flag")]);
});
