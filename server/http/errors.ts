import { errorStatuses, type ErrorBody } from '@lagan/domain/errors';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import type { Backend } from '../Backend';
import { Refusal } from './Refusal';

const notFound = () => new Refusal('not_found', 'There is nothing at this address.');
const unreadable = () => new Refusal('invalid', 'The request could not be read.');

export const unavailable = () =>
  new Refusal('unavailable', 'Lagan is unavailable right now. Try again in a moment.');

function invalidFields(issues: FastifySchemaValidationError[]): Refusal {
  const fields: Record<string, string> = {};
  for (const { instancePath, message } of issues) {
    const dottedPath = instancePath.slice(1).replaceAll('/', '.');
    if (dottedPath && message) {
      fields[dottedPath] ??= message;
    }
  }
  const [firstMessage] = Object.values(fields);
  return firstMessage ? new Refusal('invalid', firstMessage, fields) : unreadable();
}

function explainBadRequest(error: FastifyError): Refusal {
  if (error.validationContext === 'params' || error.statusCode === 414) {
    return notFound();
  }
  if (error.validation) {
    return invalidFields(error.validation);
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large', 'That is too large to send.');
  }
  return unreadable();
}

/** Decides what the caller is told. The details of a fault go only to the log. */
export async function explainError(
  backend: Backend,
  error: FastifyError,
  request: FastifyRequest,
): Promise<Refusal> {
  if (error instanceof Refusal) {
    if (error.cause) {
      request.log.error(error.cause, error.message);
    }
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    return explainBadRequest(error);
  }
  request.log.error(error, 'Request failed');
  return (await backend.checkHealth())
    ? new Refusal('server_error', 'Something went wrong on our side. Try again.')
    : unavailable();
}

export function createErrorHandler(backend: Backend) {
  return async (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const { code, message, fields } = await explainError(backend, error, request);
    const body: ErrorBody = { code, message, fields };
    return reply.code(errorStatuses[code]).send(body);
  };
}

export async function refuseUnknownRoute(): Promise<never> {
  throw notFound();
}
