import { screen } from '@testing-library/react-native';
import { tap } from '../../support/actions';
import { openRecord } from './openRecord';

test.each([
  ['history', { history: 'Blew up in action.' }, 'Blew up in action.'],
  ['depth', { depthM: 3008 }, '3,008 m'],
  ['vessel type', { vesselType: 'Frigate' }, 'Frigate'],
  ['position', { lat: 36.05, lon: -4.75 }, '36.0500° N, 4.7500° W'],
  ['accuracy', { positionAccuracy: 'approximate' }, 'Approximate position'],
])('a wreck shows its %s', async (_name, fields, text) => {
  await openRecord(fields);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a position comes with "Not for navigation"', async () => {
  await openRecord();

  expect(screen.getByText('Not for navigation')).toBeOnTheScreen();
});

test('a wreck of unknown position says so', async () => {
  await openRecord({ positionAccuracy: 'unknown', lat: null, lon: null });

  expect(screen.getByText('The position of this wreck is not known.')).toBeOnTheScreen();
});

test('an empty section is left out', async () => {
  await openRecord({ history: '' });

  expect(screen.queryByRole('heading', { name: 'History' })).toBeNull();
});

test('a record that was unpublished after it was viewed is no longer available', async () => {
  const { record: wreck, change } = await openRecord();
  await tap('Back');
  await screen.findByRole('button', { name: wreck.title });
  await change(wreck, { status: 'draft' });

  await tap(wreck.title);

  expect(await screen.findByText('Record no longer available')).toBeOnTheScreen();
});

test('a wreck shows its sources', async () => {
  await openRecord({ sources: [{ label: 'Harbour register' }] });

  expect(screen.getByText('Harbour register')).toBeOnTheScreen();
});

test('a protected site shows a rounded position, and says why', async () => {
  await openRecord({ isProtected: true, lat: 36.0512, lon: -4.7289 });

  expect(screen.getByText('36.1000° N, 4.7000° W')).toBeOnTheScreen();
  expect(screen.getByText(/protected site, so its position is rounded/)).toBeOnTheScreen();
});
