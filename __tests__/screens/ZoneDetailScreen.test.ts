import { screen } from '@testing-library/react-native';
import { tap } from '../support/actions';
import { restart } from '../support/app';
import { chooseFromMenu, goToCase, openCaseAt } from '../support/cases';
import { newZone } from '../support/zones';

const wrecksNumbered = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ title: `Hulk ${index}` }));

async function openZoneWith(records: object[]) {
  await openCaseAt('Zones', { items: [newZone('Bay')], records });
  await tap(/^Bay/);
  await screen.findByRole('heading', { name: 'Bay' });
}

test('a card lists the first three wrecks', async () => {
  await openCaseAt('Zones', { items: [newZone('Bay')], records: wrecksNumbered(5) });

  expect(await screen.findAllByText(/^Hulk/)).toHaveLength(3);
});

test('a card leads to all its wrecks', async () => {
  await openCaseAt('Zones', { items: [newZone('Bay')], records: wrecksNumbered(5) });

  await tap('See all 5 wrecks');

  expect(await screen.findAllByText(/^Hulk \d$/)).toHaveLength(5);
});

test('a case with 200 zones mounts only a few maps', async () => {
  await openCaseAt('Zones', { items: Array.from({ length: 200 }, () => newZone('Bay')) });

  expect((await screen.findAllByLabelText('Map of Bay')).length).toBeLessThan(20);
});

test('a listed wreck opens', async () => {
  await openZoneWith([{}]);

  await tap(/1804/);

  expect(await screen.findByRole('heading', { name: 'Santa Clara' })).toBeOnTheScreen();
});

test('a listed wreck goes into the dossier once', async () => {
  await openZoneWith([{}]);

  await tap('Add Santa Clara to dossier');

  expect(await screen.findByText('Already in this case')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Santa Clara to dossier' })).toBeNull();
});

test('a zone without wrecks says so', async () => {
  await openZoneWith([]);

  expect(await screen.findByText('No wrecks inside')).toBeOnTheScreen();
});

test('deleting the zone returns to its case', async () => {
  await openZoneWith([]);

  await chooseFromMenu('Bay', 'Delete');
  await tap('Delete zone');

  expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
});

describe('offline', () => {
  async function phoneGoneOffline() {
    const { phone } = await openCaseAt('Zones', { items: [newZone('Bay')], records: [{}] });
    await screen.findByText('wreck inside');
    phone.goOffline();
    return phone;
  }

  test('the list is whole after a restart', async () => {
    restart(await phoneGoneOffline());

    await goToCase('Zones');

    expect(await screen.findByText('Santa Clara · 1804')).toBeOnTheScreen();
  });

  test('a phone that lacks wrecks says that the list may be short', async () => {
    const phone = await phoneGoneOffline();
    phone.files.contents.clear();
    restart(phone);

    await goToCase('Zones');
    await tap(/^Bay/);

    expect(await screen.findByText(/Some wrecks may be missing here/)).toBeOnTheScreen();
    expect(screen.queryByText('No wrecks inside')).toBeNull();
  });
});
