import { createAmountLimitSchema, type PaymentSettings } from '@halal/contracts/amounts';
import { getDefaultAmountLimits } from '@halal/domain/money';
import type { Config } from './config.ts';
import { getOnlyRow, type Database } from './database.ts';
import { BadRequestError } from './http-errors.ts';
import { StartupError } from './startup-error.ts';

export function getConfiguredPaymentSettings(config: Config): PaymentSettings {
  const defaultLimits = getDefaultAmountLimits(config.CURRENCY);
  return {
    currency: config.CURRENCY,
    minAmountMinor: config.MIN_AMOUNT_MINOR ?? defaultLimits.minAmountMinor,
    maxAmountMinor: config.MAX_AMOUNT_MINOR ?? defaultLimits.maxAmountMinor,
  };
}

export function assertValidAmountLimits(config: Config): void {
  const { minAmountMinor, maxAmountMinor } = getConfiguredPaymentSettings(config);
  if (minAmountMinor > maxAmountMinor) {
    throw new StartupError(`MIN_AMOUNT_MINOR=${minAmountMinor} exceeds MAX_AMOUNT_MINOR=${maxAmountMinor}.`);
  }
}

export function assertAmountInRange(config: Config, parameterName: string, amountMinor: number): void {
  const settings = getConfiguredPaymentSettings(config);
  if (createAmountLimitSchema(settings).safeParse(amountMinor).success) return;
  throw new BadRequestError(
    'amount_out_of_range',
    `${parameterName}=${amountMinor} is outside ${settings.minAmountMinor} to ${settings.maxAmountMinor}`,
  );
}

/** Records `currency` on the first start, and refuses any other afterwards: stored amounts would change value. */
export async function recordCurrency(database: Database, currency: string): Promise<void> {
  await database('deployment_currency').insert({ currency }).onConflict().ignore();
  const recorded = getOnlyRow(await database<{ currency: string }>('deployment_currency'));
  if (recorded.currency !== currency) {
    throw new StartupError(`CURRENCY=${currency}, but the database holds amounts in ${recorded.currency}.`);
  }
}
