import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../../dev/database';
import { ada } from '../support/auth';

let database: ThrowawayDatabase;
let server: ChildProcessWithoutNullStreams;
let url: string;

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  listener.close();
  return port;
}

function logged(text: string) {
  return new Promise<void>((resolve, reject) => {
    server.stdout.on('data', chunk => String(chunk).includes(text) && resolve());
    server.once('close', () => reject(new Error(`The server ended: ${server.stderr.read()}`)));
  });
}

beforeEach(async () => {
  database = await createThrowawayDatabase();
  const port = await freePort();
  url = `http://127.0.0.1:${port}`;
  server = spawn(process.execPath, ['--import=tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'lagan@example.org',
      PUBLIC_URL: url,
      MEDIA_DIR: 'unused',
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  });
  await logged('Server listening');
});

afterEach(async () => {
  server.kill('SIGKILL');
  await database.drop();
});

test('on SIGTERM the server finishes its open request, then exits cleanly', async () => {
  const headers = { 'content-type': 'application/json' };
  const signIn = request(`${url}/v1/auth/sign-in`, { method: 'POST', headers });
  signIn.flushHeaders();
  await logged('incoming request');

  server.kill('SIGTERM');
  await logged('Shutting down');
  signIn.end(JSON.stringify(ada));
  const [[response], [exitCode]] = await Promise.all([
    once(signIn, 'response'),
    once(server, 'exit'),
  ]);

  expect(response.statusCode).toBe(401);
  expect(exitCode).toBe(0);
});
