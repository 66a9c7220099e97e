import { read } from './support';

const unknownPosition = { lat: null, lon: null, positionAccuracy: 'unknown' };

test.each([
  ['Name,Cause\n,Storm', { title: 'Unidentified wreck' }],
  ['Name,Cause\nUnknown,Storm', { title: 'Unidentified wreck' }],
  ['Name\nNan', { title: 'Nan', countryCode: 'ZZ', ...unknownPosition }],
  ['Reference\n007', { reference: '007' }],
  ['Country\nEspagne', { countryCode: 'ES' }],
  ['Country\nU.K.', { countryCode: 'GB' }],
  ['Country\nScotland', { countryCode: 'GB' }],
  ['Lat,Lon\n0,-4.75', { lat: 0, lon: -4.75, positionAccuracy: 'approximate' }],
  ['Lat,Lon,Accuracy\n36,-4,Exact', { positionAccuracy: 'exact' }],
  ["Position\n36° 30' N 6° 15' W", { lat: 36.5, lon: -6.25 }],
  ['WKT\nPOINT (-6.25 36.5)', { lat: 36.5, lon: -6.25 }],
  ['History\r\n"Sank, then\r\nburned"', { history: 'Sank, then\nburned' }],
  ['Latitude (°S),Longitude (W)\n36,4', { lat: -36, lon: -4 }],
  ['Latitude (D M S),Longitude (E/W)\n36 30 0,4', { lat: 36.5, lon: 4 }],
  ['Position (lon/lat)\n-6.25 36.5', { lat: 36.5, lon: -6.25 }],
  ['Year (BC)\n294', { lostYear: -294 }],
  ['Year (negative is BC)\n294', { lostYear: 294 }],
  ['Name,Depth\n,ft\nVasa,100', { depthM: 30.48 }],
  ['Depth (ft)\n100', { depthM: 30.48 }],
  ['depth_ft\n30 m', { depthM: 30 }],
  ['Depth\n10 fathoms', { depthM: 18.288 }],
  ['Length\n12 ft 6 in', { lengthM: 3.81 }],
  ['Tonnage\n1 250 GRT', { tonnage: 1250 }],
  ['Protected\nYes', { isProtected: true }],
  ['Protected\nnon', { isProtected: false }],
])('%j reads as %j', async (csv, wreck) => {
  expect(await read(csv)).toMatchObject({ wrecks: [wreck], problems: [] });
});

test.each([
  ['Depth\ndeep', ['Depth'], { depthM: null }],
  ['Depth\n3 cubits', ['Depth'], { depthM: null }],
  ['Depth,Tonnage\n-2,-3', ['Depth', 'Tonnage'], { depthM: null, tonnage: null }],
  ['Name;Tonnage\nVasa;1.210', ['Tonnage'], { tonnage: null }],
  ['Country\nXYZ', ['Country'], { countryCode: 'ZZ' }],
  ['Date\n5606', ['Date'], { lostYear: null }],
  ['Year\n15', ['Year'], { lostYear: null }],
  ['Built,Lost\n1900,1800', ['Built'], { builtYear: null, lostYear: 1800 }],
  ['Built,Lost\n1900,0000', ['Lost'], { builtYear: 1900, lostYear: null }],
  ['Lat,Lon\n95,10', ['Lat', 'Lon'], unknownPosition],
  ['Lat,Lon\n36,', ['Lat'], unknownPosition],
  ['Lat,Lon,Accuracy\n36,4,unknown', ['Lat', 'Lon'], unknownPosition],
])('in %j, %j is left out and reported', async (csv, columns, wreck) => {
  expect(await read(csv)).toMatchObject({
    wrecks: [wreck],
    problems: columns.map(column => ({ column })),
  });
});

test.each([
  ['decimal commas in its column', 'Name;Tonnage\nVasa;1.210\nMars;80,5', 1210],
  ['decimal points in its column', 'Name;Tonnage\nVasa;1.210\nMars;80.5', 1.21],
  ['decimal commas in another column', 'Depth;Tonnage\n32,5;1.210', 1210],
  ['commas between the cells', 'Name,Tonnage\nVasa,"1,210"', 1210],
])('a number that could mean two things is settled by %s', async (_evidence, csv, tonnage) => {
  expect((await read(csv)).wrecks[0].tonnage).toBe(tonnage);
});

test.each(['perhaps', 'unknown', '?'])(
  'a protection of "%s" protects the site and is reported',
  async cell => {
    expect(await read(`Name,Protected\nVasa,${cell}`)).toMatchObject({
      wrecks: [{ isProtected: true }],
      problems: [{ cell, message: 'Enter yes or no. To be safe, the site is protected.' }],
    });
  },
);

test('protecting the whole file overrules a cell that says no', async () => {
  const { wrecks } = await read('Name,Protected\nVasa,no', { protectsAll: true });

  expect(wrecks).toMatchObject([{ isProtected: true }]);
});

test('NA among two-letter country codes is reported, as it may be Namibia', async () => {
  const { problems } = await read('Country\nZA\nNA');

  expect(problems).toMatchObject([{ row: 3, message: expect.stringContaining('Namibia') }]);
});

test("the file's country applies only to rows that name none", async () => {
  const { wrecks } = await read('Name,Country\nA,\nB,Spain\nC,Atlantis', { countryCode: 'IE' });

  expect(wrecks.map(wreck => wreck.countryCode)).toEqual(['IE', 'ES', 'ZZ']);
});

test("the file's unit applies only where the header names none", async () => {
  const { wrecks } = await read('Depth,Length (m)\n100,100', { units: 'feet' });

  expect(wrecks).toMatchObject([{ depthM: 30.48, lengthM: 100 }]);
});

test('a wreck is a draft that credits its register', async () => {
  const { wrecks } = await read('Name\nVasa', { registerUrl: 'https://example.org/survey' });

  expect(wrecks).toMatchObject([
    { status: 'draft', sources: [{ label: 'Coastal survey', url: 'https://example.org/survey' }] },
  ]);
});

test('a row holds no field that is blank, unreadable, out of range or a default', async () => {
  const csv = 'Ref,Name,Country,Year,Depth,Length,Lat,Lon\nW1,,,1628,deep,-5,0,0';

  const { wrecks } = await read(csv, { countryCode: 'SE' });

  expect(wrecks[0].heldFields).toEqual(['lostYear']);
});

test('a row that repeats a reference is left out and reported', async () => {
  expect(await read('Ref,Name\nW1,Vasa\nW1,Mars')).toMatchObject({
    wrecks: [{ title: 'Vasa' }],
    problems: [{ row: 3, message: 'Row 2 has the same reference, so this whole row is left out.' }],
  });
});

test('a problem names its row as a spreadsheet counts it', async () => {
  const { problems } = await read('sep=,\nSurvey\nHistory,Depth\n"Two\nlines",5\n\nSank,deep');

  expect(problems).toEqual([
    { row: 5, column: 'Depth', cell: 'deep', message: 'Enter a number, such as 12.5.' },
  ]);
});
