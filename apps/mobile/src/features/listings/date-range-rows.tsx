import type { LocalDate } from '@halal/domain/time';
import type { ReactNode } from 'react';
import { useServices } from '../../device/services.ts';
import { Divider } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/rows.tsx';

interface DateRange {
  startsOn: LocalDate;
  endsOn: LocalDate;
}

interface DateRangeRowsProps {
  /** Tells screen readers what the dates belong to. */
  name: string;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** The first and last day, both inclusive. Moving one past the other takes the other along. */
export function DateRangeRows({ name, range: { startsOn, endsOn }, onChange }: DateRangeRowsProps): ReactNode {
  const { DateTimeInput } = useServices().dialogs;
  const firstDayInput = (
    <DateTimeInput
      mode="date"
      accessibilityLabel={`${name}: first day`}
      value={startsOn}
      onChange={(date) => onChange({ startsOn: date, endsOn: date > endsOn ? date : endsOn })}
    />
  );
  const lastDayInput = (
    <DateTimeInput
      mode="date"
      accessibilityLabel={`${name}: last day`}
      value={endsOn}
      onChange={(date) => onChange({ startsOn: date < startsOn ? date : startsOn, endsOn: date })}
    />
  );
  return (
    <Column>
      <ListRow title="First day" trailing={firstDayInput} />
      <Divider />
      <ListRow title="Last day" trailing={lastDayInput} />
    </Column>
  );
}
