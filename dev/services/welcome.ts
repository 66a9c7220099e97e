import { networkInterfaces } from 'node:os';
import { testLogins } from '../testLogins';
import { apiLogFile, localUrl, type Ports } from './services';

function networkUrl(port: number): string {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  return network ? `http://${network.address}:${port}` : 'none, as this computer has no network';
}

function withoutPassword(databaseUrl: string): string {
  return databaseUrl.replace(/(\/\/[^:/]*:).*@/, '$1PASSWORD@');
}

export function welcome(ports: Ports & { metro: number }, databaseUrl: string, dataFolder: string) {
  const { curator, researcher } = testLogins;
  return `
Lagan is running. Ctrl-C stops it.

  Preview           ${localUrl(ports.preview)}
  Mailbox           ${localUrl(ports.mailbox)}
  Metro             ${localUrl(ports.metro)}
  API               ${localUrl(ports.api)}
  API from a phone  ${networkUrl(ports.api)}
  API log           ${apiLogFile(dataFolder)}
  Database          ${withoutPassword(databaseUrl)}

  Curator           ${curator.email} / ${curator.password}
  Researcher        ${researcher.email} / ${researcher.password}
`;
}
