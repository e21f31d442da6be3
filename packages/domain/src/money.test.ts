import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatDecimalAmount,
  formatMoney,
  getDefaultAmountLimits,
  MAX_SUPPORTED_AMOUNT_MINOR,
  parseAmount,
} from './money.ts';
import { calculateTransactionPoints } from './transaction-points.ts';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };
const amountArbitrary = fc.integer({ min: 0, max: MAX_SUPPORTED_AMOUNT_MINOR });
const currencyArbitrary = fc.constantFrom('GBP', 'JPY', 'KWD', 'IDR');

test.each([
  ['12,40', 'GBP', 1240],
  ['١٢٫٤٠', 'GBP', 1240],
  ['۱۲٫۴۰', 'GBP', 1240],
  ['19.99', 'GBP', 1999],
  ['500', 'JPY', 500],
  ['1.250', 'KWD', 1250],
  [' 12.4 ', 'GBP', 1240],
  ['12.', 'GBP', 1200],
  ['.5', 'GBP', 50],
  ['5,000.00', 'GBP', 500_000],
  ['5.000,00', 'GBP', 500_000],
])('parseAmount(%j, %s) is %i', (text, currency, expectedAmountMinor) => {
  expect(parseAmount(text, currency)).toBe(expectedAmountMinor);
});

test.each(['', '.', '-5', '1e3', '12.345', '1,250', '1.2.3', '12 40', 'NaN', '9'.repeat(20)])(
  'parseAmount(%j, GBP) is null',
  (text) => {
    expect(parseAmount(text, 'GBP')).toBeNull();
  },
);

test('parseAmount rejects a fraction in a currency without one', () => {
  expect(parseAmount('500.5', 'JPY')).toBeNull();
});

test('parseAmount inverts formatDecimalAmount', async () => {
  await fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, (amountMinor, currency) => {
      expect(parseAmount(formatDecimalAmount(amountMinor, currency), currency)).toBe(amountMinor);
    }),
    PROPERTY_OPTIONS,
  );
});

test('formatMoney shows exactly the digits of amountMinor', async () => {
  await fc.assert(
    fc.property(amountArbitrary, currencyArbitrary, (amountMinor, currency) => {
      expect(Number(formatMoney(amountMinor, currency).replace(/\D/g, ''))).toBe(amountMinor);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [1240, 'GBP', '£12.40'],
  [-950, 'GBP', '-£9.50'],
  [500, 'JPY', '¥500'],
])('formatMoney(%i, %s) is %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

test('omitZeroFraction omits only a fraction of zero', () => {
  expect(formatMoney(2_500_000, 'GBP', { omitZeroFraction: true })).toBe('£25,000');
  expect(formatMoney(1240, 'GBP', { omitZeroFraction: true })).toBe('£12.40');
});

test.each([
  ['GBP', 50, 500_000],
  ['JPY', 1, 5000],
  ['KWD', 500, 5_000_000],
])('the default limits in %s are %i to %i', (currency, minAmountMinor, maxAmountMinor) => {
  expect(getDefaultAmountLimits(currency)).toEqual({ minAmountMinor, maxAmountMinor });
});

test.each([
  ['payment', 1240, 'GBP', 12],
  ['payment', 99, 'GBP', 0],
  ['payment', 1999, 'KWD', 1],
  ['donation', 2000, 'GBP', 10],
  ['donation', 399, 'GBP', 1],
  ['donation', 500, 'JPY', 250],
])('a %s of %i in %s earns %i points', (type, amountMinor, currency, expectedPoints) => {
  expect(calculateTransactionPoints(type, amountMinor, currency)).toBe(expectedPoints);
});

test('splitting a payment never earns more points', async () => {
  const paymentArbitrary = fc.integer({ min: 50, max: 500_000 });
  const getPoints = (amountMinor) => calculateTransactionPoints('payment', amountMinor, 'GBP');
  await fc.assert(
    fc.property(paymentArbitrary, paymentArbitrary, (first, second) => {
      expect(getPoints(first) + getPoints(second)).toBeLessThanOrEqual(getPoints(first + second));
    }),
    PROPERTY_OPTIONS,
  );
});
