import { getLocalDate, type LocalDate } from '@halal/domain/time';
import { useCurrentMinute } from '../../device/hooks.ts';

/** Returns today's date in `timeZone`, or in the phone's for a business that is not listed yet. */
export function useToday(timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone): LocalDate {
  return getLocalDate(useCurrentMinute(), timeZone);
}
