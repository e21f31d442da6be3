import {
  acceptRecommendationBodySchema,
  markDuplicateBodySchema,
  recommendationQuerySchema,
  rejectRecommendationBodySchema,
} from '@halal/contracts/admin-recommendations';
import { idParamsSchema } from '@halal/contracts/common';
import { Router, type Request } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { getAdminRecommendation, listAdminRecommendations } from './admin-queries.ts';
import { acceptRecommendation, markDuplicate, rejectRecommendation, type DecisionTarget } from './decisions.ts';

async function authorizeDecision(context: Context, request: Request): Promise<DecisionTarget> {
  const admin = await authenticateAdmin(context, request);
  return { adminId: admin.id, recommendationId: parseInput(idParamsSchema, request.params).id };
}

export function createRecommendationsAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/recommendations', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await listAdminRecommendations(context, parseInput(recommendationQuerySchema, request.query)));
  });

  router.get('/admin/api/recommendations/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await getAdminRecommendation(context, parseInput(idParamsSchema, request.params).id));
  });

  router.post('/admin/api/recommendations/:id/accept', async (request, response) => {
    const target = await authorizeDecision(context, request);
    await acceptRecommendation(context, target, parseInput(acceptRecommendationBodySchema, request.body));
    response.status(204).end();
  });

  router.post('/admin/api/recommendations/:id/mark-duplicate', async (request, response) => {
    const target = await authorizeDecision(context, request);
    await markDuplicate(context, target, parseInput(markDuplicateBodySchema, request.body).businessId);
    response.status(204).end();
  });

  router.post('/admin/api/recommendations/:id/reject', async (request, response) => {
    const target = await authorizeDecision(context, request);
    await rejectRecommendation(context, target, parseInput(rejectRecommendationBodySchema, request.body).note);
    response.status(204).end();
  });

  return router;
}
