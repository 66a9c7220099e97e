import { screen, waitFor } from '@testing-library/react-native';
import { PHONE_POSITION } from '../../../dev/stand-ins/memoryPhone';
import { effects } from '../../../src/styles/theme';
import { tap } from '../../support/actions';
import { expectMarkers, exploreWith, offCadiz, offPorto } from './exploring';

const myLocation = () => screen.getByRole('button', { name: /^My location/ });

async function refuseLocation() {
  const { phone } = await exploreWith(offCadiz);
  phone.permissions.answer = 'refused';
  await tap('My location');
  await tap('Continue');
  return phone;
}

test('Acceptance check 10: with location refused, the map loads and My location is greyed out', async () => {
  await refuseLocation();

  await expectMarkers(['Santa Clara']);
  await waitFor(() => expect(myLocation()).toHaveStyle(effects.disabled));
});

test('after a refusal, My location says so to screen readers', async () => {
  await refuseLocation();

  await waitFor(() => expect(myLocation()).toHaveAccessibleName('My location, permission refused'));
});

test('after a refusal, My location offers Settings', async () => {
  const phone = await refuseLocation();

  await tap(/^My location/);
  await tap('Open Settings');

  expect(phone.permissions.hasOpenedSettings).toBe(true);
});

test('Not now leaves the system unasked', async () => {
  const { phone } = await exploreWith();

  await tap('My location');
  await tap('Not now');

  expect(phone.permissions.granted.size).toBe(0);
});

test('once allowed, the map goes to the phone', async () => {
  await exploreWith({ title: 'Nearby', ...PHONE_POSITION }, offPorto);

  await tap('My location');
  await tap('Continue');

  await expectMarkers(['Nearby']);
});

test('a phone that gets no fix says so', async () => {
  const { phone } = await exploreWith();
  jest.spyOn(phone.device.locator, 'currentPosition').mockRejectedValue(new Error('Timed out'));

  await tap('My location');
  await tap('Continue');

  expect(await screen.findByText(/Could not find your location/)).toBeOnTheScreen();
});
