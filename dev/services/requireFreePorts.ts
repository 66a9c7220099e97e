import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK } from './services';

// macOS lets one program listen on every address and another on loopback, so both are tried.
const hosts = ['0.0.0.0', LOOPBACK];

async function canListen(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePorts(portsByUse: Record<string, number>): Promise<void> {
  for (const [use, port] of Object.entries(portsByUse)) {
    for (const host of hosts) {
      if (!(await canListen(port, host))) {
        throw new Error(
          `Port ${port} (${use}) is in use, perhaps by another "npm run dev". ` +
            'Stop that program and try again.',
        );
      }
    }
  }
}
