import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../../support/actions';
import { chooseFromMenu, openCaseAt, saveForm } from '../../support/cases';
import { photoNotUploaded } from './evidenceSteps';

beforeEach(async () => {
  await openCaseAt('Evidence', { items: [photoNotUploaded('Bell')] });
  await tap('Bell');
});

test.each<[Record<string, string>, string]>([
  [{ Caption: 'Bronze bell' }, 'Bronze bell'],
  [{ Date: '1804-10' }, 'October 1804'],
  [{ Latitude: '36,05', Longitude: '4.75 W' }, '36.0500° N, 4.7500° W'],
])('saving %j shows %s', async (typed, shown) => {
  await tap('Edit');

  await fillIn(typed);
  await saveForm();

  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test.each<[Record<string, string>, string]>([
  [{ Caption: ' ' }, 'Enter a caption.'],
  [{ Date: '1804-13' }, 'Enter a date as 1804, 1804-10 or 1804-10-05.'],
  [{ Longitude: '' }, 'Enter a longitude.'],
])('saving %j is refused with "%s"', async (typed, problem) => {
  await tap('Edit');

  await fillIn(typed);
  await tap('Save');

  expect(await screen.findByText(problem)).toBeOnTheScreen();
});

test('a position is marked as not for navigation', async () => {
  expect(await screen.findByText('Not for navigation')).toBeOnTheScreen();
});

test('a position can be cleared', async () => {
  await tap('Edit');

  await fillIn({ Latitude: '', Longitude: '' });
  await saveForm();

  expect(screen.queryByText('Position')).toBeNull();
});

test('deleting evidence returns to a list without it', async () => {
  await chooseFromMenu('Bell', 'Delete');
  await tap('Delete evidence');

  expect(await screen.findByText('No evidence yet')).toBeOnTheScreen();
});
