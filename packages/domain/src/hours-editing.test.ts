import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createInterval, groupDays, hasUniformHours, suggestNextInterval } from './hours-editing.ts';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };
const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

const LUNCH = [{ opensAt: 720, closesAt: 900 }];
const DINNER = [{ opensAt: 1080, closesAt: 1380 }];

function isStorable({ opensAt, closesAt }) {
  return opensAt >= 0 && opensAt < 1440 && closesAt > opensAt && closesAt <= opensAt + 1440;
}

test('a closing time before the opening time falls on the next day', () => {
  expect(createInterval(18 * 60, 2 * 60)).toEqual({ opensAt: 1080, closesAt: 1560 });
});

test('equal opening and closing times mean 24 hours', () => {
  expect(createInterval(0, 0)).toEqual({ opensAt: 0, closesAt: 1440 });
});

test('any two clock times give a storable interval', async () => {
  const property = fc.property(minuteArbitrary, minuteArbitrary, (opensAt, closesAt) =>
    isStorable(createInterval(opensAt, closesAt)),
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the interval suggested after any other is storable', async () => {
  const property = fc.property(minuteArbitrary, minuteArbitrary, (opensAt, closesAt) =>
    isStorable(suggestNextInterval([createInterval(opensAt, closesAt)])),
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('closed days do not affect whether hours are uniform', () => {
  expect(hasUniformHours([[], LUNCH, LUNCH, LUNCH, LUNCH, LUNCH, []])).toBe(true);
  expect(hasUniformHours([[], LUNCH, LUNCH, LUNCH, LUNCH, DINNER, []])).toBe(false);
});

test('groupDays merges only consecutive days with equal hours', () => {
  expect(groupDays([LUNCH, LUNCH, LUNCH, LUNCH, DINNER, LUNCH, []])).toEqual([
    { firstDayIndex: 0, lastDayIndex: 3, intervals: LUNCH },
    { firstDayIndex: 4, lastDayIndex: 4, intervals: DINNER },
    { firstDayIndex: 5, lastDayIndex: 5, intervals: LUNCH },
    { firstDayIndex: 6, lastDayIndex: 6, intervals: [] },
  ]);
});
