import type { Http } from '../../../src/device/Http';

export const PROXY_GOT_NO_ANSWER = 502;

/** Requests go to Vite, which passes them on to the API. */
export const http: Http = {
  async send({ path, ...request }) {
    const response = await fetch(path, request);
    if (response.status === PROXY_GOT_NO_ANSWER) {
      throw new Error('The API did not answer.');
    }
    return { status: response.status, body: await response.text() };
  },
};
