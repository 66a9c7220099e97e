import { errorStatuses, type ErrorBody } from '@lagan/domain/errors';
import type { FastifyInstance } from 'fastify';
import type { Http, HttpRequest, HttpResponse } from '../../src/device/Http';

/** With 'lost-reply' the server does the work, and its answer never arrives. */
type Failure = number | 'unreachable' | 'lost-reply' | null;

export interface FakeNetwork {
  http: Http;
  /** Fails every request from now on, until it is given null. */
  failWith(failure: Failure): void;
  delayBy(milliseconds: number): void;
}

// Uses the global timer, which a test's fake timers can move.
function waitUnlessAborted(milliseconds: number, signal: HttpRequest['signal']) {
  return new Promise<void>(resolve => {
    const timer = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function throwIfAborted(signal: HttpRequest['signal']) {
  if (signal.aborted) {
    throw new Error('Aborted');
  }
}

function failedResponse(status: number): HttpResponse {
  // The last match makes a 401 'signed_out' rather than 'wrong_credentials'.
  const match = Object.entries(errorStatuses).findLast(([, each]) => each === status);
  const error: ErrorBody = {
    code: match?.[0] ?? 'server_error',
    message: `The server answered ${status}.`,
  };
  return { status, body: JSON.stringify(error) };
}

export function createFakeNetwork(server: FastifyInstance): FakeNetwork {
  const switches: { failure: Failure; delayMs: number } = { failure: null, delayMs: 0 };

  async function send({ method, path, headers, body, signal }: HttpRequest) {
    const { failure, delayMs } = switches;
    if (delayMs > 0 && !signal.aborted) {
      await waitUnlessAborted(delayMs, signal);
    }
    throwIfAborted(signal);
    if (failure === 'unreachable') {
      throw new TypeError('Network request failed');
    }
    if (typeof failure === 'number') {
      return failedResponse(failure);
    }

    const response = await server.inject({ method, url: path, headers, payload: body });
    throwIfAborted(signal);
    if (failure === 'lost-reply') {
      throw new TypeError('Network request failed');
    }
    return { status: response.statusCode, body: response.body };
  }

  return {
    http: { send },
    failWith(failure) {
      switches.failure = failure;
    },
    delayBy(milliseconds) {
      switches.delayMs = milliseconds;
    },
  };
}
