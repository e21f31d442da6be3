export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** A calendar date without a time zone, as `YYYY-MM-DD`. Two of them compare as strings. */
export type LocalDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  startsOn: LocalDate;
  endsOn: LocalDate;
}

export interface LocalTime {
  date: LocalDate;
  minuteOfDay: number;
}

/**
 * Returns the canonical name of `timeZone`, or undefined if `Intl` does not know it. An old phone may not know a renamed
 * zone, such as Europe/Kyiv, and undefined then selects its own zone, the best estimate.
 */
export function toSupportedTimeZone(timeZone: string | undefined): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

// Constructing a formatter costs about 100 times more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: toSupportedTimeZone(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the wall-clock date and time of `instant` in the IANA `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const fields = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return {
    date: `${fields.year}-${fields.month}-${fields.day}`,
    minuteOfDay: Number(fields.hour) * 60 + Number(fields.minute),
  };
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getLocalTime(instant, timeZone).date;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
