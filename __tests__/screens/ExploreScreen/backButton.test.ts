import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fillIn, openTab, tap } from '../../support/actions';
import { exploreWith, offCadiz } from './exploring';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Android offers a press to the newest listener first, until one takes it. */
function giveBackButton() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const press = { type: 'hardwareBackPress', timeStamp: 0 };
  return () =>
    act(() => {
      [...listeners].reverse().some(listener => listener(press));
    });
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test("Android's back button closes the preview", async () => {
  const pressBack = giveBackButton();
  await exploreWith(offCadiz);
  await tap('Santa Clara');

  pressBack();

  expect(screen.queryByText('Open record')).toBeNull();
});

test("Android's back button leaves the preview alone from another tab", async () => {
  const pressBack = giveBackButton();
  await exploreWith(offCadiz);
  await tap('Santa Clara');
  await openTab('Profile');

  pressBack();
  await openTab('Explore');

  expect(screen.getByText('Open record')).toBeOnTheScreen();
});

test("Android's back button ends a search", async () => {
  const pressBack = giveBackButton();
  await exploreWith(offCadiz);
  await fillIn({ 'Search wrecks': 'Santa' });

  pressBack();

  expect(screen.getByLabelText('Search wrecks')).toHaveDisplayValue('');
});

test("Android's back button closes a sheet first, even after the preview under it changes", async () => {
  const pressBack = giveBackButton();
  await exploreWith(offCadiz);
  await tap('Santa Clara');
  const preview = screen.getByRole('heading', { name: 'Santa Clara' });
  await tap('My location');
  fireEvent(preview, 'layout', { nativeEvent: { layout: { height: 240 } } });

  pressBack();

  expect(screen.queryByText('Use your location?')).toBeNull();
});
