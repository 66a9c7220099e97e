import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { createFakeApi } from '../../../dev/fake-api/createFakeApi';
import { routesInTable } from './accessTable';

async function listRegisteredRoutes(): Promise<string[]> {
  const routes = new Set<string>();

  function watchRoutes(message: unknown) {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify gives each GET a HEAD, which has the same hooks and handler.
      routes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
    });
  }

  // Fastify announces a new server on this channel, before any route can be added to it.
  subscribe('fastify.initialization', watchRoutes);
  const { server } = await createFakeApi();
  unsubscribe('fastify.initialization', watchRoutes);

  await server.ready();
  await server.close();
  return [...routes];
}

test('the access table lists exactly the routes that the server registers', async () => {
  const registered = await listRegisteredRoutes();

  expect(routesInTable.toSorted()).toEqual(registered.toSorted());
});
