import { limits } from '@lagan/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { tap } from '../../support/actions';
import { openCaseAt } from '../../support/cases';
import {
  addFrom,
  addPhoto,
  pdfFile,
  photoFile,
  photoNotUploaded,
  waitForUploads,
} from './evidenceSteps';

test('a photo is kept even if its form is left without saving', async () => {
  const { phone } = await openCaseAt('Evidence');
  phone.offerFiles([await photoFile()]);
  await addFrom('Take a photo');
  await tap('Continue');
  await screen.findByLabelText('Caption');

  await tap('Back');

  expect(await screen.findByRole('button', { name: /^Photo, / })).toBeOnTheScreen();
});

test('several photos are added at once, with no form', async () => {
  const { phone } = await openCaseAt('Evidence');
  phone.offerFiles([await photoFile(), await photoFile()]);

  await addFrom('Choose photos');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Photo, / }).length).toBe(2));
});

test('a photo added offline is marked until it has uploaded', async () => {
  const { phone } = await openCaseAt('Evidence');
  phone.goOffline();

  await addPhoto(phone, 'Bell');
  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();
  phone.goOnline();

  await waitForUploads();
});

test('a failed upload can be retried', async () => {
  const { phone, otherPhone } = await openCaseAt('Evidence');
  jest.spyOn(phone.device.transfers, 'upload').mockResolvedValueOnce({
    status: 413,
    body: JSON.stringify({ code: 'too_large', message: 'No room.' }),
  });
  await addPhoto(phone, 'Bell');

  await tap('Retry');
  await waitForUploads();

  expect((await otherPhone.sees()).allOf('evidence')).toMatchObject([
    { file: { mime: 'image/jpeg' } },
  ]);
});

test('a file of another type is turned down by name', async () => {
  const { phone } = await openCaseAt('Evidence');
  phone.offerFiles([{ name: 'log.txt', bytes: Buffer.from('Wind from the west') }]);

  await addFrom('Choose a document');

  expect(await screen.findByText(/^log\.txt: /)).toBeOnTheScreen();
});

test('a picker that fails says so', async () => {
  const { phone } = await openCaseAt('Evidence');
  jest.spyOn(phone.device.pickers, 'pickPhotos').mockRejectedValue(new Error('No gallery'));

  await addFrom('Choose photos');

  expect(await screen.findByText(/could not hand over the file/)).toBeOnTheScreen();
});

test('a full case says so before any picker opens', async () => {
  const items = Array.from({ length: limits.itemsInCase.evidence }, () => photoNotUploaded('Bell'));
  await openCaseAt('Evidence', { items });

  await tap('Add evidence');

  expect(await screen.findByText(/at most 200 evidence items/)).toBeOnTheScreen();
});

describe('access', () => {
  test('the camera is explained before the system asks', async () => {
    const { phone } = await openCaseAt('Evidence');

    await addFrom('Take a photo');

    expect(await screen.findByText('Use your camera?')).toBeOnTheScreen();
    expect(phone.permissions.granted).not.toContain('camera');
  });

  test('a refused camera links to Settings', async () => {
    const { phone } = await openCaseAt('Evidence');
    phone.permissions.answer = 'refused';
    await addFrom('Take a photo');
    await tap('Continue');

    await tap('Open Settings');

    expect(phone.permissions.hasOpenedSettings).toBe(true);
  });

  test('refused photos fall back to the document picker', async () => {
    const { phone } = await openCaseAt('Evidence');
    phone.refusePhotos();
    phone.offerFiles([await pdfFile()]);
    await addFrom('Choose photos');

    await tap('Choose a document');

    expect(await screen.findByDisplayValue('log.pdf')).toBeOnTheScreen();
  });

  test('a device with no camera says so', async () => {
    const { phone } = await openCaseAt('Evidence');
    phone.removeCamera();

    await addFrom('Take a photo');
    await tap('Continue');

    expect(await screen.findByText(/has no camera/)).toBeOnTheScreen();
  });
});
