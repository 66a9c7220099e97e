import type { User } from '@lagan/domain/accounts';
import type { FastifyContextConfig, FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../accounts/sessions';
import type { Backend } from '../Backend';
import { Refusal } from './Refusal';

export type Access = 'guest' | 'user' | 'verified' | 'curator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The default is any signed-in user. */
    access?: Access;
  }

  interface FastifyRequest {
    /** Not set on routes that are open to guests. */
    user: User;
  }
}

export function accessOf(config: FastifyContextConfig): Access {
  return config.access ?? 'user';
}

export function bearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new Refusal('signed_out', 'Sign in to continue.');
  }
  return token;
}

export function requireCurator(user: User) {
  if (!user.isCurator) {
    throw new Refusal('curators_only', 'Only curators can do this.');
  }
}

/** Checks each route's `access` before its body is read. */
export function enforceAccess(server: FastifyInstance, backend: Backend) {
  server.decorateRequest('user');
  server.addHook('onRequest', async request => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'guest') {
      return;
    }
    request.user = await authenticate(backend, bearerToken(request));
    if (access === 'verified' && !request.user.emailVerified) {
      throw new Refusal('unverified', 'Verify your email address first.');
    }
    if (access === 'curator') {
      requireCurator(request.user);
    }
  });
}
