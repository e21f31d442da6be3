import { addDays, getLocalTime, getWeekdayIndex, MINUTES_PER_DAY, type LocalDate } from './time.ts';

/** Minutes from the opening day's midnight. `closesAt` exceeds 1440 for an overnight interval. */
export interface OpeningInterval {
  opensAt: number;
  closesAt: number;
}

/** Replaces the weekly hours from `startsOn` through `endsOn`. No `intervals` means closed. */
export interface HoursOverride {
  startsOn: LocalDate;
  endsOn: LocalDate;
  label: string;
  intervals: OpeningInterval[];
}

export interface OpeningHours {
  /** Seven lists, Monday first. */
  weekly: OpeningInterval[][];
  /** Where overrides overlap, the later entry applies. */
  overrides: HoursOverride[];
}

export interface HoursChange {
  /** 0 is today in the business's time zone. */
  dayOffset: number;
  date: LocalDate;
  minuteOfDay: number;
}

/** `nextChange` is null when the status does not change within `LOOKAHEAD_DAY_COUNT` days. */
export type OpenState = { status: 'unknown' } | { status: 'open' | 'closed'; nextChange: HoursChange | null };

const LOOKAHEAD_DAY_COUNT = 7;

export function findOverride(hours: OpeningHours, date: LocalDate): HoursOverride | undefined {
  return hours.overrides.findLast(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn);
}

export function getIntervalsOn(hours: OpeningHours, date: LocalDate): OpeningInterval[] {
  return findOverride(hours, date)?.intervals ?? hours.weekly[getWeekdayIndex(date)] ?? [];
}

/** Returns sorted, merged intervals from yesterday on, in minutes from the midnight of `today`. */
function buildTimeline(hours: OpeningHours, today: LocalDate): OpeningInterval[] {
  const intervals: OpeningInterval[] = [];
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const offsetMinutes = dayOffset * MINUTES_PER_DAY;
    for (const { opensAt, closesAt } of getIntervalsOn(hours, addDays(today, dayOffset))) {
      intervals.push({ opensAt: opensAt + offsetMinutes, closesAt: closesAt + offsetMinutes });
    }
  }
  intervals.sort((first, second) => first.opensAt - second.opensAt);

  const timeline: OpeningInterval[] = [];
  for (const interval of intervals) {
    const previous = timeline.at(-1);
    if (previous && interval.opensAt <= previous.closesAt) {
      previous.closesAt = Math.max(previous.closesAt, interval.closesAt);
    } else {
      timeline.push(interval);
    }
  }
  return timeline;
}

function toHoursChange(today: LocalDate, timelineMinute: number): HoursChange | null {
  const dayOffset = Math.floor(timelineMinute / MINUTES_PER_DAY);
  if (dayOffset > LOOKAHEAD_DAY_COUNT) return null;
  return { dayOffset, date: addDays(today, dayOffset), minuteOfDay: timelineMinute % MINUTES_PER_DAY };
}

export function getOpenState(hours: OpeningHours | null, timeZone: string, now: Date): OpenState {
  if (!hours) return { status: 'unknown' };

  const { date, minuteOfDay } = getLocalTime(now, timeZone);
  const interval = buildTimeline(hours, date).find(({ closesAt }) => closesAt > minuteOfDay);
  if (!interval) return { status: 'closed', nextChange: null };
  if (interval.opensAt > minuteOfDay) {
    return { status: 'closed', nextChange: toHoursChange(date, interval.opensAt) };
  }
  return { status: 'open', nextChange: toHoursChange(date, interval.closesAt) };
}

/** Formats minutes from midnight as `HH:MM`; 1560 is `02:00`. */
export function formatMinuteOfDay(minute: number): string {
  const hourText = String(Math.floor(minute / 60) % 24).padStart(2, '0');
  return `${hourText}:${String(minute % 60).padStart(2, '0')}`;
}
