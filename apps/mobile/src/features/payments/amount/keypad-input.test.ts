import { parseAmount } from '@halal/domain/money';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyKey, DECIMAL_KEY, DELETE_KEY, formatKeypadText, toKeypadText } from './keypad-input.ts';

function typeKeys(keys, currency) {
  return keys.reduce((text, key) => applyKey(text, key, currency), '');
}

test.each([
  ['19.99', 'GBP', 1999],
  ['12.409', 'GBP', 1240],
  ['.5', 'GBP', 50],
  ['007', 'GBP', 700],
  ['500', 'JPY', 500],
  ['1.250', 'KWD', 1250],
])('typing %s in %s gives %i minor units', (keys, currency, expectedAmountMinor) => {
  expect(parseAmount(typeKeys(keys.split(''), currency), currency)).toBe(expectedAmountMinor);
});

test('every key sequence gives empty text or a valid amount', async () => {
  const key = fc.constantFrom(...'0123456789'.split(''), DECIMAL_KEY, DELETE_KEY);

  await fc.assert(
    fc.property(
      fc.array(key, { maxLength: 30, size: 'max' }),
      fc.constantFrom('GBP', 'JPY', 'KWD'),
      (keys, currency) => {
        const text = typeKeys(keys, currency);
        expect(text === '' || parseAmount(text, currency) !== null).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['', '£0'],
  ['1200', '£1,200'],
  ['12.', '£12.'],
  ['12.0', '£12.0'],
  ['12.40', '£12.40'],
])('the text "%s" is displayed as %s', (text, expectedText) => {
  expect(formatKeypadText(text, 'GBP')).toBe(expectedText);
});

test.each([
  [2000, 'GBP', '20'],
  [1240, 'GBP', '12.40'],
  [500, 'JPY', '500'],
  [null, 'GBP', ''],
])('%s minor units of %s become the text "%s"', (amountMinor, currency, expectedText) => {
  expect(toKeypadText(amountMinor, currency)).toBe(expectedText);
});
