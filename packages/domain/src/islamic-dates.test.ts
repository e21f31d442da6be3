import { expect, test } from 'vitest';
import { EID_AL_ADHA, EID_AL_FITR, estimateNextDates, estimateNextEid, RAMADAN } from './islamic-dates.ts';
import { addDays } from './time.ts';

const ummAlQuraFormatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  month: 'numeric',
  day: 'numeric',
});

test.each([RAMADAN, EID_AL_FITR, EID_AL_ADHA])(
  'day $day of month $month is within two days of the Umm al-Qura calendar',
  (observance) => {
    for (let year = 2025; year <= 2075; year++) {
      const { startsOn } = estimateNextDates(observance, `${year}-01-01`);

      const nearbyDates = [-2, -1, 0, 1, 2].map((offset) => new Date(addDays(startsOn, offset)));
      expect(nearbyDates.map((date) => ummAlQuraFormatter.format(date))).toContain(
        `${observance.month}/${observance.day}`,
      );
    }
  },
);

test('on the last day of Ramadan, the estimate is the current month', () => {
  expect(estimateNextDates(RAMADAN, '2027-03-09')).toEqual({ startsOn: '2027-02-08', endsOn: '2027-03-09' });
});

test("after Ramadan, the estimate is the next year's", () => {
  expect(estimateNextDates(RAMADAN, '2027-03-10')).toEqual({ startsOn: '2028-01-28', endsOn: '2028-02-26' });
});

test.each([
  ['2027-01-10', '2027-03-10'],
  ['2027-03-11', '2027-05-17'],
])('on %s the next Eid is on %s', (today, eidDate) => {
  expect(estimateNextEid(today)).toEqual({ startsOn: eidDate, endsOn: eidDate });
});
