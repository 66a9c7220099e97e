import type { Changes } from '@lagan/domain/cases/sync';
import { createMemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { createApi } from '../../../src/services/api/Api';
import { createCaseBook } from '../../../src/services/cases/caseBook';
import { startSyncing } from '../../../src/services/cases/syncSchedule';
import { watchConnection } from '../../../src/services/connection';
import { addingCase } from './testPhone';

const noChanges: Changes = {
  items: [],
  deleted: [],
  cursor: null,
  isFromStart: true,
  hasMore: false,
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const waitSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1_000);

/** `attempts` holds the second at which each request left. Every sync here makes only one. */
async function startSchedule({ status }: { status: number }) {
  const reply = { status, body: JSON.stringify(noChanges) };
  const phone = createMemoryPhone({ send: async () => reply, sendBytes: jest.fn() });
  const attempts: number[] = [];
  const api = createApi({
    send(request) {
      attempts.push(Date.now() / 1_000);
      return phone.device.http.send(request);
    },
  });
  const book = createCaseBook({ api, storage: phone.storage, now: () => new Date() });
  const sync = startSyncing(book, watchConnection(phone.device));
  await waitSeconds(1);
  return { phone, book, sync, reply, attempts };
}

test('syncs at the start, and then rests', async () => {
  const { attempts } = await startSchedule({ status: 200 });

  await waitSeconds(600);

  expect(attempts).toEqual([0]);
});

test('syncs after an edit', async () => {
  const { book, attempts } = await startSchedule({ status: 200 });

  await book.save(addingCase('Cádiz'));
  await waitSeconds(1);

  expect(attempts).toEqual([0, 1]);
});

test('syncs on reconnect', async () => {
  const { phone, attempts } = await startSchedule({ status: 200 });

  phone.goOffline();
  phone.goOnline();
  await waitSeconds(1);

  expect(attempts).toEqual([0, 1]);
});

test('syncs on return to the app', async () => {
  const { phone, attempts } = await startSchedule({ status: 200 });

  phone.returnToApp();
  await waitSeconds(1);

  expect(attempts).toEqual([0, 1]);
});

test('backs off, doubling its wait up to two minutes', async () => {
  const { attempts } = await startSchedule({ status: 500 });

  await waitSeconds(400);

  expect(attempts).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

test('a success starts the back-off afresh', async () => {
  const { sync, reply, attempts } = await startSchedule({ status: 500 });
  reply.status = 200;
  await waitSeconds(99);

  reply.status = 500;
  await sync.now();
  await waitSeconds(3);

  expect(attempts).toEqual([0, 2, 100, 102]);
});

test('stops retrying while there is no signal', async () => {
  const { phone, attempts } = await startSchedule({ status: 500 });

  phone.goOffline();
  await waitSeconds(600);

  expect(attempts).toEqual([0, 2]);
});

test('does nothing once it is stopped', async () => {
  const { phone, sync, attempts } = await startSchedule({ status: 500 });

  sync.stop();
  phone.returnToApp();
  await waitSeconds(600);

  expect(attempts).toEqual([0]);
});
