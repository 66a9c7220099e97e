import { screen } from '@testing-library/react-native';
import type { FakeApi } from '../../../dev/fake-api/createFakeApi';
import { choose, openTab, tap } from '../../support/actions';
import { openAs } from '../../support/app';
import { startArchive } from '../../support/records';

const segments = { wreck: 'Wrecks', expedition: 'Expeditions', trade: 'Trade', route: 'Trade' };

interface Listed {
  type: keyof typeof segments;
  title: string;
}

export async function openFromArchive({ type, title }: Listed) {
  await openTab('Archive');
  await choose(segments[type]);
  await tap(title);
  await screen.findByRole('heading', { name: title });
}

export async function readAsResearcher(api: FakeApi, record: Listed) {
  const opened = await openAs('researcher', api);
  await openFromArchive(record);
  return opened;
}

export async function openRecord(fields: object = {}) {
  const archive = await startArchive();
  const record = await archive.publish(fields);
  return { ...archive, ...(await readAsResearcher(archive.api, record)), record };
}
