import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDeletedUserViolation, isTransientDatabaseError } from './database-errors.ts';
import { ConflictError, HttpError, ServiceUnavailableError } from './http-errors.ts';
import type { Logger } from './logger.ts';

/** The shape of the 4xx errors that Express and its body parser throw. */
const expressClientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isTransientDatabaseError(error)) {
    return new ServiceUnavailableError('database_unavailable', 'The database is unavailable; retry the request', error);
  }
  if (isDeletedUserViolation(error)) {
    return new ConflictError('account_deleted', 'An account that the request refers to has just been deleted');
  }

  const clientError = expressClientErrorSchema.safeParse(error).data;
  if (!clientError) return new HttpError(500, 'internal_error', 'Internal server error', { cause: error });
  if (clientError.status === 413) {
    return new HttpError(413, 'body_too_large', `Request body exceeds the limit of ${clientError.limit} bytes`);
  }
  return new HttpError(clientError.status, 'invalid_request', clientError.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, cause } = toHttpError(error);
    if (status >= 500) logger.error({ err: cause, requestId: request.id, code }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(status).json({ error: { code, message } });
  };
}
