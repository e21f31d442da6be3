import {
  findOverride,
  formatMinuteOfDay,
  getIntervalsOn,
  type OpeningHours,
  type OpeningInterval,
} from '@halal/domain/opening-hours';
import { addDays, getWeekdayIndex, MINUTES_PER_DAY, type LocalDate } from '@halal/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../ui/card.tsx';
import { formatLocalDay, WEEKDAY_NAMES } from '../../../ui/format.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { Text } from '../../../ui/text.tsx';

const SHOWN_DAY_COUNT = 7;

function formatIntervals(intervals: OpeningInterval[]): string {
  if (intervals.length === 0) return 'Closed';
  if (intervals.some(({ opensAt, closesAt }) => closesAt - opensAt === MINUTES_PER_DAY)) return 'Open 24 hours';
  return intervals
    .map(({ opensAt, closesAt }) => `${formatMinuteOfDay(opensAt)} – ${formatMinuteOfDay(closesAt)}`)
    .join('\n');
}

interface HoursRowProps {
  label: string;
  note?: string;
  intervals: OpeningInterval[];
  isToday?: boolean;
}

function HoursRow({ label, note, intervals, isToday }: HoursRowProps): ReactNode {
  const variant = isToday ? 'bodyStrong' : 'body';
  const color = isToday ? 'text' : 'textMuted';
  return (
    <Row accessible isWrapping style={styles.row}>
      <Column style={styles.label}>
        <Text variant={variant} color={color}>
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="captionStrong" color="accent">
            {note}
          </Text>
        )}
      </Column>
      <Text variant={variant} color={color} isTabular>
        {formatIntervals(intervals)}
      </Text>
    </Row>
  );
}

/** The next seven days from `today` in the business's time zone, then the special dates after them. */
function WeekRows({ hours, today }: { hours: OpeningHours; today: LocalDate }): ReactNode {
  const dates = Array.from({ length: SHOWN_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset));
  const laterOverrides = hours.overrides.filter(({ endsOn }) => endsOn >= addDays(today, SHOWN_DAY_COUNT));
  return (
    <>
      {dates.map((date) => (
        <HoursRow
          key={date}
          label={date === today ? 'Today' : (WEEKDAY_NAMES[getWeekdayIndex(date)] ?? date)}
          note={findOverride(hours, date)?.label}
          intervals={getIntervalsOn(hours, date)}
          isToday={date === today}
        />
      ))}
      {laterOverrides.length > 0 && <Divider />}
      {laterOverrides.map(({ startsOn, endsOn, label, intervals }, index) => (
        <HoursRow
          key={index}
          label={[...new Set([startsOn, endsOn])].map(formatLocalDay).join(' – ')}
          note={label}
          intervals={intervals}
        />
      ))}
    </>
  );
}

export function HoursPanel({ hours, today }: { hours: OpeningHours | null; today: LocalDate }): ReactNode {
  return (
    <Column gap={10}>
      <SectionHeader title="Opening hours" />
      <Card>
        {hours ? (
          <WeekRows hours={hours} today={today} />
        ) : (
          <Text color="textMuted">We don't know the hours yet. Check before you go.</Text>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', alignItems: 'flex-start' },
  label: { flexShrink: 1 },
});
