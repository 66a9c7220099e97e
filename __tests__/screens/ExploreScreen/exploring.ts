import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Camera } from '../../../src/device/MapView';
import { openTab, tap, tick } from '../../support/actions';
import { openAs } from '../../support/app';
import { startArchive } from '../../support/records';

export const offCadiz = { title: 'Santa Clara', countryCode: 'ES', lat: 36.5, lon: -6.4 };
export const offPorto = { title: 'Veronese', countryCode: 'PT', lat: 41.2, lon: -8.7 };

export const manila = { name: 'Manila', lat: 14.6, lon: 120.97 };
const acapulco = { name: 'Acapulco', lat: 16.85, lon: -99.9 };
const galleonYears = { yearFrom: 1565, yearTo: 1815 };

export const galleonRoute = {
  type: 'route',
  title: 'Manila galleon',
  countryCode: 'PH',
  points: [manila, acapulco],
  ...galleonYears,
};
export const silverStory = {
  type: 'trade',
  title: 'Silver for silk',
  countryCode: 'MX',
  ports: [manila, acapulco],
  ...galleonYears,
};

export const theMap = () => screen.getByLabelText('Map of wrecks');

export function moveMap(lat: number, lon: number, zoom: number) {
  fireEvent(theMap(), 'move', { center: { lat, lon }, zoom } satisfies Camera);
}

/** Waits until the map shows these markers and no others. */
export function expectMarkers(labels: string[]) {
  return waitFor(() => {
    const markers = within(theMap()).queryAllByRole('button');
    const shown = markers.map(marker => marker.props.accessibilityLabel);
    expect(shown.sort()).toEqual([...labels].sort());
  });
}

/** Opens Explore as a researcher, once a curator has published these records. */
export async function exploreWith(...contents: object[]) {
  const archive = await startArchive();
  const records = await Promise.all(contents.map(content => archive.publish(content)));
  const { phone } = await openAs('researcher', archive.api);
  await waitFor(() => expect(screen.queryByText('Loading wrecks…')).toBeNull());
  return { ...archive, phone, records };
}

export async function toggleFilters(...names: string[]) {
  await tap('Filters');
  for (const name of names) {
    await tick(name);
  }
  await tap('Apply filters');
}

export async function visitAgain() {
  await openTab('Profile');
  await openTab('Explore');
}
