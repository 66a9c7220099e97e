import { addingToDossier } from '@lagan/domain/cases/intents';
import { limits } from '@lagan/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { sampleJpeg } from '../../../dev/samples/sampleImages';
import { samplePdf } from '../../../dev/samples/samplePdf';
import type { MemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { openTab, tap } from '../../support/actions';
import { phoneSignedInAs, restart } from '../../support/app';
import { CASE_TITLE, chooseFromMenu, goToCase, openCaseAt } from '../../support/cases';

const READY = 'Ready to use with no signal.';

/** Such as "screen.jpg": each cached file's size and format. */
function mediaOn(phone: MemoryPhone): string[] {
  const paths = [...phone.files.contents.keys()].filter(path => path.includes('/media/'));
  return paths.map(path => path.slice(path.indexOf('.') + 1)).sort();
}

async function keepOffline() {
  await chooseFromMenu(CASE_TITLE, 'Keep offline');
  await screen.findByRole('heading', { name: 'Offline and export' });
  await tap('Keep offline');
}

async function openCaseWithModel() {
  const opened = await openCaseAt('Notes', { dossier: [{ title: 'Vasa' }] });
  await opened.attach(opened.dossierRecords[0], sampleGlb());
  return opened;
}

async function keepCaseWithModel() {
  const opened = await openCaseWithModel();
  await keepOffline();
  await screen.findByText(READY);
  return opened;
}

async function overfillCache({ phone, publish, attach }: Awaited<ReturnType<typeof openCaseAt>>) {
  jest.replaceProperty(limits as { mediaCacheBytes: number }, 'mediaCacheBytes', 1);
  await attach(await publish(), await sampleJpeg());
  restart(phone);
  await openTab('Archive');
  await waitFor(() => expect(mediaOn(phone)).toContain('thumbnail.jpg'));
}

afterEach(() => jest.restoreAllMocks());

test("it downloads the dossier's images and models", async () => {
  const { phone, attach, dossierRecords } = await openCaseWithModel();
  await attach(dossierRecords[0], await sampleJpeg());

  await keepOffline();

  await screen.findByText(READY);
  expect(mediaOn(phone)).toEqual(['full.glb', 'screen.jpg', 'thumbnail.jpg']);
});

test('it downloads evidence that another phone added', async () => {
  const { api, account, phone, otherPhone } = await openCaseAt('Evidence');
  phone.offerFiles([{ name: 'log.pdf', bytes: await samplePdf() }]);
  await tap('Add evidence');
  await tap('Choose a document');
  await waitFor(async () =>
    expect((await otherPhone.sees()).allOf('evidence')[0].file).not.toBeNull(),
  );
  const newPhone = await phoneSignedInAs(api, account);
  restart(newPhone);
  await goToCase('Notes');

  await keepOffline();

  await screen.findByText(READY);
  expect(mediaOn(newPhone)).toEqual(['full.pdf']);
});

test('it shows the size of what is kept', async () => {
  await keepCaseWithModel();

  expect(await screen.findByText(`${Math.ceil(sampleGlb().length / 1024)} kB`)).toBeOnTheScreen();
});

test('a record that joins the case later is downloaded too', async () => {
  const { phone, otherPhone, caseId, publish, attach } = await keepCaseWithModel();
  const later = await publish();
  await attach(later, await sampleJpeg());
  await otherPhone.does(() => addingToDossier(caseId, later.id));

  phone.returnToApp();

  await waitFor(() => expect(mediaOn(phone)).toContain('screen.jpg'));
});

test('a check fetches an image that a curator has added since', async () => {
  const { phone, attach, dossierRecords } = await keepCaseWithModel();
  await attach(dossierRecords[0], await sampleJpeg());

  await tap('Check for new files');

  await waitFor(() => expect(mediaOn(phone)).toContain('screen.jpg'));
});

test('Retry finishes a download that failed', async () => {
  const { phone } = await openCaseWithModel();
  jest.spyOn(phone.device.transfers, 'download').mockResolvedValueOnce({ status: 500 });
  await keepOffline();

  await tap('Retry');

  expect(await screen.findByText(READY)).toBeOnTheScreen();
});

test('a full cache evicts nothing that is kept', async () => {
  const opened = await keepCaseWithModel();

  await overfillCache(opened);

  expect(mediaOn(opened.phone)).toContain('full.glb');
});

test('once undone, its files can be evicted again', async () => {
  const opened = await keepCaseWithModel();
  await tap('Stop keeping offline');

  await overfillCache(opened);

  await waitFor(() => expect(mediaOn(opened.phone)).not.toContain('full.glb'));
});
