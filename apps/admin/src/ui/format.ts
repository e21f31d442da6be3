import { DAY_MS, HOUR_MS, MINUTE_MS, type LocalDate } from '@halal/domain/time';

const LOCALE = 'en-GB';

const dateTimeFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
// A LocalDate parses as midnight UTC, so it is also formatted in UTC.
const dateFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short', timeZone: 'UTC' });

/** Formats an ISO 8601 instant in the browser's time zone. */
export function formatDateTime(timestamp: string): string {
  return dateTimeFormat.format(new Date(timestamp));
}

export function formatDate(date: LocalDate): string {
  return dateFormat.format(new Date(date));
}

export function formatDay(date: LocalDate): string {
  return dayFormat.format(new Date(date));
}

export function formatDateRange(startsOn: LocalDate, endsOn: LocalDate): string {
  return dateFormat.formatRange(new Date(startsOn), new Date(endsOn));
}

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the time since `timestamp` in its largest unit, such as `3 days`. */
export function formatAge(timestamp: string): string {
  const ageMs = Date.now() - Date.parse(timestamp);
  if (ageMs >= DAY_MS) return formatCount(Math.floor(ageMs / DAY_MS), 'day');
  if (ageMs >= HOUR_MS) return formatCount(Math.floor(ageMs / HOUR_MS), 'hour');
  return formatCount(Math.max(1, Math.floor(ageMs / MINUTE_MS)), 'minute');
}
