import { z } from 'zod';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  type Page,
  type RequestOptions,
} from './common.ts';
import { maskedPayoutDetailsSchema } from './payout-details.ts';

/** A busy merchant's week has tens of thousands of lines. */
export const CSV_EXPORT_TIMEOUT_MS = 120_000;

/** `processing` is closed and due to be paid. `writtenOff` is a departed owner's cancelled debt. */
export const settlementStatusSchema = z.enum(['open', 'processing', 'paid', 'failed', 'writtenOff']);
export type SettlementStatus = z.infer<typeof settlementStatusSchema>;

export const settlementSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  businessName: z.string(),
  timeZone: z.string(),
  status: settlementStatusSchema,
  /** A Monday. */
  periodStart: localDateSchema,
  /** The Monday after the period's last day. */
  periodEnd: localDateSchema,
  currency: z.string(),
  /** Payments minus refunds. */
  grossMinor: z.int(),
  feeMinor: z.int(),
  netMinor: z.int(),
  /** The sum of the refunds, as a positive amount. */
  refundedMinor: z.int(),
  paymentCount: z.int(),
  refundCount: z.int(),
  paidAt: timestampSchema.nullable(),
  /** Null until paid, and for a net of 0, which needs no transfer. */
  bankReference: z.string().nullable(),
  failureReason: z.string().nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const settlementLineKindSchema = z.enum(['payment', 'refund']);
export type SettlementLineKind = z.infer<typeof settlementLineKindSchema>;

/** The amounts of a refund are negative. */
export const settlementLineSchema = z.object({
  id: idSchema,
  transactionId: idSchema,
  kind: settlementLineKindSchema,
  confirmationCode: z.string(),
  grossMinor: z.int(),
  feeMinor: z.int(),
  netMinor: z.int(),
  feeBasisPoints: z.int(),
  createdAt: timestampSchema,
});
export type SettlementLine = z.infer<typeof settlementLineSchema>;

export const payoutTermsSchema = z.object({
  feeBasisPoints: z.int(),
  payoutAccount: maskedPayoutDetailsSchema.nullable(),
});
export type PayoutTerms = z.infer<typeof payoutTermsSchema>;

export function getPayoutTerms(client: ApiClient, businessId: string): Promise<PayoutTerms> {
  return client.request(payoutTermsSchema, { method: 'GET', path: `/owner/businesses/${businessId}/payout-terms` });
}

export function listSettlements(
  client: ApiClient,
  businessId: string,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<Settlement>> {
  const path = `/owner/businesses/${businessId}/settlements`;
  return client.request(createPageSchema(settlementSchema), { method: 'GET', path, query: { cursor }, signal });
}

export function getSettlement(client: ApiClient, settlementId: string): Promise<Settlement> {
  return client.request(settlementSchema, { method: 'GET', path: `/owner/settlements/${settlementId}` });
}

export function listSettlementLines(
  client: ApiClient,
  settlementId: string,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<SettlementLine>> {
  const path = `/owner/settlements/${settlementId}/lines`;
  return client.request(createPageSchema(settlementLineSchema), { method: 'GET', path, query: { cursor }, signal });
}

/** Returns the settlement's lines as CSV text. */
export function exportSettlement(client: ApiClient, settlementId: string): Promise<string> {
  const path = `/owner/settlements/${settlementId}/export`;
  return client.requestText({ method: 'GET', path, timeoutMs: CSV_EXPORT_TIMEOUT_MS });
}
