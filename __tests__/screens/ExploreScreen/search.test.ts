import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../../support/actions';
import { expectMarkers, exploreWith, moveMap, offCadiz, offPorto } from './exploring';

async function searchAndChoose(title: string) {
  await fillIn({ 'Search wrecks': title });
  await tap(new RegExp(title));
}

test('choosing a result flies to its pin', async () => {
  await exploreWith(offCadiz, offPorto);
  moveMap(offCadiz.lat, offCadiz.lon, 12);

  await searchAndChoose('Veronese');

  await expectMarkers(['Veronese']);
});

test('a result opens its preview, even before it reaches the index', async () => {
  const { publish } = await exploreWith(offCadiz);
  await publish(offPorto);

  await searchAndChoose('Veronese');

  expect(await screen.findByRole('heading', { name: 'Veronese' })).toBeVisible();
});

test('a result with no position opens its record', async () => {
  await exploreWith({ title: 'Waratah', positionAccuracy: 'unknown', lat: null, lon: null });

  await searchAndChoose('Waratah');

  expect(await screen.findByText('The position of this wreck is not known.')).toBeOnTheScreen();
});

test('a search says so when the phone is offline', async () => {
  const { phone } = await exploreWith(offCadiz);
  phone.goOffline();

  await fillIn({ 'Search wrecks': 'Santa' });

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});
