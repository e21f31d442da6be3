import { parseMerchantCode } from '@halal/domain/merchant-codes';
import { z } from 'zod';
import { amountMinorSchema } from './amounts.ts';
import { businessSummarySchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { timestampSchema } from './common.ts';

export const MAX_FIXED_CODE_COUNT = 50;

/** Accepts a scanned QR payload or typed text, and yields the normalized code. */
export const merchantCodeTextSchema = z
  .string()
  .max(200)
  .transform(parseMerchantCode)
  .pipe(z.string('Enter the 8 letters and digits under the QR code.'));

/** What payment screens show of a business. It has no coordinates, so no transaction is linked to a position. */
export const merchantSchema = businessSummarySchema.pick({
  id: true,
  name: true,
  address: true,
  category: true,
  cuisines: true,
  coverPhoto: true,
  isAvailable: true,
});
export type Merchant = z.infer<typeof merchantSchema>;

export const resolvedMerchantCodeSchema = z.object({
  code: z.string(),
  business: merchantSchema,
  fixedAmountMinor: z.int().nullable(),
  label: z.string().nullable(),
  /** False at the payer's own business. */
  earnsPoints: z.boolean(),
});
export type ResolvedMerchantCode = z.infer<typeof resolvedMerchantCodeSchema>;

export const merchantCodeSchema = z.object({
  code: z.string(),
  fixedAmountMinor: z.int().nullable(),
  label: z.string().nullable(),
  createdAt: timestampSchema,
});
export type MerchantCode = z.infer<typeof merchantCodeSchema>;

export const ownerMerchantCodesSchema = z.object({
  /** False while the owner has paused payments. */
  acceptsPayments: z.boolean(),
  currency: z.string(),
  /** The code for any amount. */
  openAmountCode: merchantCodeSchema,
  /** Newest first, without revoked codes. */
  fixedAmountCodes: z.array(merchantCodeSchema),
});
export type OwnerMerchantCodes = z.infer<typeof ownerMerchantCodesSchema>;

export const merchantCodeLabelSchema = z.string().trim().max(40, 'Use at most 40 characters.');

export const createFixedCodeBodySchema = z.object({
  fixedAmountMinor: amountMinorSchema,
  /** What the amount buys, such as "Lunch set". */
  label: merchantCodeLabelSchema.optional(),
});
export type CreateFixedCodeBody = z.infer<typeof createFixedCodeBodySchema>;

export const acceptsPaymentsBodySchema = z.object({ acceptsPayments: z.boolean() });

/** Errors: 404 `merchant_code_not_found` (also when revoked), 409 `merchant_not_accepting`, 429 `rate_limited`. */
export function resolveMerchantCode(client: ApiClient, code: string): Promise<ResolvedMerchantCode> {
  const path = `/merchant-codes/${encodeURIComponent(code)}`;
  return client.request(resolvedMerchantCodeSchema, { method: 'GET', path });
}

export function listMerchantCodes(client: ApiClient, businessId: string): Promise<OwnerMerchantCodes> {
  const path = `/owner/businesses/${businessId}/merchant-codes`;
  return client.request(ownerMerchantCodesSchema, { method: 'GET', path });
}

/** Errors: 400 `amount_out_of_range`, 409 `too_many_codes`. */
export function createFixedCode(
  client: ApiClient,
  businessId: string,
  body: CreateFixedCodeBody,
): Promise<MerchantCode> {
  const path = `/owner/businesses/${businessId}/merchant-codes`;
  return client.request(merchantCodeSchema, { method: 'POST', path, body });
}

/** Revoking the open-amount code replaces it with a new one. */
export async function revokeMerchantCode(client: ApiClient, businessId: string, code: string): Promise<void> {
  await client.send({ method: 'DELETE', path: `/owner/businesses/${businessId}/merchant-codes/${code}` });
}

export async function setAcceptsPayments(
  client: ApiClient,
  businessId: string,
  acceptsPayments: boolean,
): Promise<void> {
  const path = `/owner/businesses/${businessId}/accepts-payments`;
  await client.send({ method: 'PUT', path, body: { acceptsPayments } });
}
