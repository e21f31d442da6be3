import { toAsciiDigits } from './digits.ts';

/**
 * The ISO 4217 currencies whose minor unit is not a hundredth. `Intl` is not asked, because its digits follow
 * display conventions, which differ between the server's and the phone's locale data.
 */
const CURRENCIES_BY_FRACTION_DIGITS = [
  { fractionDigits: 0, currencies: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ') },
  { fractionDigits: 3, currencies: 'BHD IQD JOD KWD LYD OMR TND'.split(' ') },
];
const DEFAULT_FRACTION_DIGITS = 2;

/** Up to this amount, the division in `formatMoney` displays exactly, and sums stay safe integers. */
export const MAX_SUPPORTED_AMOUNT_MINOR = 10 ** 14;

export interface AmountLimits {
  minAmountMinor: number;
  maxAmountMinor: number;
}

export function getFractionDigits(currency: string): number {
  const group = CURRENCIES_BY_FRACTION_DIGITS.find(({ currencies }) => currencies.includes(currency));
  return group?.fractionDigits ?? DEFAULT_FRACTION_DIGITS;
}

export function getMinorUnitsPerUnit(currency: string): number {
  return 10 ** getFractionDigits(currency);
}

/** Returns 0.50 to 5,000.00 in `currency`, with the minimum rounded up to a whole minor unit. */
export function getDefaultAmountLimits(currency: string): AmountLimits {
  const minorUnitsPerUnit = getMinorUnitsPerUnit(currency);
  return { minAmountMinor: Math.ceil(minorUnitsPerUnit / 2), maxAmountMinor: 5000 * minorUnitsPerUnit };
}

// Constructing a formatter costs about 100 times more than using one.
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${currency}:${fractionDigits}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** Returns "£12.40" for 1240. With `omitZeroFraction`, 2500000 is "£25,000". */
export function formatMoney(amountMinor: number, currency: string, options?: { omitZeroFraction?: boolean }): string {
  const amount = amountMinor / getMinorUnitsPerUnit(currency);
  const fractionDigits = options?.omitZeroFraction && Number.isInteger(amount) ? 0 : getFractionDigits(currency);
  return getFormatter(currency, fractionDigits).format(amount);
}

/** Returns "1234.50" for 123450: no symbol and no grouping, for form fields and CSV. */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  return (amountMinor / getMinorUnitsPerUnit(currency)).toFixed(getFractionDigits(currency));
}

function convertToAsciiNumber(text: string): string {
  return toAsciiDigits(text).replace(/٫/g, '.').replace(/٬/g, '');
}

/** Grouping is recognized only beside the other separator: "1,250" alone could be read either way. */
function removeGroupSeparators(text: string): string {
  if (/^\d{1,3}(,\d{3})+\.\d*$/.test(text)) return text.replace(/,/g, '');
  if (/^\d{1,3}(\.\d{3})+,\d*$/.test(text)) return text.replace(/\./g, '');
  return text;
}

/** Returns the minor units of a typed amount, or null unless `text` is an amount that `currency` can represent. */
export function parseAmount(text: string, currency: string): number | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(removeGroupSeparators(convertToAsciiNumber(text.trim())));
  if (!match) return null;

  const [, wholePart = '', fractionPart = ''] = match;
  const fractionDigits = getFractionDigits(currency);
  if (wholePart + fractionPart === '' || fractionPart.length > fractionDigits) return null;

  const amountMinor = Number(wholePart + fractionPart.padEnd(fractionDigits, '0'));
  return amountMinor <= MAX_SUPPORTED_AMOUNT_MINOR ? amountMinor : null;
}
