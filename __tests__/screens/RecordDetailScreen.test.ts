import { screen } from '@testing-library/react-native';
import { openTab, tap } from '../support/actions';
import { openAs } from '../support/app';
import { startArchive } from '../support/records';

async function openWreck(fields: object = {}) {
  const archive = await startArchive();
  const wreck = await archive.publish(fields);
  await openAs('researcher', archive.api);
  await openTab('Archive');
  await tap(wreck.title);
  await screen.findByRole('heading', { name: wreck.title });
  return { ...archive, wreck };
}

test.each([
  ['history', { history: 'Blew up in action.' }, 'Blew up in action.'],
  ['depth', { depthM: 3008 }, '3,008 m'],
  ['vessel type', { vesselType: 'Frigate' }, 'Frigate'],
  ['position', { lat: 36.05, lon: -4.75 }, '36.0500° N, 4.7500° W'],
  ['accuracy', { positionAccuracy: 'approximate' }, 'Approximate position'],
])('a wreck shows its %s', async (_name, fields, text) => {
  await openWreck(fields);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a position comes with "Not for navigation"', async () => {
  await openWreck();

  expect(screen.getByText('Not for navigation')).toBeOnTheScreen();
});

test('a wreck of unknown position says so', async () => {
  await openWreck({ positionAccuracy: 'unknown', lat: null, lon: null });

  expect(screen.getByText('The position of this wreck is not known.')).toBeOnTheScreen();
});

test('an empty section is left out', async () => {
  await openWreck({ history: '' });

  expect(screen.queryByRole('heading', { name: 'History' })).toBeNull();
});

test('a record that was unpublished after it was viewed is no longer available', async () => {
  const { wreck, change } = await openWreck();
  await tap('Back');
  await screen.findByRole('button', { name: wreck.title });
  await change(wreck, { status: 'draft' });

  await tap(wreck.title);

  expect(await screen.findByText('Record no longer available')).toBeOnTheScreen();
});
