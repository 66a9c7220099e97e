import type { InjectOptions } from 'fastify';
import { z } from 'zod';
import type { TestAccount } from '../../../dev/fake-api/accounts';
import type { TestApi } from '../support/describeApi';
import { waitOutRateLimits, type Accounts, type Role } from './roles';

const methodSchema = z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']);

export interface Scene extends Accounts {
  api: TestApi;
  /** A guest has no account, and quotes the owner's email and password. */
  caller: TestAccount;
}

interface RequestParts extends Pick<InjectOptions, 'query' | 'headers' | 'body'> {
  /** Fills in the parameter of the route's path. */
  id?: string;
}

/** Makes whatever a valid request needs, and gives that request's parts. */
export type Prepare = (scene: Scene) => RequestParts | Promise<RequestParts>;

/** Calls a route such as `GET /v1/records/:id`, and waits for the work that it sets off. */
export async function callRoute(
  { server }: TestApi,
  account: TestAccount | null,
  route: string,
  { id = '', headers, ...parts }: RequestParts = {},
) {
  const [method, path] = route.split(' ');
  const response = await server.inject({
    ...parts,
    method: methodSchema.parse(method),
    url: path.replace(/:\w+/, id),
    headers: account ? { ...headers, authorization: `Bearer ${account.token}` } : headers,
  });
  await server.background.finished();
  return response;
}

export async function callAs(
  api: TestApi,
  accounts: Accounts,
  role: Role,
  route: string,
  prepare?: Prepare,
) {
  waitOutRateLimits(api);
  const account = role === 'guest' ? null : accounts[role];
  const parts = await prepare?.({ ...accounts, api, caller: account ?? accounts.owner });
  return callRoute(api, account, route, parts);
}

/** A set-up that failed quietly would let a test pass on a 404 for the wrong reason. */
export async function setUp(...call: Parameters<typeof callRoute>) {
  const response = await callRoute(...call);
  if (response.statusCode >= 400) {
    throw new Error(`A request of the set-up was refused: ${response.body}`);
  }
  return response;
}
