import { dealBodySchema, dealParamsSchema, dealQuerySchema } from '@halal/contracts/deals';
import { DAY_MS } from '@halal/domain/time';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseIdempotencyKey } from '../../infrastructure/idempotency.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateOwner } from '../businesses/owner-access.ts';
import { createDeal, deleteDeal, getDeal, listDeals, setDealPublished, updateDeal } from './service.ts';

/** Each new deal can notify every user who favorited the business. */
const DEALS_PER_BUSINESS: RateLimit = { name: 'deals-per-business', maxCount: 30, windowMs: DAY_MS };

export function createDealsRouter(context: Context): Router {
  const router = Router();

  router.get('/owner/businesses/:id/deals', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    response.json(await listDeals(context, business, parseInput(dealQuerySchema, request.query)));
  });

  router.post('/owner/businesses/:id/deals', async (request, response) => {
    const access = await authenticateOwner(context, request);
    const body = parseInput(dealBodySchema, request.body);
    const idempotencyKey = parseIdempotencyKey(request);
    await consumeRateLimit(context, DEALS_PER_BUSINESS, access.business.id);
    response.status(201).json(await createDeal(context, access, body, idempotencyKey));
  });

  router.get('/owner/businesses/:id/deals/:dealId', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    const { dealId } = parseInput(dealParamsSchema, request.params);
    response.json(await getDeal(context, business, dealId));
  });

  router.put('/owner/businesses/:id/deals/:dealId', async (request, response) => {
    const access = await authenticateOwner(context, request);
    const { dealId } = parseInput(dealParamsSchema, request.params);
    response.json(await updateDeal(context, access, dealId, parseInput(dealBodySchema, request.body)));
  });

  router.delete('/owner/businesses/:id/deals/:dealId', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    const { dealId } = parseInput(dealParamsSchema, request.params);
    await deleteDeal(context, business, dealId);
    response.sendStatus(204);
  });

  router.post('/owner/businesses/:id/deals/:dealId/publish', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    const { dealId } = parseInput(dealParamsSchema, request.params);
    response.json(await setDealPublished(context, business, dealId, true));
  });

  router.post('/owner/businesses/:id/deals/:dealId/unpublish', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    const { dealId } = parseInput(dealParamsSchema, request.params);
    response.json(await setDealPublished(context, business, dealId, false));
  });

  return router;
}
