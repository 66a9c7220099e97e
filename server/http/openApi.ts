import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorBodySchema, errorStatuses } from '@lagan/domain/errors';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../package.json';
import { accessOf, type Access } from './access';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Describes what the handler streams, which Fastify therefore cannot check. */
    streamed?: FastifySchema;
  }
}

const audiences: Record<Access, string> = {
  guest: 'Open to anyone.',
  user: 'For any signed-in user.',
  verified: 'For users with a verified email.',
  curator: 'For curators only.',
};

const errorCodes = Object.entries(errorStatuses).map(([code, status]) => `${code} (${status})`);
const errorResponse = errorBodySchema.describe(
  `An error. Its code is one of ${errorCodes.join(', ')}.`,
);

const describeRoute: SwaggerTransform = context => {
  const { config = {} } = context.route;
  const access = accessOf(config);
  const schema = { ...context.schema, ...config.streamed };
  return jsonSchemaTransform({
    ...context,
    schema: {
      ...schema,
      description: audiences[access],
      security: access === 'guest' ? [] : [{ session: [] }],
      response: Object.assign({ default: errorResponse }, schema.response),
    },
  });
};

/** Describes each route that is registered on this server afterwards. */
export function describeRoutes(server: FastifyInstance, publicUrl: string) {
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lagan', version },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          session: {
            type: 'http',
            scheme: 'bearer',
            description: 'The token from sign-in or sign-up.',
          },
        },
      },
    },
    stripBasePath: false,
    transform: describeRoute,
  });
}

export const openApiRoutes: FastifyPluginAsync = async server => {
  server.get(
    '/openapi.json',
    {
      config: { access: 'guest' },
      schema: { summary: 'Read this description', response: { 200: z.looseObject({}) } },
    },
    async () => server.swagger(),
  );
};
