import type { Http } from '../device/Http';

export function createHttp(apiUrl: string): Http {
  return {
    async send({ path, ...request }) {
      const response = await fetch(apiUrl + path, request);
      return { status: response.status, body: await response.text() };
    },
  };
}
