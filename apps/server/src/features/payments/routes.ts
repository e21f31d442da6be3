import { idempotencyKeySchema, idParamsSchema, idSchema } from '@halal/contracts/common';
import { createDonationBodySchema, createPaymentBodySchema } from '@halal/contracts/payments';
import { transactionsQuerySchema, type Transaction } from '@halal/contracts/transactions';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { parseIdempotencyKey } from '../../infrastructure/idempotency.ts';
import { getConfiguredPaymentSettings } from '../../infrastructure/payment-settings.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { handleCallback } from './callbacks.ts';
import { createCharge } from './charges.ts';
import { findTransactionByKey } from './pending-transactions.ts';
import { getOwnTransactionRow, listOwnTransactions } from './queries.ts';
import { refundAsOwner } from './refunds.ts';
import { loadTransactions, toRefund } from './responses.ts';
import type { TransactionRow } from './rows.ts';

const keyParamsSchema = z.object({ key: idempotencyKeySchema });
const refundParamsSchema = idParamsSchema.extend({ transactionId: idSchema });

export function createPaymentsRouter(context: Context): Router {
  const router = Router();
  const loadTransaction = async (row: TransactionRow): Promise<Transaction> =>
    getOnlyRow(await loadTransactions(context, [row]));

  router.get('/payment-settings', (_request, response) => {
    response.json(getConfiguredPaymentSettings(context.config));
  });

  router.post('/payments', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = parseInput(createPaymentBodySchema, request.body);
    const idempotencyKey = parseIdempotencyKey(request);
    const row = await createCharge(context, { ...body, type: 'payment', userId: user.id, idempotencyKey });
    response.json(await loadTransaction(row));
  });

  router.post('/donations', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = parseInput(createDonationBodySchema, request.body);
    const idempotencyKey = parseIdempotencyKey(request);
    const row = await createCharge(context, { ...body, type: 'donation', userId: user.id, idempotencyKey });
    response.json(await loadTransaction(row));
  });

  router.get('/payments/by-key/:key', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { key } = parseInput(keyParamsSchema, request.params);
    const row = await findTransactionByKey(context.database, user.id, key);
    if (!row) throw new NotFoundError('Transaction with Idempotency-Key', key);
    response.json(await loadTransaction(row));
  });

  router.get('/payments/:id', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await loadTransaction(await getOwnTransactionRow(context.database, user.id, id)));
  });

  router.get('/transactions', async (request, response) => {
    const user = await authenticateUser(context, request);
    const query = parseInput(transactionsQuerySchema, request.query);
    response.json(await listOwnTransactions(context, user.id, query));
  });

  router.post('/owner/businesses/:id/payments/:transactionId/refund', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { id, transactionId } = parseInput(refundParamsSchema, request.params);
    const row = await refundAsOwner(context, user.id, id, transactionId);
    response.json({ id: row.id, status: row.status, refund: toRefund(row) });
  });

  router.post('/callbacks/payments', async (request, response) => {
    await handleCallback(context, request);
    response.status(204).end();
  });

  return router;
}
