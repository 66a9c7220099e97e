import { screen } from '@testing-library/react-native';
import { choose, fillIn, openTab, tap } from '../../support/actions';
import { openAs } from '../../support/app';
import { startArchive } from '../../support/records';

export const FIRST_ID = '1';

export async function goToEditor() {
  await openTab('Profile');
  await tap('Curator editor');
}

export async function openEditor(...records: object[]) {
  const archive = await startArchive();
  const [record] = await Promise.all(records.map(archive.publish));
  const { phone } = await openAs('curator', archive.api);
  await goToEditor();
  return { ...archive, phone, record };
}

export async function startRecord(kind: string, fields: Record<string, string> = {}) {
  await tap('New record');
  await tap(`New ${kind}`);
  await fillIn({ Title: 'Mercedes', ...fields });
  await tap(/^Country:/);
  await fillIn({ 'Search countries': 'spa' });
  await choose('Spain');
}

export async function publish(button = 'Publish') {
  await tap(button);
  await screen.findByText('Saved and published.');
}
