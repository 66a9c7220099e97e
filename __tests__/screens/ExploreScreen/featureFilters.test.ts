import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../../support/actions';
import { openAs } from '../../support/app';
import { startArchive } from '../../support/records';
import {
  expectMarkers,
  exploreWith,
  galleonRoute,
  offCadiz,
  offPorto,
  silverStory,
  toggleFilters,
} from './exploring';

const badge = ['Route: Manila galleon'];
const ports = ['Port: Manila', 'Port: Acapulco'];

test.each([
  ['Routes', badge],
  ['Trade', ports],
  ['Philippines', badge],
  ['Mexico', ports],
])('the filter %s leaves %j', async (name, markers) => {
  await exploreWith(galleonRoute, silverStory);

  await toggleFilters(name);

  await expectMarkers(markers);
});

test.each([
  ['that ended before it', { yearTo: 1600 }],
  ['with no dates', { yearFrom: null, yearTo: null }],
])('a period hides a story %s', async (_which, years) => {
  await exploreWith(galleonRoute, { ...silverStory, ...years });

  await tap('Filters');
  await fillIn({ 'From year': '1815' });
  await tap('Apply filters');

  await expectMarkers(badge);
});

test('the sheet counts a wreck, a route and a story once each', async () => {
  await exploreWith(offCadiz, galleonRoute, silverStory);

  await tap('Filters');

  expect(await screen.findByText('3 matches on the map')).toBeOnTheScreen();
});

test('a story with no ports is no match', async () => {
  await exploreWith(offCadiz, { ...silverStory, ports: [] });

  await toggleFilters('Trade');

  expect(await screen.findByText('Nothing on the map matches these filters.')).toBeVisible();
});

test('a filter whose route is out of sight brings it into view', async () => {
  await exploreWith(offCadiz, galleonRoute);
  await expectMarkers(['Santa Clara']);

  await toggleFilters('Routes');

  await expectMarkers(badge);
});

describe('with a French expedition to a wreck in Spain', () => {
  beforeEach(async () => {
    const { api, publish } = await startArchive();
    const wreck = await publish(offCadiz);
    await publish(offPorto);
    await publish({ type: 'expedition', title: 'Survey', countryCode: 'FR', wreckIds: [wreck.id] });
    await openAs('researcher', api);
    await screen.findByLabelText('Veronese');
  });

  test.each([
    [['Expeditions'], ['Santa Clara']],
    [['Expeditions', 'France'], ['Santa Clara']],
    [['Expeditions', 'Spain'], []],
    [['France'], []],
    [
      ['Expeditions', 'Wrecks', 'France', 'Portugal'],
      ['Santa Clara', 'Veronese'],
    ],
  ])('the filters %j leave %j', async (names, markers) => {
    await toggleFilters(...names);

    await expectMarkers(markers);
  });
});
