import { adminCausesQuerySchema, causeBodySchema, causeChangesSchema } from '@halal/contracts/admin-causes';
import { idParamsSchema } from '@halal/contracts/common';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { addCause, editCause, listCausePage, toCause } from './service.ts';

export function createCausesAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/causes', async (request, response) => {
    await authenticateAdmin(context, request);
    const { status, cursor } = parseInput(adminCausesQuerySchema, request.query);
    response.json(await listCausePage(context, status, cursor));
  });

  router.post('/admin/api/causes', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const body = parseInput(causeBodySchema, request.body);
    response.status(201).json(toCause(await addCause(context, admin.id, body), context.config.CURRENCY));
  });

  router.patch('/admin/api/causes/:id', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const changes = parseInput(causeChangesSchema, request.body);
    response.json(toCause(await editCause(context, admin.id, id, changes), context.config.CURRENCY));
  });

  return router;
}
