import { countDaysBetween, getLocalDate, type LocalDate } from '@halal/domain/time';
import { formatLocalDay } from '../../ui/format.ts';

const MAX_COUNTDOWN_DAY_COUNT = 7;

export function formatDealEnd(endsOn: LocalDate, timeZone: string, now: Date): string {
  const dayCount = countDaysBetween(getLocalDate(now, timeZone), endsOn);
  if (dayCount < 0) return 'Ended';
  if (dayCount === 0) return 'Ends today';
  if (dayCount === 1) return 'Ends tomorrow';
  return dayCount <= MAX_COUNTDOWN_DAY_COUNT ? `Ends in ${dayCount} days` : `Ends ${formatLocalDay(endsOn)}`;
}
