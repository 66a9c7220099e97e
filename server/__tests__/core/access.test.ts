import Fastify from 'fastify';
import { createAccount } from '../../../dev/fake-api/accounts';
import { createFakeApi } from '../../../dev/fake-api/createFakeApi';
import { enforceAccess } from '../../http/access';
import { createErrorHandler } from '../../http/errors';
import { request } from '../support/request';

test.each([
  ['guest', 'guest', 'allowed'],
  [undefined, 'guest', 'signed_out'],
  [undefined, 'unverified', 'allowed'],
  ['verified', 'unverified', 'unverified'],
  ['verified', 'researcher', 'allowed'],
  ['curator', 'guest', 'signed_out'],
  ['curator', 'researcher', 'curators_only'],
  ['curator', 'curator', 'allowed'],
] as const)('a route with access %s answers the role %s with %s', async (access, role, code) => {
  const api = await createFakeApi();
  const account = role === 'guest' ? undefined : await createAccount(api, { role });
  const server = Fastify().setErrorHandler(createErrorHandler(api.backend));
  enforceAccess(server, api.backend);
  server.get('/', { config: { access } }, async () => ({ code: 'allowed' }));

  const { body } = await request({ server }, 'GET', '/', { token: account?.token });

  expect(body.code).toBe(code);
});
