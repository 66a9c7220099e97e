import { screen, waitFor } from '@testing-library/react-native';
import { tap } from '../../support/actions';
import { restart } from '../../support/app';
import { chooseFromMenu, goToCase, launchWithCase, openCaseAt } from '../../support/cases';

const vasa = { title: 'Vasa', history: 'Sank on her first day.' };

test('a record added on another phone reads offline without ever being opened', async () => {
  const { phone } = await launchWithCase({ dossier: [vasa] });
  await waitFor(() => expect([...phone.storage.entries.values()].join()).toContain(vasa.history));
  phone.goOffline();
  restart(phone);

  await goToCase('Dossier');
  await tap('Vasa');

  expect(await screen.findByText(vasa.history)).toBeOnTheScreen();
});

test('an unpublished record stays in the case as no longer available', async () => {
  const { phone, dossierRecords, change } = await openCaseAt('Dossier', { dossier: [vasa] });
  await screen.findByText('Vasa');
  await change(dossierRecords[0], { status: 'draft' });

  phone.returnToApp();

  expect(await screen.findByText('Record no longer available')).toBeOnTheScreen();
});

test('a record can be removed', async () => {
  await openCaseAt('Dossier', { dossier: [vasa] });

  await chooseFromMenu('Vasa', 'Remove from dossier');
  await tap('Remove');

  expect(await screen.findByText('The dossier is empty')).toBeOnTheScreen();
});
