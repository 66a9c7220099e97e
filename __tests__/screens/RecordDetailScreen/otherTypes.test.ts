import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { tap } from '../../support/actions';
import { startArchive } from '../../support/records';
import { openRecord, readAsResearcher } from './openRecord';

const expedition = { type: 'expedition', title: 'Weddell Sea search' };
const trade = { type: 'trade', title: 'Silver for silk' };
const route = {
  type: 'route',
  title: 'Manila to Acapulco',
  points: [
    { lat: 14.58, lon: 120.97 },
    { lat: 16.85, lon: -99.9 },
  ],
};

test.each([
  ['Team', { ...expedition, team: [{ name: 'Ana Ruiz', role: 'Pilot' }] }, 'Ana Ruiz'],
  ['Objectives', { ...expedition, objectives: ['Find the hull'] }, 'Find the hull'],
  ['Technology', { ...expedition, technology: ['Side-scan sonar'] }, 'Side-scan sonar'],
  [
    'Chronology',
    { ...expedition, chronology: [{ date: '2022-03', event: 'Found' }] },
    'March 2022',
  ],
  ['Sources', { ...expedition, sources: [{ label: 'Cruise report' }] }, 'Cruise report'],
  ['Narrative', { ...trade, narrative: 'Once a year.' }, 'Once a year.'],
  ['Cargoes', { ...trade, cargoes: ['Porcelain'] }, 'Porcelain'],
  [
    'Ports',
    { ...trade, ports: [{ name: 'Manila', lat: 14.58, lon: 120.97 }] },
    '14.5800° N, 120.9700° E',
  ],
  ['Historical context', { ...trade, context: 'China wanted silver.' }, 'China wanted silver.'],
  ['Curiosities', { ...trade, curiosities: ['Cats sailed too'] }, 'Cats sailed too'],
  ['Course', route, 'Not for navigation'],
])('the %s section shows what the curator wrote', async (section, record, text) => {
  await openRecord(record);

  expect(screen.getByRole('heading', { name: section })).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([expedition, trade])('a bare $type has no empty sections', async record => {
  await openRecord(record);

  expect(screen.getAllByRole('heading')).toHaveLength(1);
});

test("a source's link opens in the browser", async () => {
  const url = 'https://example.org/report';
  await openRecord({ ...expedition, sources: [{ label: 'Cruise report', url }] });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await tap(url, 'link');

  expect(openUrl).toHaveBeenCalledWith(url);
});

test('a link that the phone cannot open leaves a notice', async () => {
  const url = 'https://example.org/report';
  await openRecord({ ...expedition, sources: [{ label: 'Cruise report', url }] });
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No browser'));

  await tap(url, 'link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not open the link/);
});

test('a wreck leads to the expedition that studied it', async () => {
  const { api, publish } = await startArchive();
  const wreck = await publish();
  await publish({ ...expedition, wreckIds: [wreck.id] });
  await readAsResearcher(api, wreck);

  await tap(expedition.title);

  expect(await screen.findByRole('heading', { name: 'Wrecks studied' })).toBeOnTheScreen();
});

test('a record with no place has no "Show on map"', async () => {
  await openRecord(trade);

  expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
});
