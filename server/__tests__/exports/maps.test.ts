import { acrossThe180th, offCadiz, shape } from '../../../domain/__tests__/sampleShapes';
import { unknownPosition } from '../archive/archiveClient';
import { addEvidence } from '../media/sampleEvidence';
import { describeApi } from '../support/describeApi';
import { exportClient } from './exportClient';

/** To the nearest whole one. Negative if the ring runs clockwise. */
function squareDegreesOf([ring]: number[][][]): number {
  const terms = ring
    .slice(1)
    .map(([lon, lat], index) => ring[index][0] * lat - lon * ring[index][1]);
  return Math.round(terms.reduce((total, term) => total + term) / 2);
}

function spanOf([ring]: number[][][]): string {
  const longitudes = ring.map(([lon]) => lon);
  return `${Math.min(...longitudes)} to ${Math.max(...longitudes)}`;
}

describeApi("an export's map files", getApi => {
  const owner = exportClient(getApi);
  const parts = async () => (await owner.features())[0].geometry.coordinates;

  test.each([
    ['wreck', () => owner.addRecord({ lat: 36.5, lon: -6.3 })],
    [
      'port',
      () => owner.addRecord({ type: 'trade', ports: [{ name: 'Cádiz', lat: 36.5, lon: -6.3 }] }),
    ],
    ['evidence', () => owner.send(addEvidence({ position: { lat: 36.5, lon: -6.3 } }))],
  ])('give a %s position with its longitude first', async (kind, add) => {
    await add();

    expect(await owner.features()).toMatchObject([
      { properties: { kind }, geometry: { type: 'Point', coordinates: [-6.3, 36.5] } },
    ]);
  });

  test('leave out what has no position', async () => {
    await owner.addRecord(unknownPosition);
    await owner.send(addEvidence());

    expect(await owner.features()).toEqual([]);
  });

  test('wind a zone anticlockwise though it was drawn clockwise', async () => {
    await owner.addZone([...offCadiz].reverse());

    expect((await parts()).map(squareDegreesOf)).toEqual([1]);
  });

  test("follow a zone's long edge along its great circle", async () => {
    await owner.addZone(shape('60 -30, 60 30, 50 0'));

    const [[ring]]: number[][][][] = await parts();

    expect(Math.max(...ring.map(([, lat]) => lat))).toBeCloseTo(63.43);
  });

  test('cut a zone at the 180th meridian', async () => {
    await owner.addZone(acrossThe180th);

    expect((await parts()).map(spanOf)).toEqual(['179 to 180', '-180 to -179']);
  });

  test('keep apart two arms of a zone that reach across the 180th meridian', async () => {
    await owner.addZone(shape('0 178, 0 -178, 1 -178, 1 179, 2 179, 2 -178, 3 -178, 3 178'));

    expect((await parts()).map(squareDegreesOf)).toEqual([5, 2, 2]);
  });

  test.each([
    ['crosses eastwards', '10 170, 20 -170', ['170,10 180,15', '-180,15 -170,20']],
    ['crosses westwards', '20 -170, 10 170', ['-170,20 -180,15', '180,15 170,10']],
    ['ends on it', '10 170, 20 180', ['170,10 180,20']],
    ['runs along it', '10 180, 20 180', ['-180,10 -180,20']],
  ])('keep the shape of a route at the 180th meridian that %s', async (_, points, lines) => {
    await owner.addRecord({ type: 'route', points: shape(points) });

    expect((await owner.read('case.kml')).match(/(?<=<coordinates>)[^<]+/g)).toEqual(lines);
  });

  test('keep a name as typed in GeoJSON', async () => {
    await owner.addZone(offCadiz, '"\\ <b> \u0007 é');

    expect((await owner.features())[0].properties.name).toBe('"\\ <b> \u0007 é');
  });

  test.each([
    ['escape a name', '<b> & ]]>', '<name>&lt;b&gt; &amp; ]]&gt;</name>'],
    ['escape a description twice', '<b>', '&lt;h3&gt;&amp;lt;b&amp;gt;'],
    ['blank what XML cannot hold', 'a\u0007b\uffffc', '<name>a b c</name>'],
  ])('%s in KML', async (_, name, expected) => {
    await owner.addZone(offCadiz, name);

    expect(await owner.read('case.kml')).toContain(expected);
  });
});
