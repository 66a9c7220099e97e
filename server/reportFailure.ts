import { Refusal } from './http/Refusal';

function describeFailure(error: unknown): string | undefined {
  if (error instanceof Refusal) {
    return error.message;
  }
  // An error's other fields can quote a database row, or an address with its password.
  return error instanceof Error ? error.stack : String(error);
}

/** How a command ends badly: a refusal is one plain message, and a fault has its stack. */
export function reportFailure(error: unknown) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
