import { addDays, countDaysBetween, type DateRange, type LocalDate } from './time.ts';

/** 1 Muharram of the year 1 in the tabular Islamic calendar. */
const EPOCH_DATE = '0622-07-19';
const MAX_DAYS_PER_YEAR = 355;

export interface Observance {
  month: number;
  day: number;
  dayCount: number;
}

export const RAMADAN: Observance = { month: 9, day: 1, dayCount: 30 };
export const EID_AL_FITR: Observance = { month: 10, day: 1, dayCount: 1 };
export const EID_AL_ADHA: Observance = { month: 12, day: 10, dayCount: 1 };

/** Months have 30 and 29 days in turn, and 11 years of every 30 have a leap day. */
function getDateRange(year: number, { month, day, dayCount }: Observance): DateRange {
  const daysBeforeYear = 354 * (year - 1) + Math.floor((3 + 11 * year) / 30);
  const startsOn = addDays(EPOCH_DATE, daysBeforeYear + Math.ceil(29.5 * (month - 1)) + day - 1);
  return { startsOn, endsOn: addDays(startsOn, dayCount - 1) };
}

/**
 * Estimates the first occurrence of `observance` that has not ended by `today`. The observed dates depend on the moon's
 * sighting, and can differ by two days. It does not use `Intl`, whose calendars depend on the phone.
 */
export function estimateNextDates(observance: Observance, today: LocalDate): DateRange {
  let year = Math.floor(countDaysBetween(EPOCH_DATE, today) / MAX_DAYS_PER_YEAR);
  while (getDateRange(year, observance).endsOn < today) year++;
  return getDateRange(year, observance);
}

export function estimateNextEid(today: LocalDate): DateRange {
  const fitrDates = estimateNextDates(EID_AL_FITR, today);
  const adhaDates = estimateNextDates(EID_AL_ADHA, today);
  return fitrDates.startsOn < adhaDates.startsOn ? fitrDates : adhaDates;
}
