import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleGlb } from '../../dev/samples/sampleGlb';
import { openTab, tap } from '../support/actions';
import { openAs } from '../support/app';
import { holdBack } from '../support/holdBack';
import { startArchive } from '../support/records';

async function openWreck({ hasModel = true } = {}) {
  const archive = await startArchive();
  const wreck = await archive.publish({ title: 'Santa Clara' });
  if (hasModel) {
    await archive.attach(wreck, sampleGlb());
  }
  const app = await openAs('researcher', archive.api);
  await openTab('Archive');
  await tap('Santa Clara');
  await screen.findByRole('heading', { name: 'Santa Clara' });
  return app;
}

async function openViewer() {
  const app = await openWreck();
  await tap('View 3D');
  return app;
}

const findModel = () => screen.findByRole('img', { name: '3D model of Santa Clara' });

async function failThenRetry() {
  fireEvent(await findModel(), 'error');
  await tap('Retry');
}

test('Acceptance check 4: "View 3D" opens a model, which loads', async () => {
  await openViewer();
  fireEvent(await findModel(), 'load');

  expect(await findModel()).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('Acceptance check 4: a record without a model has no "View 3D"', async () => {
  await openWreck({ hasModel: false });

  expect(screen.queryByRole('button', { name: 'View 3D' })).not.toBeOnTheScreen();
});

test('a slow download shows its progress', async () => {
  const { phone } = await openWreck();
  holdBack(phone.device.transfers, 'download');
  await tap('View 3D');

  expect(screen.getByRole('progressbar', { name: 'Downloading the model' })).toBeOnTheScreen();
});

test('opening the model shows its progress', async () => {
  await openViewer();
  fireEvent(await findModel(), 'progress', 0.4);

  const bar = screen.getByRole('progressbar', { name: 'Opening the model' });
  expect(bar).toHaveAccessibilityValue({ now: 40 });
});

test('the buttons wait for the model', async () => {
  await openViewer();

  expect(await screen.findByRole('button', { name: 'Reset view' })).toBeDisabled();
});

test.each([
  ['Zoom in', 'zoomIn'],
  ['Zoom out', 'zoomOut'],
  ['Rotate', 'rotate'],
  ['Reset view', 'reset'],
])('"%s" moves the camera', async (button, move) => {
  await openViewer();
  fireEvent(await findModel(), 'load');
  await tap(button);

  expect(await findModel()).toHaveAccessibilityValue({ text: move });
});

test('a model that fails to load shows an error', async () => {
  await openViewer();
  fireEvent(await findModel(), 'error');

  expect(screen.getByRole('heading', { name: 'Could not show this model' })).toBeOnTheScreen();
});

test('the first Retry opens the model again without downloading it', async () => {
  const { api } = await openViewer();
  await findModel();
  api.failWith(500);
  await failThenRetry();

  expect(await findModel()).toBeOnTheScreen();
});

test('the second Retry downloads the model again', async () => {
  const { phone } = await openViewer();
  await failThenRetry();
  holdBack(phone.device.transfers, 'download');
  await failThenRetry();

  expect(await screen.findByText('Downloading the model')).toBeOnTheScreen();
});

test('Retry still opens the model if the old copy cannot be deleted', async () => {
  const { phone } = await openViewer();
  await failThenRetry();
  jest.spyOn(phone.files, 'remove').mockRejectedValueOnce(new Error('The file is in use'));

  await failThenRetry();

  expect(await findModel()).toBeOnTheScreen();
});

test('offline, Retry keeps the downloaded model', async () => {
  const { phone } = await openViewer();
  await failThenRetry();
  act(phone.goOffline);
  await failThenRetry();

  expect(await findModel()).toBeOnTheScreen();
});

test('offline, a model that was never downloaded says why it cannot open', async () => {
  const { phone } = await openWreck();
  act(phone.goOffline);
  await tap('View 3D');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('Retry recovers from a failed download', async () => {
  const { api } = await openWreck();
  api.failWith(500);
  await tap('View 3D');
  await screen.findByRole('heading', { name: 'Could not load this' });

  api.failWith(null);
  await tap('Retry');

  expect(await findModel()).toBeOnTheScreen();
});
