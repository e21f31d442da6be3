import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateFee, formatFeeRate, formatPeriod, getNextWeekStart, getWeekStart } from './settlements.ts';

const SEED = 20_270_110;
const amountMinorArbitrary = fc.integer({ min: 1, max: 10 ** 11 });
const basisPointsArbitrary = fc.integer({ min: 0, max: 10_000 });

test.each([
  { amountMinor: 1240, basisPoints: 250, feeMinor: 31 },
  { amountMinor: 59, basisPoints: 250, feeMinor: 1 },
  { amountMinor: 60, basisPoints: 250, feeMinor: 2 },
  { amountMinor: 100, basisPoints: 250, feeMinor: 3 },
  { amountMinor: 500_000, basisPoints: 0, feeMinor: 0 },
])('the fee on $amountMinor at $basisPoints basis points is $feeMinor', ({ amountMinor, basisPoints, feeMinor }) => {
  expect(calculateFee(amountMinor, basisPoints)).toBe(feeMinor);
});

test('a fee is the nearest minor unit to the exact fee, and the higher one on a tie', async () => {
  await fc.assert(
    fc.property(amountMinorArbitrary, basisPointsArbitrary, (amountMinor, basisPoints) => {
      const scaledFee = BigInt(calculateFee(amountMinor, basisPoints)) * 10_000n;
      const scaledRoundingError = scaledFee - BigInt(amountMinor) * BigInt(basisPoints);

      expect(scaledRoundingError).toBeGreaterThan(-5000n);
      expect(scaledRoundingError).toBeLessThanOrEqual(5000n);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('a fee never exceeds its amount', async () => {
  await fc.assert(
    fc.property(amountMinorArbitrary, basisPointsArbitrary, (amountMinor, basisPoints) => {
      expect(calculateFee(amountMinor, basisPoints)).toBeLessThanOrEqual(amountMinor);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test.each(['2026-12-28', '2026-12-31', '2027-01-03'])('%s is in the week from 28 December to 4 January', (date) => {
  expect([getWeekStart(date), getNextWeekStart(date)]).toEqual(['2026-12-28', '2027-01-04']);
});

test('a period is formatted up to its last day', () => {
  expect(formatPeriod({ periodStart: '2026-12-28', periodEnd: '2027-01-04' })).toBe('28 Dec – 3 Jan 2027');
});

test('a fee rate is formatted as a percentage', () => {
  expect([250, 199, 0].map(formatFeeRate)).toEqual(['2.5%', '1.99%', '0%']);
});
