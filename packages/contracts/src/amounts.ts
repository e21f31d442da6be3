import { formatMoney, MAX_SUPPORTED_AMOUNT_MINOR, parseAmount } from '@halal/domain/money';
import { z } from 'zod';
import type { ApiClient } from './client.ts';

export const amountMinorSchema = z
  .int()
  .positive('Enter an amount above zero.')
  .max(MAX_SUPPORTED_AMOUNT_MINOR, 'That amount is too large.');

export const paymentSettingsSchema = z.object({
  currency: z.string(),
  minAmountMinor: z.int(),
  maxAmountMinor: z.int(),
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

/** The limits of a payment, a donation or a fixed-amount code. The server answers `amount_out_of_range` past them. */
export function createAmountLimitSchema({ currency, minAmountMinor, maxAmountMinor }: PaymentSettings): z.ZodNumber {
  return z
    .number()
    .min(minAmountMinor, `Enter at least ${formatMoney(minAmountMinor, currency)}.`)
    .max(maxAmountMinor, `Enter at most ${formatMoney(maxAmountMinor, currency)}.`);
}

/** For a form field: parses typed text into minor units. Pipe it into `createAmountLimitSchema` where limits apply. */
export function createAmountTextSchema(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseAmount(text, currency))
    .pipe(z.number('Enter an amount in digits, without thousands separators.'));
}

/** Needs no token. */
export function getPaymentSettings(client: ApiClient): Promise<PaymentSettings> {
  return client.request(paymentSettingsSchema, { method: 'GET', path: '/payment-settings' });
}
