import { fireEvent, screen } from '@testing-library/react-native';
import { colors } from '../../../src/styles/colors';
import { tap } from '../../support/actions';
import {
  expectMarkers,
  exploreWith,
  moveMap,
  offCadiz,
  offPorto,
  theMap,
  visitAgain,
} from './exploring';

test('the map says that it is not for navigation', async () => {
  await exploreWith();

  expect(screen.getByText('Not for navigation')).toBeVisible();
});

test('the first view goes to where the wrecks are', async () => {
  await exploreWith({ title: 'Dunbar', countryCode: 'AU', lat: -33.85, lon: 151.29 });

  await expectMarkers(['Dunbar']);
});

test('wrecks that arrive late do not move a map that the user has moved', async () => {
  const { publish } = await exploreWith();
  moveMap(offCadiz.lat, offCadiz.lon, 12);
  await Promise.all([publish(offCadiz), publish(offPorto)]);

  await visitAgain();

  await expectMarkers(['Santa Clara']);
});

test('zooming out gathers pins into a cluster', async () => {
  await exploreWith(offCadiz, offPorto);

  moveMap(38, -7, 2);

  await expectMarkers(['2 wrecks']);
});

test('a tap on a cluster splits it', async () => {
  await exploreWith(offCadiz, offPorto);
  moveMap(38, -7, 2);

  await tap('2 wrecks');

  await expectMarkers(['Santa Clara', 'Veronese']);
});

test('a view across the 180th meridian shows the wrecks on both sides', async () => {
  await exploreWith(
    { title: 'East', lat: -17, lon: 179.5 },
    { title: 'West', lat: -17, lon: -179.5 },
    offCadiz,
  );

  moveMap(-17, 180, 8);

  await expectMarkers(['East', 'West']);
});

test.each([
  ['approximate', 1],
  ['exact', 0],
])('a pin whose position is %s has %i dashed halo', async (positionAccuracy, halos) => {
  await exploreWith({ ...offCadiz, positionAccuracy });
  await screen.findByRole('button', { name: 'Santa Clara' });

  expect(screen.queryAllByTestId('halo')).toHaveLength(halos);
});

describe('wrecks that share one spot', () => {
  const sisterShip = { ...offCadiz, title: 'Santa Ana', history: 'Lost in the same gale.' };

  test('open as a list', async () => {
    await exploreWith(offCadiz, sisterShip);

    await tap('2 wrecks');

    expect(await screen.findAllByRole('button', { name: /^Santa/ })).toHaveLength(2);
  });

  test('each lead to their record', async () => {
    await exploreWith(offCadiz, sisterShip);
    await tap('2 wrecks');

    await tap(/Santa Ana/);

    expect(await screen.findByText('Lost in the same gale.')).toBeOnTheScreen();
  });
});

describe('a tapped pin', () => {
  async function tapThePin() {
    const opened = await exploreWith({ ...offCadiz, history: 'Lost in a gale.' });
    await tap('Santa Clara');
    return opened;
  }

  test('opens a preview with its position', async () => {
    await tapThePin();

    expect(screen.getByText('36.5000° N, 6.4000° W')).toBeVisible();
  });

  test('turns orange', async () => {
    await tapThePin();

    expect(screen.getByTestId('pin')).toHaveStyle({ backgroundColor: colors.buoy });
  });

  test('leads to its record', async () => {
    await tapThePin();

    await tap('Open record');

    expect(await screen.findByText('Lost in a gale.')).toBeOnTheScreen();
  });

  test('loses its preview at a tap on the map', async () => {
    await tapThePin();

    fireEvent.press(theMap(), { lat: 36, lon: -7 });

    expect(screen.queryByText('Open record')).toBeNull();
  });

  test('leaves the map once its wreck is unpublished', async () => {
    const { change, records } = await tapThePin();
    await change(records[0], { status: 'draft' });

    await visitAgain();

    await expectMarkers([]);
  });

  test('is not counted again in the cluster around it', async () => {
    await exploreWith(offCadiz, offPorto, { ...offPorto, lat: 38.7 });
    await tap('Santa Clara');

    moveMap(38, -7, 2);

    await expectMarkers(['2 wrecks', 'Santa Clara']);
  });
});
