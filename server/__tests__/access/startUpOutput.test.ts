import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { format } from 'node:util';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../../dev/database';
import { reportFailure } from '../../reportFailure';
import { refusingMailServer } from './refusingMailServer';

describe('a failed start is explained without the password', () => {
  const getTakenPort = refusingMailServer();
  let database: ThrowawayDatabase;
  let mediaFolder: string;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    mediaFolder = await mkdtemp(join(tmpdir(), 'lagan-media-'));
  });

  afterAll(async () => {
    await database.drop();
    await rm(mediaFolder, { recursive: true });
  });

  /** Its port is taken, so the server ends at its last step if nothing stops it sooner. */
  function outputOfServer(settings: Record<string, string>): Promise<string> {
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: `smtp://127.0.0.1:${getTakenPort()}`,
      MAIL_FROM: 'lagan@example.org',
      PUBLIC_URL: 'https://lagan.test',
      MEDIA_DIR: mediaFolder,
      HOST: '127.0.0.1',
      PORT: String(getTakenPort()),
      ...settings,
    };
    const command = ['--import=tsx', 'server/main.ts'];
    return new Promise(resolve => {
      execFile(process.execPath, command, { env }, (_error, stdout, stderr) =>
        resolve(stdout + stderr),
      );
    });
  }

  test.each([
    ['DATABASE_URL', 'names no PostgreSQL server', 'postgres://lagan:binnacle9', 'Cannot connect'],
    ['DATABASE_URL', 'has a bare # in it', 'postgres://lagan:binnacle#9', 'DATABASE_URL'],
    ['DATABASE_URL', 'has the wrong scheme', 'mysql://lagan:binnacle9', 'DATABASE_URL must'],
    ['SMTP_URL', 'has a bare # in it', 'smtp://lagan:binnacle#9', 'SMTP_URL must'],
    ['SMTP_URL', 'is right, but the port is taken', 'smtp://lagan:binnacle9', 'EADDRINUSE'],
  ])('when %s %s', async (name, _fault, login, reason) => {
    const output = await outputOfServer({ [name]: `${login}@127.0.0.1:${getTakenPort()}` });

    expect(output).toContain(reason);
    expect(output).not.toContain('binnacle');
  });
});

test("a command's fault is printed without the row that PostgreSQL quotes", () => {
  const print = jest.spyOn(console, 'error').mockImplementation(() => {});
  reportFailure(Object.assign(new Error('Check failed'), { detail: 'Failing row has binnacle9' }));
  process.exitCode = 0;

  const output = format(...print.mock.calls.flat());
  expect(output).toContain('Check failed');
  expect(output).not.toContain('binnacle9');
});
