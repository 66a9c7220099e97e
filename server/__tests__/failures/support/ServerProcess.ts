import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';

const host = '127.0.0.1';

/** The server as an operator runs it. */
export class ServerProcess {
  url = '';
  private child?: ChildProcess;
  private ended?: Promise<unknown>;

  constructor(
    private readonly databaseUrl: string,
    private readonly mediaFolder: string,
  ) {}

  async start() {
    const port = await getPort({ host });
    this.url = `http://${host}:${port}`;
    const child = spawn(process.execPath, ['--import=tsx', 'server/main.ts'], {
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        SMTP_URL: 'smtp://unused.invalid',
        MAIL_FROM: 'lagan@example.org',
        PUBLIC_URL: this.url,
        MEDIA_DIR: this.mediaFolder,
        HOST: host,
        PORT: String(port),
      },
    });
    this.child = child;
    this.ended = once(child, 'exit');
    await new Promise<void>((resolve, reject) => {
      child.stdout.on('data', chunk => String(chunk).includes('Server listening') && resolve());
      child.once('exit', () => reject(new Error(`The server ended: ${child.stderr.read()}`)));
    });
  }

  async kill() {
    this.child?.kill('SIGKILL');
    await this.ended;
  }
}
