import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sampleJpeg } from '../../../dev/samples/sampleImages';
import type { MemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { tap } from '../../support/actions';
import { restart } from '../../support/app';
import { startArchive } from '../../support/records';
import { openFromArchive, readAsResearcher } from './openRecord';

const imagesOn = (phone: MemoryPhone) =>
  [...phone.files.contents.keys()].filter(path => path.endsWith('.jpg'));
const storedTextOn = (phone: MemoryPhone) => [...phone.storage.entries.values()].join();

async function viewIllustratedWreck() {
  const archive = await startArchive();
  const wreck = await archive.publish({ history: 'Blew up in action.' });
  await archive.attach(wreck, await sampleJpeg(), 'The bow');
  await archive.attach(wreck, await sampleJpeg(), 'The stern');
  const { phone } = await readAsResearcher(archive.api, wreck);
  // Each image comes as a thumbnail and at screen size.
  await waitFor(() => expect(imagesOn(phone)).toHaveLength(4));
  return { ...archive, wreck, phone };
}

test('a tapped image opens fullscreen with its caption', async () => {
  await viewIllustratedWreck();

  await tap('The stern');

  expect(await screen.findByText('The stern')).toBeOnTheScreen();
});

test('a swipe moves to the next image', async () => {
  await viewIllustratedWreck();
  await tap('The bow');

  fireEvent(await screen.findByLabelText('Image viewer'), 'swipe', 1);

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('a button moves to the next image too', async () => {
  await viewIllustratedWreck();
  await tap('The bow');

  await tap('Next image');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

describe('after a restart with no signal', () => {
  beforeEach(async () => {
    const { phone, wreck } = await viewIllustratedWreck();
    phone.goOffline();
    restart(phone);
    await openFromArchive(wreck);
  });

  test('a viewed record can be read', () => {
    expect(screen.getByText('Blew up in action.')).toBeOnTheScreen();
  });

  test('its images open, even those that were never tapped', async () => {
    await tap('The stern');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });
});

describe('at the next contact after a viewed record is unpublished', () => {
  async function withdraw() {
    const { phone, wreck, change } = await viewIllustratedWreck();
    await change(wreck, { status: 'draft' });
    restart(phone);
    return phone;
  }

  test('its text leaves the phone', async () => {
    const phone = await withdraw();

    await waitFor(() => expect(storedTextOn(phone)).not.toContain('Blew up in action.'));
  });

  test('its images leave the phone', async () => {
    const phone = await withdraw();

    await waitFor(() => expect(imagesOn(phone)).toEqual([]));
  });

  test("its title leaves the phone's copy of a record that links to it", async () => {
    const { api, publish, change } = await startArchive();
    const wreck = await publish();
    const expedition = await publish({
      type: 'expedition',
      title: 'Secret dive',
      wreckIds: [wreck.id],
    });
    const { phone } = await readAsResearcher(api, wreck);
    await change(expedition, { status: 'draft' });

    restart(phone);

    await waitFor(() => expect(storedTextOn(phone)).not.toContain('Secret dive'));
  });
});
