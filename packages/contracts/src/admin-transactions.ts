import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { createPageSchema, type Page } from './common.ts';
import { PROVIDER_REQUEST_TIMEOUT_MS } from './payments.ts';
import { transactionSchema, transactionsQuerySchema, transactionStatusSchema } from './transactions.ts';

export const adminTransactionSchema = transactionSchema.omit({ checkoutUrl: true, badgeKey: true }).extend({
  /** The payment backend's id of the charge. */
  processorRef: z.string().nullable(),
  /** True when it is still pending long after its charge expired. */
  isStale: z.boolean(),
});
export type AdminTransaction = z.infer<typeof adminTransactionSchema>;

export const adminTransactionsQuerySchema = transactionsQuerySchema.extend({
  /** A transaction id or a confirmation code. */
  search: z.string().trim().max(100, 'Use at most 100 characters.').optional(),
  /** Beside the four statuses: `stale`, and `refundPending` for refunds that the backend has not confirmed. */
  status: z.enum([...transactionStatusSchema.options, 'stale', 'refundPending']).optional(),
});
export type AdminTransactionsQuery = z.infer<typeof adminTransactionsQuerySchema>;

const adminTransactionPageSchema = createPageSchema(adminTransactionSchema);

export function listAdminTransactions(
  client: ApiClient,
  query: AdminTransactionsQuery = {},
): Promise<Page<AdminTransaction>> {
  return client.request(adminTransactionPageSchema, { method: 'GET', path: '/admin/api/transactions', query });
}

/** Errors: 409 `already_decided` after an earlier refund request, 409 `not_refundable` unless it succeeded. */
export function refundTransaction(client: ApiClient, id: string): Promise<AdminTransaction> {
  const path = `/admin/api/transactions/${id}/refund`;
  return client.request(adminTransactionSchema, { method: 'POST', path, timeoutMs: PROVIDER_REQUEST_TIMEOUT_MS });
}

/** Asks the payment backend for the charge's state now, and applies it. Error: 503 `payment_backend_unavailable`. */
export function requestReconciliation(client: ApiClient, id: string): Promise<AdminTransaction> {
  const path = `/admin/api/transactions/${id}/reconcile`;
  return client.request(adminTransactionSchema, { method: 'POST', path, timeoutMs: PROVIDER_REQUEST_TIMEOUT_MS });
}
