import { changeApprovalBodySchema } from '@halal/contracts/admin-listings';
import { idParamsSchema } from '@halal/contracts/common';
import { rejectionBodySchema, reviewQuerySchema } from '@halal/contracts/reviews';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import {
  approveChange,
  getChangeReview,
  getChangeRow,
  listChanges,
  rejectChange,
  startChangeReview,
} from './admin-service.ts';
import { revealPayoutDetails } from './reviews.ts';

export function createListingsAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/listing-changes', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await listChanges(context, parseInput(reviewQuerySchema, request.query)));
  });

  router.get('/admin/api/listing-changes/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await getChangeReview(context, parseInput(idParamsSchema, request.params).id));
  });

  router.get('/admin/api/listing-changes/:id/payout-details', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const change = await getChangeRow(context.database, parseInput(idParamsSchema, request.params).id);
    response.json(await revealPayoutDetails(context, admin.id, change, 'listingChange.viewPayoutDetails'));
  });

  router.post('/admin/api/listing-changes/:id/start-review', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await startChangeReview(context, admin.id, id);
    response.json(await getChangeReview(context, id));
  });

  router.post('/admin/api/listing-changes/:id/approve', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await approveChange(context, admin.id, id, parseInput(changeApprovalBodySchema, request.body));
    response.json(await getChangeReview(context, id));
  });

  router.post('/admin/api/listing-changes/:id/reject', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await rejectChange(context, admin.id, id, parseInput(rejectionBodySchema, request.body).note);
    response.json(await getChangeReview(context, id));
  });

  return router;
}
