import { pageQuerySchema } from '@halal/contracts/common';
import { createRecommendationBodySchema } from '@halal/contracts/recommendations';
import { HOUR_MS } from '@halal/domain/time';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseIdempotencyKey } from '../../infrastructure/idempotency.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { createRecommendation, listRecommendations } from './service.ts';

const RECOMMENDATIONS_PER_USER: RateLimit = { name: 'recommendations-per-user', maxCount: 20, windowMs: HOUR_MS };

export function createRecommendationsRouter(context: Context): Router {
  const router = Router();

  router.post('/recommendations', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = parseInput(createRecommendationBodySchema, request.body);
    const idempotencyKey = parseIdempotencyKey(request);
    await consumeRateLimit(context, RECOMMENDATIONS_PER_USER, user.id);
    response.status(201).json(await createRecommendation(context, user.id, body, idempotencyKey));
  });

  router.get('/recommendations', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listRecommendations(context, user.id, cursor));
  });

  return router;
}
