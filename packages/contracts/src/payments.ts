import { z } from 'zod';
import { amountMinorSchema } from './amounts.ts';
import type { ApiClient } from './client.ts';
import { idSchema, toIdempotencyHeaders } from './common.ts';
import { merchantCodeTextSchema } from './merchant-codes.ts';
import { refundSchema, transactionSchema, transactionStatusSchema, type Transaction } from './transactions.ts';

/** Longer than the 30 s for which the server waits for the payment backend. */
export const PROVIDER_REQUEST_TIMEOUT_MS = 35_000;

export const createPaymentBodySchema = z.object({ qrCode: merchantCodeTextSchema, amountMinor: amountMinorSchema });
export type CreatePaymentBody = z.infer<typeof createPaymentBodySchema>;

export const createDonationBodySchema = z.object({ causeId: idSchema, amountMinor: amountMinorSchema });
export type CreateDonationBody = z.infer<typeof createDonationBodySchema>;

/** What an owner sees of a refund: nothing about the payer. */
export const refundResultSchema = z.object({ id: idSchema, status: transactionStatusSchema, refund: refundSchema });
export type RefundResult = z.infer<typeof refundResultSchema>;

function postCharge(client: ApiClient, path: string, body: object, idempotencyKey: string): Promise<Transaction> {
  return client.request(transactionSchema, {
    method: 'POST',
    path,
    body,
    headers: toIdempotencyHeaders(idempotencyKey),
    timeoutMs: PROVIDER_REQUEST_TIMEOUT_MS,
  });
}

/**
 * Nothing was charged after 400 `amount_out_of_range`, 404 `merchant_code_not_found`, 409 `merchant_not_accepting`,
 * 409 `fixed_amount_mismatch` or 503 `payment_backend_unavailable`: retry with a new key.
 * After a network error or any other 5xx the outcome is unknown: retry with the same key.
 */
export function createPayment(
  client: ApiClient,
  body: CreatePaymentBody,
  idempotencyKey: string,
): Promise<Transaction> {
  return postCharge(client, '/payments', body, idempotencyKey);
}

/** Like `createPayment`, with 404 `not_found` and 409 `cause_inactive` for the cause. */
export function createDonation(
  client: ApiClient,
  body: CreateDonationBody,
  idempotencyKey: string,
): Promise<Transaction> {
  return postCharge(client, '/donations', body, idempotencyKey);
}

/** Returns a payment or a donation. */
export function getTransaction(client: ApiClient, id: string): Promise<Transaction> {
  return client.request(transactionSchema, { method: 'GET', path: `/payments/${id}` });
}

/** Recovers a transaction after a restart without charging. 404 `not_found` means that the request never arrived. */
export function getTransactionByKey(client: ApiClient, idempotencyKey: string): Promise<Transaction> {
  const path = `/payments/by-key/${encodeURIComponent(idempotencyKey)}`;
  return client.request(transactionSchema, { method: 'GET', path });
}

/** Safe to repeat. The status stays `succeeded` until the payment backend confirms. Error: 409 `not_refundable`. */
export function refundPayment(client: ApiClient, businessId: string, transactionId: string): Promise<RefundResult> {
  return client.request(refundResultSchema, {
    method: 'POST',
    path: `/owner/businesses/${businessId}/payments/${transactionId}/refund`,
    timeoutMs: PROVIDER_REQUEST_TIMEOUT_MS,
  });
}
