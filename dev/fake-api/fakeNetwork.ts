import { errorStatuses, type ErrorBody } from '@lagan/domain/errors';
import type { FastifyInstance } from 'fastify';
import type { Http, HttpRequest, HttpResponse } from '../../src/device/Http';

/** With 'lost-reply' the server does the work, and its answer never arrives. */
type Failure = number | 'unreachable' | 'lost-reply' | null;

interface BytesRequest extends Omit<HttpRequest, 'body'> {
  body?: string | Buffer;
}

export interface FakeHttp extends Http {
  /** Carries uploads and downloads, under the same switches as `send`. */
  sendBytes(request: BytesRequest): Promise<{ status: number; body: Buffer }>;
}

export interface FakeNetwork {
  http: FakeHttp;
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

function failedResponse(status: number) {
  // The last match makes a 401 'signed_out' rather than 'wrong_credentials'.
  const match = Object.entries(errorStatuses).findLast(([, each]) => each === status);
  const error: ErrorBody = {
    code: match?.[0] ?? 'server_error',
    message: `The server answered ${status}.`,
  };
  return { status, body: Buffer.from(JSON.stringify(error)) };
}

export function createFakeNetwork(server: FastifyInstance): FakeNetwork {
  const switches: { failure: Failure; delayMs: number } = { failure: null, delayMs: 0 };

  async function sendBytes({ method, path, headers, body, signal }: BytesRequest) {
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
    return { status: response.statusCode, body: response.rawPayload };
  }

  async function send(request: HttpRequest): Promise<HttpResponse> {
    const { status, body } = await sendBytes(request);
    return { status, body: body.toString() };
  }

  return {
    http: { send, sendBytes },
    failWith(failure) {
      switches.failure = failure;
    },
    delayBy(milliseconds) {
      switches.delayMs = milliseconds;
    },
  };
}
