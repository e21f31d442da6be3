import { toSupportedTimeZone, type LocalDate } from '@halal/domain/time';

/** The app's text is English, and dates and numbers follow it. */
const LOCALE = 'en-GB';

const countFormat = new Intl.NumberFormat(LOCALE);
const localDateFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});
const localDayFormat = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short', timeZone: 'UTC' });

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** `1,284` */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** `1 payment`, `23 payments` */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** `4 Jan 2027` */
export function formatLocalDate(date: LocalDate): string {
  return localDateFormat.format(new Date(date));
}

/** `4 Jan` */
export function formatLocalDay(date: LocalDate): string {
  return localDayFormat.format(new Date(date));
}

/** `19:42`, in `timeZone` or else the phone's. */
export function formatTime(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleTimeString(LOCALE, {
    hour: '2-digit',
    minute: '2-digit',
    timeZone: timeZone && toSupportedTimeZone(timeZone),
  });
}

/** `4 Jan 2027`, in `timeZone` or else the phone's. */
export function formatDate(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: timeZone && toSupportedTimeZone(timeZone),
  });
}

/** `January 2027` */
export function formatMonth(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(LOCALE, { month: 'long', year: 'numeric' });
}

/** `Today, 19:42` or `4 Jan 2027, 19:42` */
export function formatDateTime(timestamp: string, now: Date, timeZone?: string): string {
  const date = formatDate(timestamp, timeZone);
  const isToday = date === formatDate(now.toISOString(), timeZone);
  return `${isToday ? 'Today' : date}, ${formatTime(timestamp, timeZone)}`;
}

/** `0.8 km`, `12 km`. The position is rounded to about 100 m, so nothing finer is shown. */
export function formatDistance(distanceMeters: number): string {
  const kilometers = Math.max(0.1, distanceMeters / 1000);
  return `${kilometers < 9.95 ? kilometers.toFixed(1) : formatCount(Math.round(kilometers))}\u00A0km`;
}
