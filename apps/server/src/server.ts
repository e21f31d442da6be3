import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createConsoleRouter } from './features/console/routes.ts';
import type { Context } from './infrastructure/context.ts';
import { createErrorHandler } from './infrastructure/error-handler.ts';
import { NotFoundError } from './infrastructure/http-errors.ts';
import { createRequestLogger } from './infrastructure/logger.ts';
import { createApiRouters } from './routes.ts';

const MAX_JSON_BODY_BYTES = 100_000;
const CORS_MAX_AGE_SECONDS = 3600;

export function createServer(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Credentials are bearer tokens, never cookies, so a foreign origin gains nothing by calling the API.
  app.use(cors({ maxAge: CORS_MAX_AGE_SECONDS }));
  app.use((_request, response, next) => {
    response.set('cache-control', 'no-store');
    next();
  });
  // A callback's signature covers its exact bytes.
  app.use('/callbacks', express.raw({ type: () => true, limit: MAX_JSON_BODY_BYTES }));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  app.use(createApiRouters(context));
  app.use(createConsoleRouter());
  app.use((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
