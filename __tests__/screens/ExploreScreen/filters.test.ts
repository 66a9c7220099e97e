import { screen } from '@testing-library/react-native';
import { choose, fillIn, openTab, tap, tick } from '../../support/actions';
import { openAs } from '../../support/app';
import { startArchive } from '../../support/records';
import {
  expectMarkers,
  exploreWith,
  moveMap,
  offCadiz,
  offPorto,
  toggleFilters,
} from './exploring';

async function publishSpanishWreckInEditor() {
  await openTab('Profile');
  await tap(/Curator editor/);
  await tap('New record');
  await tap('New wreck');
  await fillIn({ Title: 'Reina Regente', Latitude: '36.05', Longitude: '-5.9' });
  await tap(/^Country/);
  await fillIn({ 'Search countries': 'Spain' });
  await choose('Spain');
  await tap('Publish');
  await screen.findByText('Saved and published.');
}

test('Acceptance check 3: a wreck published in Spain shows for Spain and hides for Portugal', async () => {
  const { api, publish } = await startArchive();
  await publish(offPorto);
  await openAs('curator', api);
  await publishSpanishWreckInEditor();
  screen.unmount();

  await openAs('researcher', api);
  await expectMarkers(['Reina Regente', 'Veronese']);

  await toggleFilters('Spain');
  await expectMarkers(['Reina Regente']);

  await toggleFilters('Spain', 'Portugal');
  await expectMarkers(['Veronese']);
});

test('a period takes years before Christ', async () => {
  await exploreWith({ ...offCadiz, lostYear: -30 }, offPorto);

  await tap('Filters');
  await fillIn({ 'From year': '50 BC', 'To year': '-20' });
  await tap('Apply filters');

  await expectMarkers(['Santa Clara']);
});

test.each([
  [{ 'From year': 'long ago' }, 'Enter a year, such as 1915 or 20 BC.'],
  [{ 'From year': '0' }, 'There is no year 0. Use 1 BC or 1.'],
  [{ 'From year': '1900', 'To year': '1800' }, 'The period cannot end before it starts.'],
])('the period %j is refused with the reason', async (typed, reason) => {
  await exploreWith(offCadiz);

  await tap('Filters');
  await fillIn(typed);
  await tap('Apply filters');

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('the sheet counts the matches before they are applied', async () => {
  await exploreWith(offCadiz, offPorto, offPorto);

  await tap('Filters');
  await tick('Portugal');

  expect(await screen.findByText('2 matches on the map')).toBeOnTheScreen();
});

test('the button is marked while filters are on', async () => {
  await exploreWith(offCadiz);

  await toggleFilters('Spain');

  expect(await screen.findByLabelText('Filters are on')).toBeVisible();
});

test('a filter whose wrecks are all out of sight brings them into view', async () => {
  await exploreWith(offCadiz, offPorto);
  moveMap(offCadiz.lat, offCadiz.lon, 12);

  await toggleFilters('Portugal');

  await expectMarkers(['Veronese']);
});

test('a filter that matches nothing can be cleared from its notice', async () => {
  await exploreWith(offCadiz);
  await toggleFilters('Routes');
  await screen.findByText('Nothing on the map matches these filters.');

  await tap('Clear filters');

  await expectMarkers(['Santa Clara']);
});
