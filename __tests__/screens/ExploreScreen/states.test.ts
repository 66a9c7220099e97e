import { screen } from '@testing-library/react-native';
import { tap } from '../../support/actions';
import { openAs, restart } from '../../support/app';
import { startArchive } from '../../support/records';
import { expectMarkers, exploreWith, offCadiz, visitAgain } from './exploring';

test('the map says that wrecks are loading', async () => {
  const { api } = await startArchive();
  api.delayBy(2_000);

  await openAs('researcher', api);

  expect(screen.getByText('Loading wrecks…')).toBeVisible();
});

test('an empty map says where wrecks come from', async () => {
  await exploreWith();

  expect(screen.getByText(/No wrecks on the map yet/)).toBeVisible();
});

test('Retry loads the wrecks after a failure', async () => {
  const { api, publish } = await startArchive();
  await publish(offCadiz);
  api.failWith(500);
  await openAs('researcher', api);
  await screen.findByText('Could not update the map.');

  api.failWith(null);
  await tap('Retry');

  await expectMarkers(['Santa Clara']);
});

test('a build with no Maps key shows a notice', async () => {
  const { phone } = await exploreWith(offCadiz);
  phone.device.MapView = null;

  restart(phone);

  expect(await screen.findByText(/no Google Maps key/)).toBeVisible();
});

describe('offline', () => {
  test('the map says "Map offline"', async () => {
    const { phone } = await exploreWith(offCadiz);

    phone.goOffline();

    expect(await screen.findByText('Map offline')).toBeVisible();
  });

  test('the pins are still there after a restart', async () => {
    const { phone } = await exploreWith(offCadiz);
    phone.goOffline();

    restart(phone);

    await expectMarkers(['Santa Clara']);
  });

  test('a phone that lacks wrecks says so', async () => {
    const { phone } = await exploreWith(offCadiz);
    phone.files.contents.clear();
    phone.goOffline();

    restart(phone);

    expect(await screen.findByText(/Some records are not on this phone yet/)).toBeVisible();
  });
});

describe('a newly published wreck shows', () => {
  test('at the next visit to the tab', async () => {
    const { publish } = await exploreWith();
    await publish(offCadiz);

    await visitAgain();

    await expectMarkers(['Santa Clara']);
  });

  test('on a return to the app', async () => {
    const { phone, publish } = await exploreWith();
    await publish(offCadiz);

    phone.returnToApp();

    await expectMarkers(['Santa Clara']);
  });

  test('on reconnecting', async () => {
    const { phone, publish } = await exploreWith();
    phone.goOffline();
    await publish(offCadiz);

    phone.goOnline();

    await expectMarkers(['Santa Clara']);
  });
});
