import { screen } from '@testing-library/react-native';
import { fillIn, openTab, tap } from '../../support/actions';
import { openAs } from '../../support/app';
import { CASE_TITLE, goToCase, launchWithCase } from '../../support/cases';
import { startArchive } from '../../support/records';
import { openFromArchive, openRecord } from './openRecord';

test('Acceptance check 5: duplicate dossier add', async () => {
  await launchWithCase({ records: [{ title: 'Vasa' }] });
  await openFromArchive({ type: 'wreck', title: 'Vasa' });
  await tap('Add to dossier');
  await tap(CASE_TITLE);

  await tap('Add to dossier');
  await tap(CASE_TITLE);

  expect(await screen.findByText('Already in this case')).toBeOnTheScreen();
  await tap('Close');
  await goToCase('Dossier');
  expect(await screen.findAllByText('Vasa')).toHaveLength(1);
});

test.each([
  { type: 'wreck' },
  { type: 'expedition' },
  { type: 'trade' },
  {
    type: 'route',
    points: [
      { lat: 1, lon: 1 },
      { lat: 2, lon: 2 },
    ],
  },
])('a $type goes into a case made in place', async fields => {
  const { record } = await openRecord(fields);

  await tap('Add to dossier');
  await fillIn({ 'Title of the new case': CASE_TITLE });
  await tap('Create and add');

  await goToCase('Dossier');
  expect(await screen.findByText(record.title)).toBeOnTheScreen();
});

test('an unverified user gets the verification reminder', async () => {
  const { api, publish } = await startArchive();
  const wreck = await publish();
  await openAs('unverified', api);
  await tap('Browse for now');
  await openTab('Archive');
  await tap(wreck.title);

  await tap('Add to dossier');

  expect(await screen.findByText('Verify your email first')).toBeOnTheScreen();
});
