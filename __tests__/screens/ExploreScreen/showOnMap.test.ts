import { screen } from '@testing-library/react-native';
import { choose, fillIn, openTab, tap } from '../../support/actions';
import {
  expectMarkers,
  exploreWith,
  galleonRoute,
  moveMap,
  offCadiz,
  offPorto,
  silverStory,
  toggleFilters,
} from './exploring';

const offFiji = { title: 'Schooner', countryCode: 'FJ', lat: -17, lon: 179.5 };

async function showFromArchive(section: string, title: string) {
  await openTab('Archive');
  await choose(section);
  await tap(new RegExp(title));
  await tap('Show on map');
}

test.each([
  ['Wrecks', offFiji, ['Schooner']],
  ['Trade', galleonRoute, ['Route: Manila galleon']],
  ['Trade', silverStory, ['Port: Manila', 'Port: Acapulco']],
])('a record under %s is framed and previewed (%#)', async (section, record, markers) => {
  await exploreWith(offCadiz, record);
  moveMap(offCadiz.lat, offCadiz.lon, 9);

  await showFromArchive(section, record.title);

  await expectMarkers(markers);
  expect(screen.getByRole('heading', { name: record.title })).toBeVisible();
});

test('an expedition is shown by its wrecks', async () => {
  const { publish } = await exploreWith(offCadiz);
  const west = await publish(offFiji);
  const east = await publish({ ...offFiji, title: 'Brig', lon: -179.5 });
  await publish({ type: 'expedition', title: 'Reef survey', wreckIds: [west.id, east.id] });

  await showFromArchive('Expeditions', 'Reef survey');

  await expectMarkers(['Schooner', 'Brig']);
  expect(screen.getByRole('heading', { name: 'Reef survey' })).toBeVisible();
});

test.each([
  ['would hide the record is cleared', 'Portugal', 0],
  ['shows the record stays on', 'Spain', 1],
])('a filter that %s', async (_outcome, country, marks) => {
  await exploreWith(offCadiz, offPorto);
  await toggleFilters(country);

  await showFromArchive('Wrecks', 'Santa Clara');

  await screen.findByText('Open record');
  expect(screen.queryAllByLabelText('Filters are on')).toHaveLength(marks);
});

test('a search that covers the map is cleared', async () => {
  await exploreWith(offCadiz);
  await fillIn({ 'Search wrecks': 'Titanic' });

  await showFromArchive('Wrecks', 'Santa Clara');

  await expectMarkers(['Santa Clara']);
});

test('the same record can be shown a second time', async () => {
  await exploreWith(offCadiz);
  await showFromArchive('Wrecks', 'Santa Clara');
  await screen.findByText('Open record');
  moveMap(offFiji.lat, offFiji.lon, 9);
  await tap('Close');
  await expectMarkers([]);

  await openTab('Archive');
  await tap('Show on map');

  await expectMarkers(['Santa Clara']);
});
