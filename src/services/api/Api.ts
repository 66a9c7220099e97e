import type { Http, HttpRequest } from '../../device/Http';
import { ApiError } from './ApiError';
import { addressTo, requireSuccess, type Bearer } from './protocol';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Paths are relative to `/v1/`. Every failure is an `ApiError`. */
export interface Api {
  get<Answer>(path: string): Promise<Answer>;
  getText(path: string): Promise<string>;
  send<Answer = void>(method: HttpRequest['method'], path: string, body?: object): Promise<Answer>;
}

function parseAnswer<Answer>(text: string): Answer {
  try {
    return JSON.parse(text || 'null');
  } catch {
    // A harbour's Wi-Fi portal answers every request with its own web page.
    throw new ApiError('unreachable');
  }
}

export function createApi(http: Http, bearer?: Bearer, timeoutMs = REQUEST_TIMEOUT_MS): Api {
  async function exchange(method: HttpRequest['method'], path: string, body?: object) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const address = addressTo(path, bearer);
    try {
      return await http.send({
        method,
        path: address.path,
        headers: {
          ...address.headers,
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
    } catch {
      throw new ApiError(controller.signal.aborted ? 'timedOut' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestText(method: HttpRequest['method'], path: string, body?: object) {
    const response = await exchange(method, path, body);
    requireSuccess(response, bearer);
    return response.body;
  }

  return {
    get: async path => parseAnswer(await requestText('GET', path)),
    getText: path => requestText('GET', path),
    send: async (method, path, body) => parseAnswer(await requestText(method, path, body)),
  };
}
