import {
  businessOrderBodySchema,
  curatedEntryParamsSchema,
  curatedListBodySchema,
  listOrderBodySchema,
} from '@halal/contracts/admin-curated-lists';
import { idParamsSchema } from '@halal/contracts/common';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { addCuratedBusiness, orderCuratedBusinesses, removeCuratedBusiness } from './entries.ts';
import {
  createCuratedList,
  deleteCuratedList,
  getCuratedList,
  listCuratedLists,
  orderCuratedLists,
  renameCuratedList,
} from './service.ts';

export function createCuratedListsAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/curated-lists', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json({ items: await listCuratedLists(context.database) });
  });

  router.post('/admin/api/curated-lists', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { title } = parseInput(curatedListBodySchema, request.body);
    response.status(201).json(await createCuratedList(context, admin.id, title));
  });

  router.put('/admin/api/curated-lists/order', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { listIds } = parseInput(listOrderBodySchema, request.body);
    await orderCuratedLists(context, admin.id, listIds);
    response.status(204).end();
  });

  router.get('/admin/api/curated-lists/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getCuratedList(context, id));
  });

  router.patch('/admin/api/curated-lists/:id', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const { title } = parseInput(curatedListBodySchema, request.body);
    await renameCuratedList(context, admin.id, id, title);
    response.status(204).end();
  });

  router.delete('/admin/api/curated-lists/:id', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteCuratedList(context, admin.id, id);
    response.status(204).end();
  });

  router.put('/admin/api/curated-lists/:id/order', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const { businessIds } = parseInput(businessOrderBodySchema, request.body);
    await orderCuratedBusinesses(context, admin.id, id, businessIds);
    response.status(204).end();
  });

  router.put('/admin/api/curated-lists/:id/businesses/:businessId', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id, businessId } = parseInput(curatedEntryParamsSchema, request.params);
    await addCuratedBusiness(context, admin.id, id, businessId);
    response.status(204).end();
  });

  router.delete('/admin/api/curated-lists/:id/businesses/:businessId', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id, businessId } = parseInput(curatedEntryParamsSchema, request.params);
    await removeCuratedBusiness(context, admin.id, id, businessId);
    response.status(204).end();
  });

  return router;
}
