import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../../dev/database';
import { ada } from '../support/auth';
import { ServerProcess } from '../support/ServerProcess';

let database: ThrowawayDatabase;
let mediaFolder: string;
let server: ServerProcess;

beforeEach(async () => {
  database = await createThrowawayDatabase();
  mediaFolder = await mkdtemp(join(tmpdir(), 'lagan-media-'));
  server = new ServerProcess(database.url, mediaFolder);
  await server.start();
});

afterEach(async () => {
  await server.kill();
  await database.drop();
  await rm(mediaFolder, { recursive: true });
});

test('on SIGTERM the server finishes its open request, then exits cleanly', async () => {
  const headers = { 'content-type': 'application/json' };
  const signIn = request(`${server.url}/v1/auth/sign-in`, { method: 'POST', headers });
  signIn.flushHeaders();
  await server.untilLogged('incoming request');

  const exitCode = server.kill('SIGTERM');
  await server.untilLogged('Shutting down');
  const [response] = await once(signIn.end(JSON.stringify(ada)), 'response');

  expect(response.statusCode).toBe(401);
  expect(await exitCode).toBe(0);
});
