import { formatDecimalAmount, formatMoney, getFractionDigits, parseAmount } from '@halal/domain/money';

export const DECIMAL_KEY = '.';
export const DELETE_KEY = 'delete';

/** Enough for the limits of any currency, and within the amounts that `parseAmount` supports. */
const MAX_WHOLE_DIGIT_COUNT = 10;

/** Returns the amount text after a press of `key`. A key that would make it invalid changes nothing. */
export function applyKey(text: string, key: string, currency: string): string {
  if (key === DELETE_KEY) return text.slice(0, -1);

  const [wholePart = '', fractionPart] = text.split(DECIMAL_KEY);
  if (key === DECIMAL_KEY)
    return fractionPart === undefined && getFractionDigits(currency) > 0 ? `${wholePart || '0'}.` : text;
  if (fractionPart !== undefined) return fractionPart.length < getFractionDigits(currency) ? text + key : text;
  if (wholePart === '0') return key;
  return wholePart.length < MAX_WHOLE_DIGIT_COUNT ? text + key : text;
}

/** Returns the text that typing `amountMinor` gives: "20" or "12.40", and "" for null. */
export function toKeypadText(amountMinor: number | null, currency: string): string {
  return amountMinor === null ? '' : formatDecimalAmount(amountMinor, currency).replace(/\.0+$/, '');
}

/** Returns "£1,200." for "1200.": only the typed fraction digits, so that every accepted key changes the display. */
export function formatKeypadText(text: string, currency: string): string {
  const [wholePart = '', fractionPart] = text.split(DECIMAL_KEY);
  const wholeText = formatMoney(parseAmount(wholePart, currency) ?? 0, currency, { omitZeroFraction: true });
  return fractionPart === undefined ? wholeText : wholeText + DECIMAL_KEY + fractionPart;
}
