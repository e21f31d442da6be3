import {
  adminBusinessesQuerySchema,
  businessBodySchema,
  businessEditBodySchema,
  suspensionBodySchema,
} from '@halal/contracts/admin-businesses';
import { idParamsSchema } from '@halal/contracts/common';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { loadAdminBusiness, searchAllBusinesses } from './admin-queries.ts';
import { clearReviewFlag, createListing, restoreListing, suspendListing, updateListing } from './admin-service.ts';

export function createBusinessesAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/businesses', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await searchAllBusinesses(context, parseInput(adminBusinessesQuerySchema, request.query)));
  });

  router.post('/admin/api/businesses', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const id = await createListing(context, admin.id, parseInput(businessBodySchema, request.body));
    response.status(201).json(await loadAdminBusiness(context, id));
  });

  router.get('/admin/api/businesses/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await loadAdminBusiness(context, parseInput(idParamsSchema, request.params).id));
  });

  router.patch('/admin/api/businesses/:id', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await updateListing(context, admin.id, id, parseInput(businessEditBodySchema, request.body));
    response.json(await loadAdminBusiness(context, id));
  });

  router.post('/admin/api/businesses/:id/suspend', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await suspendListing(context, admin.id, id, parseInput(suspensionBodySchema, request.body).reason);
    response.status(204).end();
  });

  router.post('/admin/api/businesses/:id/restore', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await restoreListing(context, admin.id, parseInput(idParamsSchema, request.params).id);
    response.status(204).end();
  });

  router.post('/admin/api/businesses/:id/clear-flag', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    await clearReviewFlag(context, admin.id, parseInput(idParamsSchema, request.params).id);
    response.status(204).end();
  });

  return router;
}
