import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Camera } from '../../../src/device/MapView';
import { openTab } from '../../support/actions';
import { openAs } from '../../support/app';
import { startArchive } from '../../support/records';

export const offCadiz = { title: 'Santa Clara', countryCode: 'ES', lat: 36.5, lon: -6.4 };
export const offPorto = { title: 'Veronese', countryCode: 'PT', lat: 41.2, lon: -8.7 };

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

/** Opens Explore as a researcher, once a curator has published these wrecks. */
export async function exploreWith(...wrecks: object[]) {
  const archive = await startArchive();
  const records = await Promise.all(wrecks.map(archive.publish));
  const { phone } = await openAs('researcher', archive.api);
  await waitFor(() => expect(screen.queryByText('Loading wrecks…')).toBeNull());
  return { ...archive, phone, records };
}

export async function visitAgain() {
  await openTab('Profile');
  await openTab('Explore');
}
