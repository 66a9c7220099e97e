import type { ErrorBody } from '@lagan/domain/errors';

/** `failed` is the server's own fault. `refused` is its answer to what we asked. */
export type FailureKind = 'unreachable' | 'timedOut' | 'failed' | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly refusal?: ErrorBody,
  ) {
    super(refusal?.message ?? kind);
  }
}

export function refusalIn(error: unknown): ErrorBody | undefined {
  return error instanceof ApiError ? error.refusal : undefined;
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unreachable';
}
