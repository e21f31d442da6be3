import { z } from 'zod';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type Page,
  type RequestOptions,
} from './common.ts';
import { merchantSchema } from './merchant-codes.ts';

export const transactionTypeSchema = z.enum(['payment', 'donation']);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const transactionStatusSchema = z.enum(['pending', 'succeeded', 'failed', 'refunded']);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

/** `unavailable`: the payment backend did not accept the request, so nothing was charged. */
const failureReasonSchema = z.enum(['declined', 'expired', 'unavailable']);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** `lateSuccess`: the charge succeeded after the transaction had failed, and is returned. The status stays `failed`. */
const refundReasonSchema = z.enum(['owner', 'admin', 'chargeback', 'lateSuccess']);
export type RefundReason = z.infer<typeof refundReasonSchema>;

export const refundSchema = z.object({
  reason: refundReasonSchema,
  requestedAt: timestampSchema,
  /** Null until the payment backend confirms. */
  refundedAt: timestampSchema.nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

/** A payment or a donation, with everything that its row, result screen and receipt show. */
export const transactionSchema = z.object({
  id: idSchema,
  type: transactionTypeSchema,
  status: transactionStatusSchema,
  amountMinor: z.int(),
  currency: z.string(),
  /** Set for a payment. */
  business: merchantSchema.nullable(),
  /** Set for a donation. */
  cause: z.object({ id: idSchema, title: z.string(), photo: z.string().nullable() }).nullable(),
  /** Set once a payment has succeeded. */
  confirmationCode: z.string().nullable(),
  /** While pending: the payment backend's page that the payer must complete. */
  checkoutUrl: z.string().nullable(),
  failureReason: failureReasonSchema.nullable(),
  /** What the success earned. It keeps its value after a refund, which reverses the points. */
  pointsAwarded: z.int(),
  /** The badge whose progress the success advanced. */
  badgeKey: z.enum(['weekendWarrior', 'communityGiver']).nullable(),
  refund: refundSchema.nullable(),
  createdAt: timestampSchema,
  succeededAt: timestampSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const transactionsQuerySchema = pageQuerySchema.extend({ type: transactionTypeSchema.optional() });
export type TransactionsQuery = z.infer<typeof transactionsQuerySchema>;

const transactionPageSchema = createPageSchema(transactionSchema);

export function listTransactions(
  client: ApiClient,
  { type, cursor, signal }: TransactionsQuery & RequestOptions = {},
): Promise<Page<Transaction>> {
  const query = { type, cursor };
  return client.request(transactionPageSchema, { method: 'GET', path: '/transactions', query, signal });
}
