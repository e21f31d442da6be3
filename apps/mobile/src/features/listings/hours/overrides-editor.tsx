import { MAX_OVERRIDE_COUNT } from '@halal/contracts/opening-hours';
import { estimateNextDates, estimateNextEid, RAMADAN } from '@halal/domain/islamic-dates';
import type { HoursOverride, OpeningInterval } from '@halal/domain/opening-hours';
import { addDays, type DateRange, type LocalDate } from '@halal/domain/time';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextButton } from '../../../ui/button.tsx';
import { Card, Divider } from '../../../ui/card.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SwitchRow } from '../../../ui/rows.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { DateRangeRows } from '../date-range-rows.tsx';
import { IntervalsEditor } from './intervals-editor.tsx';
import { removeItem, replaceItem } from './lists.ts';

interface Preset {
  label: string;
  isOpen: boolean;
  getDates: (today: LocalDate) => DateRange;
}

const PRESETS: Preset[] = [
  { label: 'Ramadan', isOpen: true, getDates: (today) => estimateNextDates(RAMADAN, today) },
  { label: 'Eid', isOpen: false, getDates: estimateNextEid },
  { label: 'Temporary closure', isOpen: false, getDates: (today) => ({ startsOn: today, endsOn: addDays(today, 6) }) },
];

interface OverrideCardProps {
  override: HoursOverride;
  usualIntervals: OpeningInterval[];
  labelError: string | undefined;
  onChange: (override: HoursOverride) => void;
  onRemove: () => void;
}

function OverrideCard({ override, usualIntervals, labelError, onChange, onRemove }: OverrideCardProps): ReactNode {
  const name = override.label || 'Special hours';
  return (
    <Card style={styles.card}>
      <TextField
        label="Occasion"
        value={override.label}
        error={labelError}
        enterKeyHint="done"
        onChangeText={(label) => onChange({ ...override, label })}
      />
      <Column>
        <DateRangeRows name={name} range={override} onChange={(range) => onChange({ ...override, ...range })} />
        <Divider />
        <SwitchRow
          title="Closed on these days"
          value={override.intervals.length === 0}
          onChange={(isClosed) => onChange({ ...override, intervals: isClosed ? [] : usualIntervals })}
        />
        <IntervalsEditor
          name={name}
          intervals={override.intervals}
          onChange={(intervals) => onChange({ ...override, intervals })}
        />
      </Column>
      <Row style={styles.actions}>
        <TextButton color="danger" label="Remove" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
      </Row>
    </Card>
  );
}

interface OverridesEditorProps {
  overrides: HoursOverride[];
  usualIntervals: OpeningInterval[];
  today: LocalDate;
  getLabelError: (index: number) => string | undefined;
  onChange: (overrides: HoursOverride[]) => void;
}

export function OverridesEditor({
  overrides,
  usualIntervals,
  today,
  getLabelError,
  onChange,
}: OverridesEditorProps): ReactNode {
  function addOverride({ label, isOpen, getDates }: Preset): void {
    const intervals = isOpen ? usualIntervals : [];
    onChange([...overrides, { label, ...getDates(today), intervals }]);
  }

  return (
    <Column gap={12}>
      <Column gap={4}>
        <SectionHeader title="Special hours" />
        <Text color="textMuted">
          They replace your usual hours on some dates. We suggest the expected dates of Ramadan and Eid; change them to
          follow your local moon sighting.
        </Text>
      </Column>
      {overrides.map((override, index) => (
        <OverrideCard
          key={index}
          override={override}
          usualIntervals={usualIntervals}
          labelError={getLabelError(index)}
          onChange={(nextOverride) => onChange(replaceItem(overrides, index, nextOverride))}
          onRemove={() => onChange(removeItem(overrides, index))}
        />
      ))}
      {overrides.length < MAX_OVERRIDE_COUNT && (
        <Row isWrapping>
          {PRESETS.map((preset) => (
            <Button
              key={preset.label}
              variant="secondary"
              isCompact
              icon={Plus}
              label={preset.label}
              accessibilityLabel={`Add ${preset.label}`}
              onPress={() => addOverride(preset)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 }, actions: { paddingTop: 6 } });
