import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeApi } from '../../dev/fake-api/createFakeApi';
import { createMemoryPhone } from '../../dev/stand-ins/memoryPhone';
import { openTab, tap } from '../support/actions';
import { launch, openAs, openAsGuest, restart } from '../support/app';

const findHeading = (name: string) => screen.findByRole('heading', { name });
const WELCOME = 'From a pin to a finding';

async function install() {
  const phone = createMemoryPhone((await createFakeApi()).http);
  launch(phone);
  return phone;
}

test('the guide shows on first launch', async () => {
  await install();

  expect(await findHeading(WELCOME)).toBeOnTheScreen();
});

test('once skipped, it does not show at the next launch', async () => {
  const phone = await install();
  await tap('Skip');

  restart(phone);

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});

test('a swipe turns to the next step', async () => {
  await install();

  const contentOffset = { x: Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(await findHeading(WELCOME), { nativeEvent: { contentOffset } });

  expect(await findHeading('Spot a wreck on the map')).toBeOnTheScreen();
});

test('its last step leads to sign-in', async () => {
  await install();
  for (let step = 1; step < 6; step++) {
    await tap('Next');
  }

  await tap('Get started');

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});

test('it opens from sign-in', async () => {
  await openAsGuest();

  await tap('See how Lagan works');

  expect(await findHeading(WELCOME)).toBeOnTheScreen();
});

test('opened from Profile, it returns there', async () => {
  await openAs('researcher');
  await openTab('Profile');
  await tap('Guide');

  await tap('Skip');

  expect(await findHeading('Profile')).toBeOnTheScreen();
});
