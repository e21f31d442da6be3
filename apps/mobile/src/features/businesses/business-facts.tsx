import type { BusinessSummary } from '@halal/contracts/businesses';
import { formatMinuteOfDay, getOpenState, type HoursChange } from '@halal/domain/opening-hours';
import { getWeekdayIndex } from '@halal/domain/time';
import type { ReactNode } from 'react';
import { useCurrentMinute } from '../../device/hooks.ts';
import { formatDistance, WEEKDAY_NAMES } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';
import { formatBusinessKind } from './categories.ts';

/** A closing time before this minute of tomorrow reads as tonight's. */
const END_OF_NIGHT_MINUTE = 6 * 60;

/** Returns what follows "Open" or "Closed", such as ` until 23:00` or ` until Mon 09:00`. */
function formatNextChange(isOpen: boolean, change: HoursChange | null): string {
  if (!change) return isOpen ? ' 24 hours' : '';
  const isTonight = isOpen && change.dayOffset === 1 && change.minuteOfDay <= END_OF_NIGHT_MINUTE;
  const time = formatMinuteOfDay(change.minuteOfDay);
  if (change.dayOffset === 0 || isTonight) return ` until ${time}`;
  return ` until ${WEEKDAY_NAMES[getWeekdayIndex(change.date)]?.slice(0, 3)} ${time}`;
}

interface BusinessFactsProps {
  business: BusinessSummary;
  /** Null when the user's position is unknown. */
  distanceMeters?: number | null;
  /** Replaces the cuisine or category. */
  kind?: string;
  /** Adds the closing or opening time, and puts the hours on a line of their own. */
  isDetailed?: boolean;
  isLarge?: boolean;
}

/** A line such as "Turkish · 2.0 km · Open". Unknown hours show as neither open nor closed. */
export function BusinessFacts({
  business,
  distanceMeters,
  kind = formatBusinessKind(business),
  isDetailed,
  isLarge,
}: BusinessFactsProps): ReactNode {
  const state = getOpenState(business.isAvailable ? business.hours : null, business.timeZone, useCurrentMinute());
  const isLargeText = useIsLargeText();
  const isOpen = state.status === 'open';
  return (
    <Text variant={isLarge ? 'body' : 'caption'} color="textMuted">
      {typeof distanceMeters === 'number' ? `${kind} · ${formatDistance(distanceMeters)}` : kind}
      {state.status !== 'unknown' && (
        <>
          {isDetailed || isLargeText ? '\n' : ' · '}
          <Text variant={isLarge ? 'bodyStrong' : 'captionStrong'} color={isOpen ? 'brand' : 'danger'}>
            {isOpen ? 'Open' : 'Closed'}
          </Text>
          {isDetailed && formatNextChange(isOpen, state.nextChange)}
        </>
      )}
    </Text>
  );
}
