import type { FastifyPluginAsync } from 'fastify';
import type { Backend } from '../Backend';
import { unavailable } from './errors';
import { noContent } from './noContent';

export const healthRoutes: FastifyPluginAsync<Backend> = async (server, backend) => {
  server.get(
    '/health',
    {
      config: { access: 'guest' },
      schema: { summary: 'Check that the server and its database answer', response: noContent },
    },
    async (_request, reply) => {
      if (!(await backend.checkHealth())) {
        throw unavailable();
      }
      return reply.code(204).send();
    },
  );
};
