import { addDays, getWeekdayIndex, type LocalDate } from './time.ts';

export const DEFAULT_FEE_BASIS_POINTS = 250;
const BASIS_POINTS_PER_WHOLE = 10_000;
const BASIS_POINTS_PER_PERCENT = 100;
const DAYS_PER_WEEK = 7;

/** Returns the fee on a positive `amountMinor`, rounded half up. */
export function calculateFee(amountMinor: number, basisPoints: number): number {
  return Math.floor((amountMinor * basisPoints + BASIS_POINTS_PER_WHOLE / 2) / BASIS_POINTS_PER_WHOLE);
}

/** Returns `2.5%` for 250. */
export function formatFeeRate(basisPoints: number): string {
  return `${basisPoints / BASIS_POINTS_PER_PERCENT}%`;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns the first Monday after `date`. */
export function getNextWeekStart(date: LocalDate): LocalDate {
  return addDays(getWeekStart(date), DAYS_PER_WEEK);
}

const periodDateFormatter = new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', day: 'numeric', month: 'short' });

/** Returns `4 Jan – 10 Jan 2027`. `periodEnd` is exclusive, so the text ends on the Sunday before it. */
export function formatPeriod(period: { periodStart: LocalDate; periodEnd: LocalDate }): string {
  const lastDate = new Date(addDays(period.periodEnd, -1));
  const firstDay = periodDateFormatter.format(new Date(period.periodStart));
  return `${firstDay} – ${periodDateFormatter.format(lastDate)} ${lastDate.getUTCFullYear()}`;
}
