import { z } from 'zod';
import { businessStatusSchema, businessSummarySchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, localDateSchema, pageQuerySchema, timestampSchema, type Page } from './common.ts';

export const MAX_CONFIRMATION_CODE_QUERY_LENGTH = 20;

export const ownedBusinessSchema = businessSummarySchema.extend({
  status: businessStatusSchema,
  /** False while the owner has paused payments. */
  acceptsPayments: z.boolean(),
});
export type OwnedBusiness = z.infer<typeof ownedBusinessSchema>;

/** A payment as its business sees it: nothing here identifies the payer. */
export const receivedPaymentSchema = z.object({
  /** The transaction's id. */
  id: idSchema,
  confirmationCode: z.string(),
  status: z.enum(['succeeded', 'refundPending', 'refunded']),
  currency: z.string(),
  amountMinor: z.int(),
  feeMinor: z.int(),
  feeBasisPoints: z.int(),
  paidAt: timestampSchema,
  refundedAt: timestampSchema.nullable(),
  timeZone: z.string(),
});
export type ReceivedPayment = z.infer<typeof receivedPaymentSchema>;

export const dashboardSchema = z.object({
  business: ownedBusinessSchema,
  currency: z.string(),
  /** In the business's time zone, without refunded payments. */
  today: z.object({
    date: localDateSchema,
    totalMinor: z.int(),
    paymentCount: z.int(),
    /** 24 totals, indexed by the hour on the clock. */
    hourlyTotalsMinor: z.array(z.int()),
    currentHour: z.int(),
  }),
  /** The open settlement's net so far and its closing date, or null unless that net is positive. */
  nextPayout: z.object({ date: localDateSchema, netMinor: z.int() }).nullable(),
  failedSettlementId: idSchema.nullable(),
  /** The latest page of today's payments, newest first. */
  payments: z.array(receivedPaymentSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const receivedPaymentsQuerySchema = pageQuerySchema.extend({
  confirmationCode: z.string().trim().toUpperCase().min(1).max(MAX_CONFIRMATION_CODE_QUERY_LENGTH).optional(),
});
export type ReceivedPaymentsQuery = z.infer<typeof receivedPaymentsQuerySchema>;

const ownedBusinessesSchema = z.object({ items: z.array(ownedBusinessSchema) });

/** Oldest listing first. */
export async function listOwnedBusinesses(client: ApiClient): Promise<OwnedBusiness[]> {
  const { items } = await client.request(ownedBusinessesSchema, { method: 'GET', path: '/owner/businesses' });
  return items;
}

export function getDashboard(client: ApiClient, businessId: string): Promise<Dashboard> {
  return client.request(dashboardSchema, { method: 'GET', path: `/owner/businesses/${businessId}/dashboard` });
}

export function listReceivedPayments(
  client: ApiClient,
  businessId: string,
  query: ReceivedPaymentsQuery = {},
): Promise<Page<ReceivedPayment>> {
  const path = `/owner/businesses/${businessId}/payments`;
  return client.request(createPageSchema(receivedPaymentSchema), { method: 'GET', path, query });
}

export function getReceivedPayment(
  client: ApiClient,
  businessId: string,
  transactionId: string,
): Promise<ReceivedPayment> {
  const path = `/owner/businesses/${businessId}/payments/${transactionId}`;
  return client.request(receivedPaymentSchema, { method: 'GET', path });
}
