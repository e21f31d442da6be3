import { activityQuerySchema } from '@halal/contracts/admin-overview';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { loadActivity } from './activity.ts';
import { loadQueues } from './queues.ts';
import { loadSystemHealth } from './system-health.ts';

export function createOverviewAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/overview/queues', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await loadQueues(context));
  });

  router.get('/admin/api/overview/activity', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await loadActivity(context, parseInput(activityQuerySchema, request.query).dayCount));
  });

  router.get('/admin/api/overview/health', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await loadSystemHealth(context));
  });

  return router;
}
