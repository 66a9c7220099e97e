import { Refusal } from './http/Refusal';

/** How a command ends badly: a refusal is one plain message, and a fault has its stack. */
export function reportFailure(error: unknown) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}
