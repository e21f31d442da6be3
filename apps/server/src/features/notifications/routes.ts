import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import { markAllReadBodySchema } from '@halal/contracts/notifications';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { loadInbox, markRead, markReadThrough } from './inbox.ts';

export function createNotificationsRouter(context: Context): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await loadInbox(context.database, user.id, cursor));
  });

  router.post('/notifications/read', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { throughId } = parseInput(markAllReadBodySchema, request.body);
    await markReadThrough(context.database, user.id, throughId);
    response.status(204).end();
  });

  router.post('/notifications/:id/read', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await markRead(context.database, user.id, id);
    response.status(204).end();
  });

  return router;
}
