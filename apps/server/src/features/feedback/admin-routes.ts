import { feedbackQuerySchema } from '@halal/contracts/admin-feedback';
import { idParamsSchema } from '@halal/contracts/common';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { listFeedback, resolveFeedback } from './service.ts';

export function createFeedbackAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/feedback', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await listFeedback(context.database, parseInput(feedbackQuerySchema, request.query)));
  });

  router.post('/admin/api/feedback/:id/resolve', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await resolveFeedback(context, admin.id, parseInput(idParamsSchema, request.params).id);
    response.status(204).end();
  });

  return router;
}
