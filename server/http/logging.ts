import type { FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

export function loggerOptions(stream: LogStream) {
  return {
    stream,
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
