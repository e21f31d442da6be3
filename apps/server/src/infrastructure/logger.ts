import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export type { Logger };

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  stackFrames?: string[];
  cause?: LoggedError;
}

/** Omits messages: those of the database and SMTP drivers quote values such as e-mail addresses. */
export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    // The stack starts with the message, in which a quoted value can look like a frame.
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** Logs the route pattern instead of the URL, which may hold a position, a search text or a code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response): object => ({
    method: request.method,
    route: request.route?.path.toString(),
    status: response.statusCode,
  });
  return pinoHttp<Request, Response>({
    logger,
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('x-request-id', requestId);
      return requestId;
    },
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    customSuccessObject: (request, response, { responseTime }) => ({
      ...describeRequest(request, response),
      responseTime,
    }),
    customErrorObject: describeRequest,
  });
}
