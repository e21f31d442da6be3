import { idParamsSchema, idSchema } from '@halal/contracts/common';
import { receivedPaymentsQuerySchema } from '@halal/contracts/dashboard';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { authenticateOwner } from '../businesses/owner-access.ts';
import { getPayment, listPayments } from './received-payments.ts';
import { listBusinessesOfOwner, loadDashboard } from './service.ts';

const paymentParamsSchema = idParamsSchema.extend({ transactionId: idSchema });

export function createDashboardRouter(context: Context): Router {
  const router = Router();
  const { database } = context;

  router.get('/owner/businesses', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json({ items: await listBusinessesOfOwner(context, user.id) });
  });

  router.get('/owner/businesses/:id/dashboard', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    response.json(await loadDashboard(context, business));
  });

  router.get('/owner/businesses/:id/payments', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    response.json(await listPayments(database, business, parseInput(receivedPaymentsQuerySchema, request.query)));
  });

  router.get('/owner/businesses/:id/payments/:transactionId', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    const { transactionId } = parseInput(paymentParamsSchema, request.params);
    response.json(await getPayment(database, business, transactionId));
  });

  return router;
}
