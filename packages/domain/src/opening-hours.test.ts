import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getOpenState } from './opening-hours.ts';
import { getLocalTime, getWeekdayIndex } from './time.ts';

const fridayNightHours = { weekly: [[], [], [], [], [{ opensAt: 1080, closesAt: 1560 }], [], []], overrides: [] };

function createDailyHours(opensAt, closesAt, overrides = []) {
  return { weekly: Array.from({ length: 7 }, () => [{ opensAt, closesAt }]), overrides };
}

test('Friday 18:00-02:00 is open on Saturday at 01:00', () => {
  const state = getOpenState(fridayNightHours, 'Europe/London', new Date('2027-01-09T01:00Z'));

  expect(state).toMatchObject({ status: 'open', nextChange: { dayOffset: 0, minuteOfDay: 120 } });
});

test('Friday 18:00-02:00 is closed on Saturday at 02:00', () => {
  const state = getOpenState(fridayNightHours, 'Europe/London', new Date('2027-01-09T02:00Z'));

  expect(state).toMatchObject({ status: 'closed', nextChange: { date: '2027-01-15', minuteOfDay: 1080 } });
});

test('Singapore 10:00-22:00 is closed at 15:00 UTC', () => {
  const state = getOpenState(createDailyHours(600, 1320), 'Asia/Singapore', new Date('2027-01-11T15:00Z'));

  expect(state.status).toBe('closed');
});

test('unknown hours are neither open nor closed', () => {
  expect(getOpenState(null, 'Europe/London', new Date('2027-01-11T15:00Z'))).toEqual({ status: 'unknown' });
});

test('24-hour opening has no closing time', () => {
  const state = getOpenState(createDailyHours(0, 1440), 'Europe/London', new Date('2027-01-11T15:00Z'));

  expect(state).toEqual({ status: 'open', nextChange: null });
});

test('a dated override replaces the weekly hours through its end date', () => {
  const closure = { startsOn: '2027-03-09', endsOn: '2027-03-10', label: 'Eid', intervals: [] };

  const state = getOpenState(createDailyHours(600, 1320, [closure]), 'Europe/London', new Date('2027-03-10T12:00Z'));

  expect(state).toMatchObject({ status: 'closed', nextChange: { date: '2027-03-11', minuteOfDay: 600 } });
});

test('open status equals membership in the set of open minutes of the week', async () => {
  const interval = fc
    .tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 1, max: 1440 }))
    .map(([opensAt, duration]) => ({ opensAt, closesAt: opensAt + duration }));
  const week = fc.array(fc.array(interval, { maxLength: 2 }), { minLength: 7, maxLength: 7 });
  const instant = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  const zone = fc.constantFrom('Europe/London', 'Asia/Kathmandu', 'Pacific/Auckland', 'America/New_York');

  await fc.assert(
    fc.property(week, instant, zone, (weekly, now, timeZone) => {
      const openMinutes = new Set();
      for (const [dayIndex, intervals] of weekly.entries()) {
        for (const { opensAt, closesAt } of intervals) {
          for (let minute = opensAt; minute < closesAt; minute++) openMinutes.add((dayIndex * 1440 + minute) % 10_080);
        }
      }
      const { date, minuteOfDay } = getLocalTime(now, timeZone);
      const isOpen = openMinutes.has(getWeekdayIndex(date) * 1440 + minuteOfDay);

      expect(getOpenState({ weekly, overrides: [] }, timeZone, now).status).toBe(isOpen ? 'open' : 'closed');
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a time zone that the runtime does not know does not throw', () => {
  const state = getOpenState(createDailyHours(0, 1440), 'Europe/Unknown', new Date('2027-01-11T15:00Z'));

  expect(state.status).toBe('open');
});
