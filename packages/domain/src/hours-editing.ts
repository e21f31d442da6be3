import type { OpeningInterval } from './opening-hours.ts';
import { MINUTES_PER_DAY } from './time.ts';

export const DEFAULT_INTERVAL: OpeningInterval = { opensAt: 9 * 60, closesAt: 17 * 60 };

const BREAK_MINUTES = 60;
const ADDED_INTERVAL_MINUTES = 4 * 60;

/** Takes two clock times. A closing time at or before the opening time falls on the next day. */
export function createInterval(openingMinute: number, closingMinute: number): OpeningInterval {
  const opensAt = openingMinute % MINUTES_PER_DAY;
  const closesAt = closingMinute % MINUTES_PER_DAY;
  return { opensAt, closesAt: closesAt > opensAt ? closesAt : closesAt + MINUTES_PER_DAY };
}

/** Returns an interval that follows `intervals` after a break, for a split day. */
export function suggestNextInterval(intervals: OpeningInterval[]): OpeningInterval {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) return DEFAULT_INTERVAL;
  const opensAt = lastInterval.closesAt + BREAK_MINUTES;
  return createInterval(opensAt, opensAt + ADDED_INTERVAL_MINUTES);
}

/** Returns the hours of the first open day, or the default for a week without one. */
export function getUsualIntervals(weekly: OpeningInterval[][]): OpeningInterval[] {
  return weekly.find((intervals) => intervals.length > 0) ?? [DEFAULT_INTERVAL];
}

function areIntervalsEqual(first: OpeningInterval[], second: OpeningInterval[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ opensAt, closesAt }, index) => opensAt === second[index]?.opensAt && closesAt === second[index].closesAt,
    )
  );
}

/** Whether every open day has the same hours. */
export function hasUniformHours(weekly: OpeningInterval[][]): boolean {
  const usualIntervals = getUsualIntervals(weekly);
  return weekly.every((intervals) => intervals.length === 0 || areIntervalsEqual(intervals, usualIntervals));
}

/** Gives every open day `intervals`. Closed days stay closed. */
export function setOpenDayIntervals(weekly: OpeningInterval[][], intervals: OpeningInterval[]): OpeningInterval[][] {
  return weekly.map((dayIntervals) => (dayIntervals.length > 0 ? intervals : []));
}

export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
  intervals: OpeningInterval[];
}

/** Merges consecutive days that have the same hours, such as Monday to Friday. */
export function groupDays(weekly: OpeningInterval[][]): DayRange[] {
  const ranges: DayRange[] = [];
  weekly.forEach((intervals, dayIndex) => {
    const previousRange = ranges.at(-1);
    if (previousRange && areIntervalsEqual(previousRange.intervals, intervals)) previousRange.lastDayIndex = dayIndex;
    else ranges.push({ firstDayIndex: dayIndex, lastDayIndex: dayIndex, intervals });
  });
  return ranges;
}
