import type { FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

const tokenPattern = /[0-9a-f]{64,}/g;
const passwordHashPattern = /\$argon2[\w$=,+/]+/g;

/** A mangled link, a spam filter's refusal and a database's message can each quote a secret. */
function hideSecrets(line: string): string {
  return line.replace(tokenPattern, '[Redacted]').replace(passwordHashPattern, '[Redacted]');
}

export function loggerOptions(stream: LogStream) {
  return {
    stream,
    hooks: { streamWrite: hideSecrets },
    // PostgreSQL quotes a refused row here, password hash and all.
    redact: ['err.detail'],
    serializers: {
      // The query is left out, because mail links carry their token in it.
      req: ({ method, url, ip }: FastifyRequest) => ({
        method,
        url: url.split('?')[0],
        remoteAddress: ip,
      }),
    },
  };
}
