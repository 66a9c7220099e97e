import { screen, waitFor } from '@testing-library/react-native';
import { openTab } from '../../support/actions';
import { CASE_TITLE, chooseFromMenu, launchWithCase } from '../../support/cases';
import { cornersOf, newZone } from '../../support/zones';
import { moveMap } from './exploring';

const zoneNamed = (name: string) => screen.queryByRole('img', { name });

async function exploreZones() {
  const atFiji = cornersOf({ west: 179, south: -18, east: -179, north: -16 });
  await launchWithCase({ items: [newZone('Bay'), newZone('Koro Sea', atFiji)] });
  await screen.findByRole('img', { name: 'Bay' });
}

test('only the zones in view are drawn', async () => {
  await exploreZones();

  expect(zoneNamed('Koro Sea')).toBeNull();
});

test.each([179.5, -179.5])(
  'a zone across the 180th meridian is drawn around a view at %d°',
  async lon => {
    await exploreZones();

    moveMap(-17, lon, 12);

    expect(await screen.findByRole('img', { name: 'Koro Sea' })).toBeOnTheScreen();
  },
);

test("an archived case's zones leave the map", async () => {
  await exploreZones();
  await openTab('Research');

  await chooseFromMenu(CASE_TITLE, 'Archive');
  await openTab('Explore');

  await waitFor(() => expect(zoneNamed('Bay')).toBeNull());
});
