import { addDays, countDaysBetween, type DateRange } from '@halal/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../device/services.ts';
import { Divider } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

/** A label and its picker, which moves below the label when the text is large. */
export function PickerRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
    </Row>
  );
}

interface DateRangeRowsProps {
  /** Tells screen readers what the dates belong to. */
  name: string;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** The first and last day, both inclusive. As in a calendar, moving the first day keeps the length of the range. */
export function DateRangeRows({ name, range: { startsOn, endsOn }, onChange }: DateRangeRowsProps): ReactNode {
  const { DateTimeInput } = useServices().dialogs;
  return (
    <Column>
      <PickerRow label="First day">
        <DateTimeInput
          mode="date"
          accessibilityLabel={`${name}: first day`}
          value={startsOn}
          onChange={(date) => onChange({ startsOn: date, endsOn: addDays(date, countDaysBetween(startsOn, endsOn)) })}
        />
      </PickerRow>
      <Divider />
      <PickerRow label="Last day">
        <DateTimeInput
          mode="date"
          accessibilityLabel={`${name}: last day`}
          value={endsOn}
          minimumDate={startsOn}
          onChange={(date) => onChange({ startsOn, endsOn: date < startsOn ? startsOn : date })}
        />
      </PickerRow>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54, paddingVertical: 8, justifyContent: 'space-between' } });
