import { getMinorUnitsPerUnit } from './money.ts';

const CURRENCY_UNITS_PER_POINT = { payment: 1, donation: 2 };

export function calculateTransactionPoints(
  type: 'payment' | 'donation',
  amountMinor: number,
  currency: string,
): number {
  return Math.floor(amountMinor / (CURRENCY_UNITS_PER_POINT[type] * getMinorUnitsPerUnit(currency)));
}
