import type { LocalApi } from '../../../dev/fake-api/createFakeApi';

interface RequestOptions {
  token?: string;
  body?: object;
  /** The caller's IP address. */
  from?: string;
}

export async function request(
  { server }: Pick<LocalApi, 'server'>,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  { token, body, from }: RequestOptions = {},
) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const response = await server.inject({ method, url, headers, body, remoteAddress: from });
  return {
    status: response.statusCode,
    headers: response.headers,
    body: response.body ? response.json() : undefined,
  };
}
