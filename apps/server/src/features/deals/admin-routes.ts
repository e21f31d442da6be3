import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { getBusiness } from '../businesses/access.ts';
import { listDeals, takeDownDeal } from './service.ts';

export function createDealsAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/businesses/:id/deals', async (request, response) => {
    await authenticateAdmin(context, request);
    const business = await getBusiness(context.database, parseInput(idParamsSchema, request.params).id);
    response.json(await listDeals(context, business, parseInput(pageQuerySchema, request.query)));
  });

  router.post('/admin/api/deals/:id/unpublish', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await takeDownDeal(context, admin.id, id));
  });

  return router;
}
