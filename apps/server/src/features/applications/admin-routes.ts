import { applicationApprovalSchema } from '@halal/contracts/admin-applications';
import { idParamsSchema } from '@halal/contracts/common';
import { rejectionBodySchema, reviewQuerySchema } from '@halal/contracts/reviews';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { revealPayoutDetails } from '../listings/reviews.ts';
import { getApplicationReview, listApplications } from './admin-queries.ts';
import { approveApplication, rejectApplication, startApplicationReview } from './decisions.ts';
import { getApplicationRow } from './rows.ts';

export function createApplicationsAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/applications', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await listApplications(context, parseInput(reviewQuerySchema, request.query)));
  });

  router.get('/admin/api/applications/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await getApplicationReview(context, parseInput(idParamsSchema, request.params).id));
  });

  router.get('/admin/api/applications/:id/payout-details', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const application = await getApplicationRow(context.database, parseInput(idParamsSchema, request.params));
    response.json(await revealPayoutDetails(context, admin.id, application, 'application.viewPayoutDetails'));
  });

  router.post('/admin/api/applications/:id/start-review', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await startApplicationReview(context, admin.id, id);
    response.json(await getApplicationReview(context, id));
  });

  router.post('/admin/api/applications/:id/approve', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await approveApplication(context, admin.id, id, parseInput(applicationApprovalSchema, request.body));
    response.json(await getApplicationReview(context, id));
  });

  router.post('/admin/api/applications/:id/reject', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    await rejectApplication(context, admin.id, id, parseInput(rejectionBodySchema, request.body).note);
    response.json(await getApplicationReview(context, id));
  });

  return router;
}
