import { screen, waitFor } from '@testing-library/react-native';
import { colors } from '../../../src/styles/colors';
import { tap } from '../../support/actions';
import { restart } from '../../support/app';
import {
  expectMarkers,
  exploreWith,
  galleonRoute,
  manila,
  moveMap,
  silverStory,
  visitAgain,
} from './exploring';

const findCard = (name: string) => screen.findByRole('heading', { name });
const findLine = () => screen.findByRole('img', { name: 'Manila galleon' });

describe('a route', () => {
  test('from Manila to Acapulco is drawn in mid-Pacific', async () => {
    await exploreWith(galleonRoute);
    moveMap(-60, 0, 6);
    await expectMarkers([]);

    moveMap(15, 180, 6);

    expect(await findLine()).toBeOnTheScreen();
  });

  test('from Manila to Acapulco is not drawn in the Atlantic', async () => {
    await exploreWith(galleonRoute);
    const line = await findLine();

    moveMap(15, -40, 4);

    await waitFor(() => expect(line).not.toBeOnTheScreen());
  });

  test.each([
    ['line', 'Manila galleon', 'img'],
    ['badge', 'Route: Manila galleon', 'button'],
  ])('is previewed by a tap on its %s', async (_part, name, role) => {
    await exploreWith(galleonRoute);

    await tap(name, role);

    expect(await findCard('Manila galleon')).toBeVisible();
  });

  test('turns orange while it is previewed', async () => {
    await exploreWith(galleonRoute);

    await tap('Route: Manila galleon');

    expect(await findLine()).toHaveStyle({ borderColor: colors.buoy });
  });

  test('opens from its preview', async () => {
    await exploreWith({ ...galleonRoute, summary: 'Two ships a year.' });

    await tap('Route: Manila galleon');
    await tap('Open record');

    expect(await screen.findByText('Two ships a year.')).toBeOnTheScreen();
  });

  test('that another covers is reached through a list', async () => {
    await exploreWith(galleonRoute, { ...galleonRoute, title: 'Return voyage' });

    await tap('2 routes');

    expect(await findCard('2 routes at this spot')).toBeVisible();
  });

  test('that is withdrawn leaves the card at the next visit', async () => {
    const { change, records } = await exploreWith(galleonRoute);
    await tap('Route: Manila galleon');
    await change(records[0], { status: 'draft' });

    await visitAgain();

    await waitFor(() => expect(screen.queryByText('Manila galleon')).toBeNull());
  });

  test('is enough for the map not to call itself empty', async () => {
    await exploreWith(galleonRoute);

    expect(screen.queryByText(/on the map yet/)).toBeNull();
  });
});

describe('a port', () => {
  test('is drawn only while in view', async () => {
    await exploreWith(silverStory);

    moveMap(manila.lat, manila.lon, 6);

    await expectMarkers(['Port: Manila']);
  });

  test('previews its story, under its own name', async () => {
    await exploreWith(silverStory);

    await tap('Port: Manila');

    expect(await findCard('Silver for silk')).toBeVisible();
    expect(screen.getByText('Manila')).toBeVisible();
  });

  test.each([
    ['the same position', manila],
    ['nearly the same position', { ...manila, lat: 14.58 }],
  ])('that two stories put at %s opens as a list', async (_where, port) => {
    await exploreWith(silverStory, { ...silverStory, title: 'Porcelain', ports: [port] });

    await tap('Port: Manila');

    expect(await findCard('2 trade stories at this spot')).toBeVisible();
    expect(screen.getByRole('button', { name: /Porcelain/ })).toBeVisible();
  });

  test('that is newly published shows at the next visit', async () => {
    const { publish } = await exploreWith();
    await publish(silverStory);

    await visitAgain();

    await expectMarkers(['Port: Manila', 'Port: Acapulco']);
  });

  test('is still there offline after a restart', async () => {
    const { phone } = await exploreWith(silverStory);
    await screen.findByLabelText('Port: Manila');
    phone.goOffline();

    restart(phone);

    await expectMarkers(['Port: Manila', 'Port: Acapulco']);
  });
});
