import { MAX_INTERVALS_PER_DAY } from '@halal/contracts/opening-hours';
import { createInterval, suggestNextInterval } from '@halal/domain/hours-editing';
import { formatMinuteOfDay, type OpeningInterval } from '@halal/domain/opening-hours';
import { MINUTES_PER_DAY } from '@halal/domain/time';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useServices } from '../../../device/services.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Tag } from '../../../ui/tag.tsx';
import { Text } from '../../../ui/text.tsx';
import { removeItem, replaceItem } from './lists.ts';

function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function getIntervalNote({ opensAt, closesAt }: OpeningInterval): string | null {
  if (closesAt - opensAt === MINUTES_PER_DAY) return '24 hours';
  return closesAt > MINUTES_PER_DAY ? 'Next day' : null;
}

interface IntervalInputProps {
  name: string;
  interval: OpeningInterval;
  onChange: (interval: OpeningInterval) => void;
}

function IntervalInput({ name, interval, onChange }: IntervalInputProps): ReactNode {
  const { DateTimeInput } = useServices().dialogs;
  const note = getIntervalNote(interval);
  return (
    <Row isFlexible isWrapping>
      <DateTimeInput
        mode="time"
        accessibilityLabel={`${name}: opening time`}
        value={formatMinuteOfDay(interval.opensAt)}
        onChange={(time) => onChange(createInterval(parseClockTime(time), interval.closesAt))}
      />
      <Row>
        <Text color="textMuted">to</Text>
        <DateTimeInput
          mode="time"
          accessibilityLabel={`${name}: closing time`}
          value={formatMinuteOfDay(interval.closesAt)}
          onChange={(time) => onChange(createInterval(interval.opensAt, parseClockTime(time)))}
        />
      </Row>
      {note && <Tag label={note} tone="info" />}
    </Row>
  );
}

interface IntervalsEditorProps {
  /** Tells screen readers which day the controls belong to. */
  name: string;
  intervals: OpeningInterval[];
  onChange: (intervals: OpeningInterval[]) => void;
}

/** The opening times of one day. The first row adds a further interval, and the others remove themselves. */
export function IntervalsEditor({ name, intervals, onChange }: IntervalsEditorProps): ReactNode {
  return (
    <Column gap={8}>
      {intervals.map((interval, index) => (
        <Row key={index}>
          <IntervalInput
            name={index === 0 ? name : `${name}, period ${index + 1}`}
            interval={interval}
            onChange={(nextInterval) => onChange(replaceItem(intervals, index, nextInterval))}
          />
          {index === 0 ? (
            <IconButton
              icon={Plus}
              color="brand"
              accessibilityLabel={`${name}: add hours after a break`}
              isDisabled={intervals.length >= MAX_INTERVALS_PER_DAY}
              onPress={() => onChange([...intervals, suggestNextInterval(intervals)])}
            />
          ) : (
            <IconButton
              icon={X}
              variant="plain"
              color="textMuted"
              accessibilityLabel={`${name}: remove period ${index + 1}`}
              onPress={() => onChange(removeItem(intervals, index))}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}
