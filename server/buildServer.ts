import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { limits } from '@lagan/domain/limits';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { linkPageRoutes } from './accounts/pages/routes';
import { profileRoutes } from './accounts/profileRoutes';
import { accountRoutes } from './accounts/routes';
import { archiveRoutes } from './archive/routes';
import type { Backend } from './Backend';
import { caseRoutes } from './cases/routes';
import { exportRoutes } from './exports/routes';
import { enforceAccess } from './http/access';
import { addBackground } from './http/background';
import { createErrorHandler, refuseUnknownRoute } from './http/errors';
import { healthRoutes } from './http/healthRoutes';
import { loggerOptions, type LogStream } from './http/logging';
import { describeRoutes, openApiRoutes } from './http/openApi';
import { importRoutes } from './imports/routes';
import { mediaRoutes } from './media/routes';

// A phone that loses its signal in mid-upload never says so.
const longestSilenceMs = 5 * 60 * 1000;

interface ServerOptions {
  /** Without one, nothing is logged. */
  logStream?: LogStream;
  trustProxy?: FastifyServerOptions['trustProxy'];
}

export function buildServer(backend: Backend, options: ServerOptions = {}): FastifyInstance {
  const handleError = createErrorHandler(backend);
  const server = Fastify({
    logger: options.logStream && loggerOptions(options.logStream),
    trustProxy: options.trustProxy,
    bodyLimit: limits.requestBytes,
    connectionTimeout: longestSilenceMs,
    frameworkErrors: handleError,
    // Fastify's own 503 has another shape than our errors, so late requests are served instead.
    return503OnClosing: false,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(refuseUnknownRoute);
  addBackground(server);

  server.register(helmet, {
    // Upgrading would break the mail links' forms wherever they are served over plain http.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  server.register(compress, { globalDecompression: false });

  server.register(linkPageRoutes, backend);
  server.register(
    async api => {
      enforceAccess(api, backend);
      describeRoutes(api, backend.publicUrl);
      api.register(openApiRoutes);
      api.register(healthRoutes, backend);
      api.register(accountRoutes, backend);
      api.register(profileRoutes, backend);
      api.register(archiveRoutes, backend);
      api.register(caseRoutes, backend);
      api.register(exportRoutes, backend);
      api.register(mediaRoutes, backend);
      api.register(importRoutes, backend);
    },
    { prefix: '/v1' },
  );
  return server;
}
