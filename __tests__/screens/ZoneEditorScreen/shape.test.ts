import { screen } from '@testing-library/react-native';
import { tap } from '../../support/actions';
import { aroundSantaClara, cornersOf, newZone } from '../../support/zones';
import { drag, listedPoints, startDrawing, tapMapAt, typePoints } from './drawing';

const [southWest, southEast, northEast, northWest] = aroundSantaClara;
const vasa = { title: 'Vasa', countryCode: 'SE', lat: 59.3, lon: 18.1 };

function linesOfCircle(count: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return `${Math.sin(angle).toFixed(5)}, ${Math.cos(angle).toFixed(5)}`;
  });
}

test('the area shows while drawing', async () => {
  await startDrawing();

  await tapMapAt(...aroundSantaClara);

  expect(screen.getByRole('heading', { name: /^9,94\d\.\d\d km²$/ })).toBeOnTheScreen();
});

test('two points are not enough to go on', async () => {
  await startDrawing();

  await tapMapAt(southWest, southEast);

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a shape that crosses itself is refused with the reason', async () => {
  await startDrawing();

  await tapMapAt(southWest, northEast, southEast, northWest);

  expect(screen.getByRole('alert', { name: /cross/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a repeated tap is ignored', async () => {
  await startDrawing();

  await tapMapAt(southWest, southWest);
  await tap('Point 1');

  expect(await listedPoints()).toEqual(['36, -7']);
});

test('a tap on a wreck adds one point, on the wreck', async () => {
  await startDrawing({ records: [{}] });

  await tap('Santa Clara');

  expect(await listedPoints()).toEqual(['36.5, -6.4']);
});

test.each(['Undo', 'Remove last point'])('%s takes back a tap', async control => {
  await startDrawing();
  await tapMapAt(southWest, southEast);

  await tap(control);

  expect(await listedPoints()).toEqual(['36, -7']);
});

test('Undo takes back a drag', async () => {
  await startDrawing();
  await tapMapAt(southWest, southEast);
  await drag('Point 1', northWest);

  await tap('Undo');

  expect(await listedPoints()).toEqual(['36, -7', '36, -6']);
});

test('a tap adds no 101st point', async () => {
  await startDrawing();
  await typePoints(...linesOfCircle(100));

  await tapMapAt(southWest);

  expect(screen.getByText('100 points')).toBeOnTheScreen();
  expect(screen.getByText(/cannot have more points/)).toBeOnTheScreen();
});

test.each([
  ['an unreadable line', ['36, -7', 'reef'], /^Line 2/],
  ['101 points', linesOfCircle(101), /100/],
  ['opposite ends of the earth', ['0, 0', '0, 180', '10, 90'], /opposite sides/],
])('typing %s is refused with the reason', async (_, lines, reason) => {
  await startDrawing();

  await typePoints(...lines);

  expect(await screen.findByRole('alert', { name: reason })).toBeOnTheScreen();
});

test('a tap does not write over text that cannot be read', async () => {
  await startDrawing();
  await typePoints('36, -7', 'reef');
  await tap('Close');

  await tapMapAt(northEast);

  expect(await listedPoints()).toEqual(['36, -7', 'reef']);
});

test.each([
  ["the dossier's wrecks", { dossier: [vasa], records: [{}] }],
  [
    "the case's zone",
    {
      items: [newZone('Baltic', cornersOf({ west: 18, south: 59, east: 19, north: 60 }))],
      records: [{}, vasa],
    },
  ],
])("a new zone's map starts at %s", async (_, setUp) => {
  await startDrawing(setUp);

  expect(await screen.findByRole('button', { name: 'Vasa' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Santa Clara' })).toBeNull();
});
