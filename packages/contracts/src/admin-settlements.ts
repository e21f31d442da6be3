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
import { payoutDetailsSchema, type PayoutDetails } from './payout-details.ts';
import {
  CSV_EXPORT_TIMEOUT_MS,
  settlementLineSchema,
  settlementSchema,
  settlementStatusSchema,
  type SettlementLine,
} from './settlements.ts';

const MAX_FEE_BASIS_POINTS = 5000;

export const adminSettlementSchema = settlementSchema.extend({
  /** The owner has deleted their account. */
  isPayeeDeparted: z.boolean(),
  hasPayoutDetails: z.boolean(),
  /** True for the negative open balance of a departed owner. */
  canWriteOff: z.boolean(),
  /** When the payout was last in an export. A transfer may already be under way. */
  exportedAt: timestampSchema.nullable(),
});
export type AdminSettlement = z.infer<typeof adminSettlementSchema>;

/** `processing` lists the payouts due, and `negative` the open settlements whose net is below 0. */
export const settlementFilterSchema = z.enum([...settlementStatusSchema.options, 'negative']);

export const adminSettlementsQuerySchema = pageQuerySchema.extend({
  status: settlementFilterSchema.optional(),
  businessId: idSchema.optional(),
});
export type AdminSettlementsQuery = z.infer<typeof adminSettlementsQuerySchema>;

export const payoutSummarySchema = z.object({
  currency: z.string(),
  dueCount: z.int(),
  dueMinor: z.int(),
  failedCount: z.int(),
  failedMinor: z.int(),
});
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;

export const markPaidBodySchema = z.object({
  bankReference: z.string().trim().min(1, 'Enter the bank reference.').max(100, 'Use at most 100 characters.'),
});
export type MarkPaidBody = z.infer<typeof markPaidBodySchema>;

export const markFailedBodySchema = z.object({
  /** The owner reads it. */
  reason: z.string().trim().min(1, 'Say why the transfer failed.').max(300, 'Use at most 300 characters.'),
});
export type MarkFailedBody = z.infer<typeof markFailedBodySchema>;

export const setFeeRateBodySchema = z.object({
  basisPoints: z
    .int('Use at most two decimals.')
    .min(0, 'Enter a fee from 0% to 50%.')
    .max(MAX_FEE_BASIS_POINTS, 'Enter a fee from 0% to 50%.'),
});
export type SetFeeRateBody = z.infer<typeof setFeeRateBodySchema>;

export const currentFeeRateSchema = z.object({ basisPoints: z.int() });
export type CurrentFeeRate = z.infer<typeof currentFeeRateSchema>;

export const feeRateChangeSchema = z.object({
  id: z.int(),
  basisPoints: z.int(),
  /** Null once that administrator's account is deleted. */
  adminEmail: z.string().nullable(),
  createdAt: timestampSchema,
});
export type FeeRateChange = z.infer<typeof feeRateChangeSchema>;

const SETTLEMENTS_PATH = '/admin/api/settlements';
const FEE_RATE_PATH = '/admin/api/fee-rate';

export function listAdminSettlements(client: ApiClient, query: AdminSettlementsQuery): Promise<Page<AdminSettlement>> {
  return client.request(createPageSchema(adminSettlementSchema), { method: 'GET', path: SETTLEMENTS_PATH, query });
}

export function getAdminSettlement(client: ApiClient, settlementId: string): Promise<AdminSettlement> {
  return client.request(adminSettlementSchema, { method: 'GET', path: `${SETTLEMENTS_PATH}/${settlementId}` });
}

export function listAdminSettlementLines(
  client: ApiClient,
  settlementId: string,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<SettlementLine>> {
  const path = `${SETTLEMENTS_PATH}/${settlementId}/lines`;
  return client.request(createPageSchema(settlementLineSchema), { method: 'GET', path, query: { cursor }, signal });
}

export function getPayoutSummary(client: ApiClient): Promise<PayoutSummary> {
  return client.request(payoutSummarySchema, { method: 'GET', path: '/admin/api/payouts/summary' });
}

/** Returns every payout due, with its bank details, as a CSV file. Each call is audited. */
export function exportPayoutsDue(client: ApiClient): Promise<Blob> {
  const path = '/admin/api/payouts/export';
  // Text would lack the byte order mark, without which spreadsheets misread non-ASCII account holders.
  return client.requestBlob({ method: 'POST', path, timeoutMs: CSV_EXPORT_TIMEOUT_MS });
}

/** Each call is audited, so call it only when an administrator asks. Answers 404 without `hasPayoutDetails`. */
export function revealSettlementPayoutDetails(client: ApiClient, settlementId: string): Promise<PayoutDetails> {
  const path = `${SETTLEMENTS_PATH}/${settlementId}/payout-details`;
  return client.request(payoutDetailsSchema, { method: 'GET', path });
}

/** Answers 409 `already_decided` unless the status is `processing`. */
export function markSettlementPaid(
  client: ApiClient,
  settlementId: string,
  body: MarkPaidBody,
): Promise<AdminSettlement> {
  const path = `${SETTLEMENTS_PATH}/${settlementId}/mark-paid`;
  return client.request(adminSettlementSchema, { method: 'POST', path, body });
}

/** Answers 409 `already_decided` unless the status is `processing`. */
export function markSettlementFailed(
  client: ApiClient,
  settlementId: string,
  body: MarkFailedBody,
): Promise<AdminSettlement> {
  const path = `${SETTLEMENTS_PATH}/${settlementId}/mark-failed`;
  return client.request(adminSettlementSchema, { method: 'POST', path, body });
}

/** Makes a failed payout due again. Answers 409 `already_decided` unless the status is `failed`. */
export function retrySettlement(client: ApiClient, settlementId: string): Promise<AdminSettlement> {
  return client.request(adminSettlementSchema, { method: 'POST', path: `${SETTLEMENTS_PATH}/${settlementId}/retry` });
}

/** Answers 409 `already_decided` unless the status is `open`, and `write_off_not_allowed` without `canWriteOff`. */
export function writeOffSettlement(client: ApiClient, settlementId: string): Promise<AdminSettlement> {
  const path = `${SETTLEMENTS_PATH}/${settlementId}/write-off`;
  return client.request(adminSettlementSchema, { method: 'POST', path });
}

export function getFeeRate(client: ApiClient): Promise<CurrentFeeRate> {
  return client.request(currentFeeRateSchema, { method: 'GET', path: FEE_RATE_PATH });
}

/** The rate applies to payments that succeed from now on. */
export function setFeeRate(client: ApiClient, body: SetFeeRateBody): Promise<CurrentFeeRate> {
  return client.request(currentFeeRateSchema, { method: 'PUT', path: FEE_RATE_PATH, body });
}

export function listFeeRateChanges(
  client: ApiClient,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<FeeRateChange>> {
  const path = `${FEE_RATE_PATH}/history`;
  return client.request(createPageSchema(feeRateChangeSchema), { method: 'GET', path, query: { cursor }, signal });
}
