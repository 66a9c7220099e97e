import proxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import { fastify } from 'fastify';
import { localUrl, LOOPBACK, type Ports } from '../../dev/services/services';
import { previewBuildFolder } from './buildPreview';

/** `vite preview` runs once for a project, and each journey needs a server in front of its API. */
export async function servePreview(ports: Pick<Ports, 'api' | 'preview'>) {
  const server = fastify({ forceCloseConnections: true });
  server.register(staticFiles, { root: previewBuildFolder });
  server.register(proxy, { upstream: localUrl(ports.api), prefix: '/v1', rewritePrefix: '/v1' });
  await server.listen({ host: LOOPBACK, port: ports.preview });
  return { close: () => server.close() };
}
