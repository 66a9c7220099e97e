import { deleting } from '@lagan/domain/cases/intents';
import { fireEvent, screen } from '@testing-library/react-native';
import { tap } from '../../support/actions';
import { phoneSignedInAs, restart } from '../../support/app';
import { goToCase, openCaseAt } from '../../support/cases';
import { addPhoto, openNewPdf, photoNotUploaded, waitForUploads } from './evidenceSteps';

test('a photo opens fullscreen before it has uploaded, even after a restart', async () => {
  const { phone } = await openCaseAt('Evidence');
  phone.goOffline();
  await addPhoto(phone, 'Bell');
  phone.purgeTemporaryFiles();
  restart(phone);
  await goToCase('Evidence');

  await tap('Bell');
  await tap('View fullscreen');

  expect(await screen.findByLabelText('Image viewer')).toBeOnTheScreen();
});

test('a file that only another phone has says how to get it', async () => {
  await openCaseAt('Evidence', { items: [photoNotUploaded('Bell')] });

  await tap('Bell');

  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
});

test('a photo that could not be downloaded offline appears once back online', async () => {
  const { phone, api, account } = await openCaseAt('Evidence');
  await addPhoto(phone, 'Bell');
  await waitForUploads();
  const secondPhone = await phoneSignedInAs(api, account);
  restart(secondPhone);
  await goToCase('Evidence');
  secondPhone.goOffline();
  await tap('Bell');
  await screen.findByText('Could not load this');

  secondPhone.goOnline();

  expect(await screen.findByRole('button', { name: 'View fullscreen' })).toBeOnTheScreen();
});

test('open evidence says so when another phone deletes it', async () => {
  const { phone, otherPhone } = await openCaseAt('Evidence', { items: [photoNotUploaded('Bell')] });
  await tap('Bell');

  await otherPhone.does(contents => deleting(contents, contents.allOf('evidence')[0]));
  phone.returnToApp();

  expect(await screen.findByText('This evidence has been deleted')).toBeOnTheScreen();
});

describe('a PDF added offline', () => {
  beforeEach(async () => {
    const { phone } = await openCaseAt('Evidence');
    phone.goOffline();
    await openNewPdf(phone);
  });

  test('says which page is in view', async () => {
    fireEvent(await screen.findByLabelText('PDF pages'), 'page', { number: 2, total: 3 });

    expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('can be tried again after it fails to open', async () => {
    fireEvent(await screen.findByLabelText('PDF pages'), 'error');

    await tap('Retry');

    expect(await screen.findByLabelText('PDF pages')).toBeOnTheScreen();
  });
});
