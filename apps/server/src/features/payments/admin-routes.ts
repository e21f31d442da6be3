import { adminTransactionsQuerySchema } from '@halal/contracts/admin-transactions';
import { idParamsSchema } from '@halal/contracts/common';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow } from '../../infrastructure/database.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { searchTransactions } from './queries.ts';
import { reconcileAsAdmin } from './reconciliation.ts';
import { refundAsAdmin } from './refunds.ts';
import { loadAdminTransactions } from './responses.ts';

export function createPaymentsAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/transactions', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await searchTransactions(context, parseInput(adminTransactionsQuerySchema, request.query)));
  });

  router.post('/admin/api/transactions/:id/refund', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const row = await refundAsAdmin(context, admin.id, id);
    response.json(getOnlyRow(await loadAdminTransactions(context, [row])));
  });

  router.post('/admin/api/transactions/:id/reconcile', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const row = await reconcileAsAdmin(context, admin.id, id);
    response.json(getOnlyRow(await loadAdminTransactions(context, [row])));
  });

  return router;
}
