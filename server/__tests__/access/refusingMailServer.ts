import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Runs, for the suite, a mail server that refuses every login. Gives a way to get its port. */
export function refusingMailServer(): () => number {
  const server = createServer(socket => {
    socket.write('220 Ready\r\n');
    socket.on('error', () => socket.destroy());
    socket.on('data', command => {
      if (String(command).startsWith('EHLO')) {
        socket.write('250-Hello\r\n250 AUTH PLAIN\r\n');
      } else {
        socket.end('535 Wrong login\r\n');
      }
    });
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  return () => (server.address() as AddressInfo).port;
}
