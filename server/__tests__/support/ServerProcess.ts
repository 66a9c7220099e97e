import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { until } from './until';

const host = '127.0.0.1';

/** The server as an operator runs it. */
export class ServerProcess {
  url = '';
  private child?: ChildProcess;
  private ended?: Promise<unknown>;
  private output = '';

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
    this.ended = once(child, 'close');
    this.output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (this.output += chunk));
    }
    await this.untilLogged('Server listening');
  }

  async untilLogged(text: string) {
    await until(() => this.output.includes(text) || this.child?.stderr?.closed === true);
    if (!this.output.includes(text)) {
      throw new Error(`The server ended: ${this.output}`);
    }
  }

  /** Gives the exit code. */
  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    this.child?.kill(signal);
    await this.ended;
    return this.child?.exitCode;
  }
}
