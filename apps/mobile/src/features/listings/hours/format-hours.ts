import { groupDays } from '@halal/domain/hours-editing';
import { formatMinuteOfDay, type OpeningHours, type OpeningInterval } from '@halal/domain/opening-hours';
import { MINUTES_PER_DAY } from '@halal/domain/time';
import { WEEKDAY_NAMES } from '../../../ui/format.ts';

const SHORT_DAY_NAMES = WEEKDAY_NAMES.map((name) => name.slice(0, 3));

function formatInterval({ opensAt, closesAt }: OpeningInterval): string {
  if (closesAt - opensAt === MINUTES_PER_DAY) return '24 hours';
  return `${formatMinuteOfDay(opensAt)}–${formatMinuteOfDay(closesAt)}`;
}

/** One line for each run of days, such as `Mon–Fri 09:00–17:00`. */
export function summarizeHours(hours: OpeningHours | null): string {
  if (!hours) return 'No hours shown';
  const weekLines = groupDays(hours.weekly).map(({ firstDayIndex, lastDayIndex, intervals }) => {
    const days = [...new Set([firstDayIndex, lastDayIndex])].map((dayIndex) => SHORT_DAY_NAMES[dayIndex]).join('–');
    return `${days} ${intervals.map(formatInterval).join(', ') || 'closed'}`;
  });
  const overrideLabels = hours.overrides.map(({ label }) => label).join(', ');
  return [...weekLines, ...(overrideLabels ? [`Special hours: ${overrideLabels}`] : [])].join('\n');
}
