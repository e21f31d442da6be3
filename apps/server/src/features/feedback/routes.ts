import { createFeedbackBodySchema } from '@halal/contracts/feedback';
import { HOUR_MS } from '@halal/domain/time';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseIdempotencyKey } from '../../infrastructure/idempotency.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { createFeedback } from './service.ts';

const FEEDBACK_PER_USER: RateLimit = { name: 'feedback-per-user', maxCount: 20, windowMs: HOUR_MS };

export function createFeedbackRouter(context: Context): Router {
  const router = Router();

  router.post('/feedback', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = parseInput(createFeedbackBodySchema, request.body);
    const idempotencyKey = parseIdempotencyKey(request);
    await consumeRateLimit(context, FEEDBACK_PER_USER, user.id);
    await createFeedback(context, user.id, body, idempotencyKey);
    response.status(204).end();
  });

  return router;
}
