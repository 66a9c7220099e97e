import type { ErrorCode } from '@lagan/domain/errors';

/** A request that the rules turn down. Its message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}
