import { limits } from '@lagan/domain/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, fillIn, openTab, tap, tick } from '../support/actions';
import { openAs } from '../support/app';
import { startArchive } from '../support/records';

async function openArchiveOf(...records: object[]) {
  const archive = await startArchive();
  for (const record of records) {
    await archive.publish(record);
  }
  const opened = await openAs('researcher', archive.api);
  await openTab('Archive');
  return { ...archive, ...opened };
}

test.each(['Wrecks', 'Expeditions', 'Trade'])(
  'Acceptance check 2: empty Archive (%s)',
  async segment => {
    await openArchiveOf();

    await choose(segment);

    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  },
);

test('a card shows its title, country and year', async () => {
  await openArchiveOf({ title: 'Kyrenia', countryCode: 'CY', lostYear: -294 });

  expect(await screen.findByRole('button', { name: 'Kyrenia' })).toHaveTextContent(
    /Cyprus · 294 BC/,
  );
});

test('a search leaves only the records that match', async () => {
  await openArchiveOf({ title: 'Nuestra Señora' }, { title: 'Vasa' });
  await screen.findByText('Vasa');

  await fillIn({ 'Search the Archive': 'senora' });

  await waitFor(() => expect(screen.queryByText('Vasa')).toBeNull());
  expect(await screen.findByText('Nuestra Señora')).toBeOnTheScreen();
});

test('a search with no match does not claim that the Archive is empty', async () => {
  await openArchiveOf({ title: 'Vasa' });

  await fillIn({ 'Search the Archive': 'R&D #1' });

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('the country filter leaves only the chosen country', async () => {
  await openArchiveOf({ title: 'Girona' }, { title: 'Bom Jesus', countryCode: 'PT' });

  await tap('All countries');
  await tick('Portugal');
  await tap('Done');

  expect(await screen.findByText('Bom Jesus')).toBeOnTheScreen();
  expect(screen.queryByText('Girona')).toBeNull();
});

test('the country filter offers only countries that have records', async () => {
  await openArchiveOf({ countryCode: 'PT' });

  await tap('All countries');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Portugal');
});

test('reaching the end of the list loads the next page', async () => {
  const fullPage = Array.from({ length: limits.listPageSize }, () => ({ title: 'Barge' }));
  await openArchiveOf(...fullPage, { title: 'Zenobia' });
  const [firstCard] = await screen.findAllByText('Barge');

  fireEvent.scroll(firstCard, {
    nativeEvent: {
      contentOffset: { x: 0, y: 4400 },
      contentSize: { width: 400, height: 5000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(await screen.findByText('Zenobia')).toBeOnTheScreen();
});

test('a record published meanwhile shows at the next visit', async () => {
  const { publish } = await openArchiveOf();
  await screen.findByText('No records yet');
  await openTab('Profile');
  await publish({ title: 'Vasa' });

  await openTab('Archive');

  expect(await screen.findByText('Vasa')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  const { api } = await openAs('researcher');
  api.failWith(500);
  await openTab('Archive');
  await screen.findByText(/Something went wrong on our side/);

  api.failWith(null);
  await tap('Retry');

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});
