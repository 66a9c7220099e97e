import { waitFor } from '@testing-library/react-native';
import { openCuratorsPhone, type CuratorsPhone } from './curatorsPhone';

const FOR_A_MISSING_RECORD = { recordId: '999' };
const LONG_DELAY_MS = 50_000;

let phone: CuratorsPhone;

beforeEach(async () => {
  phone = await openCuratorsPhone();
  await phone.account.sync.now();
});

afterEach(() => phone.account.close());

const uploads = () => phone.account.uploads.state.getState().uploads;

function expectStatuses(...statuses: string[]) {
  return waitFor(() => expect(uploads().map(({ status }) => status)).toEqual(statuses));
}

const expectEmptyQueue = () => expectStatuses();

function expectOnServer(...files: { id: string }[]) {
  return waitFor(async () =>
    expect(await phone.imagesOnServer()).toMatchObject(files.map(({ id }) => ({ id }))),
  );
}

async function queueThatFailsOnce(failure: number | 'unreachable' | 'lost-reply') {
  phone.api.failWith(failure);
  const file = await phone.queueImage();
  await expectStatuses('failed');
  phone.api.failWith(null);
  return file;
}

describe('sending', () => {
  test('a file reaches its record with its fields', async () => {
    const { id } = await phone.queueImage({ caption: 'Señora 🚢' });
    await expectEmptyQueue();

    expect(await phone.imagesOnServer()).toMatchObject([{ id, caption: 'Señora 🚢' }]);
  });

  test('an arrival is announced', async () => {
    const listener = jest.fn();
    phone.account.uploads.onArrival(listener);

    const file = await phone.queueImage();
    await expectEmptyQueue();

    expect(listener.mock.calls).toMatchObject([[{ file }]]);
  });

  test("an arrival deletes the phone's copy", async () => {
    await phone.queueImage();
    await expectEmptyQueue();

    expect(phone.filePaths()).toEqual([]);
  });

  test('one file goes at a time, and shows its progress', async () => {
    phone.api.delayBy(LONG_DELAY_MS);

    await phone.queueImage();
    await phone.queueImage();

    expect(uploads()).toMatchObject([
      { status: 'sending', progress: 0.5 },
      { status: 'waiting', progress: 0 },
    ]);
  });

  test('an upload that cannot be stored is not queued', async () => {
    phone.storage.isFull = true;

    await expect(phone.queueImage()).rejects.toThrow('full');
    expect(uploads()).toEqual([]);
  });
});

describe('offline', () => {
  test('an upload waits, and goes on reconnecting', async () => {
    phone.goOffline();
    const file = await phone.queueImage();
    await expectStatuses('waiting');

    phone.goOnline();

    await expectOnServer(file);
  });

  test('a running upload goes back to waiting', async () => {
    phone.api.delayBy(LONG_DELAY_MS);
    await phone.queueImage();

    phone.goOffline();

    await expectStatuses('waiting');
  });

  test("an upload outlives a restart and the system's clean-up", async () => {
    phone.goOffline();
    const file = await phone.queueImage();

    phone.purgeTemporaryFiles();
    phone.restart();
    phone.goOnline();

    await expectOnServer(file);
  });

  test('uploads keep their order through restarts', async () => {
    phone.goOffline();
    const files = [await phone.queueImage(), await phone.queueImage()];
    phone.restart();
    files.push(await phone.queueImage());

    phone.restart();

    await waitFor(() => expect(uploads().map(({ file }) => file)).toEqual(files));
  });
});

describe('a failure', () => {
  test.each([500, 429, 'unreachable'] as const)(
    '%s is tried again at the next chance',
    async failure => {
      const file = await queueThatFailsOnce(failure);

      phone.returnToApp();

      await expectOnServer(file);
    },
  );

  test('is tried again on request', async () => {
    const file = await queueThatFailsOnce(403);

    await phone.account.uploads.retry(file.id);

    await expectOnServer(file);
  });

  test('after the server took the file still makes one file', async () => {
    const file = await queueThatFailsOnce('lost-reply');

    await phone.account.uploads.retry(file.id);
    await expectEmptyQueue();

    await expectOnServer(file);
  });

  test('with 401 ends the session', async () => {
    await queueThatFailsOnce(401);

    expect(phone.onExpired).toHaveBeenCalled();
  });

  test('with 401 is tried again when the account next opens', async () => {
    const file = await queueThatFailsOnce(401);

    phone.restart();

    await expectOnServer(file);
  });

  test("is not hidden by a Wi-Fi portal's page", async () => {
    jest.spyOn(phone.device.transfers, 'upload').mockResolvedValue({ status: 200, body: '<html>' });

    await phone.queueImage();

    await expectStatuses('failed');
  });
});

describe('a refusal', () => {
  test('holds up no other upload', async () => {
    await phone.queueImage(FOR_A_MISSING_RECORD);

    await expectOnServer(await phone.queueImage());
  });

  test('is not sent again unasked', async () => {
    await queueThatFailsOnce(400);

    phone.returnToApp();

    await expectOnServer(await phone.queueImage());
  });

  test('keeps its reason through a restart', async () => {
    await queueThatFailsOnce(413);

    phone.restart();
    await expectStatuses('failed');

    expect(uploads()[0].error).toMatchObject({ refusal: { code: 'too_large' } });
  });
});

describe('discarding', () => {
  test('leaves no trace of a waiting upload', async () => {
    phone.goOffline();
    const { id } = await phone.queueImage();

    await phone.account.uploads.discard(id);

    expect([...phone.filePaths(), ...phone.storage.entries.keys()].join()).not.toContain(id);
  });

  test('stops a running upload, and lets the next one go', async () => {
    phone.api.delayBy(LONG_DELAY_MS);
    const running = await phone.queueImage();
    const next = await phone.queueImage();
    phone.api.delayBy(0);

    await phone.account.uploads.discard(running.id);

    await expectOnServer(next);
  });
});
