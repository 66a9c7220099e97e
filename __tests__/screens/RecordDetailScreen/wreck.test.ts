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
