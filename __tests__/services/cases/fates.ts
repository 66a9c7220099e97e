import type { HttpResponse } from '../../../src/device/Http';

/** What becomes of one request. */
export type Fate = (deliver: () => Promise<HttpResponse>) => Promise<HttpResponse>;

export const delivered: Fate = deliver => deliver();

export const requestLost: Fate = () => Promise.reject(new TypeError('Network request failed'));

export const replyLost: Fate = async deliver => {
  await deliver();
  return requestLost(deliver);
};

/** The server answers at once, and its reply arrives only after `meanwhile` has happened. */
export function replyAfter(meanwhile: () => Promise<unknown>): Fate {
  return async deliver => {
    const response = await deliver();
    await meanwhile();
    return response;
  };
}
