import type { BusinessBody } from '@halal/contracts/admin-businesses';
import { MAX_INTERVALS_PER_DAY, MAX_OVERRIDE_COUNT } from '@halal/contracts/opening-hours';
import { createInterval, DEFAULT_INTERVAL, suggestNextInterval } from '@halal/domain/hours-editing';
import { formatMinuteOfDay, type OpeningHours, type OpeningInterval } from '@halal/domain/opening-hours';
import { ActionIcon, Button, Checkbox, Fieldset, Group, Stack, Text, TextInput } from '@mantine/core';
import { Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../ui/form/fields.tsx';
import { FieldRow } from './field-groups.tsx';
import { WEEKDAY_NAMES } from './labels.ts';

const DEFAULT_HOURS: OpeningHours = { weekly: WEEKDAY_NAMES.map(() => [DEFAULT_INTERVAL]), overrides: [] };

function TimeInput({
  label,
  minute,
  onChange,
}: {
  label: string;
  minute: number;
  onChange: (minute: number) => void;
}): ReactNode {
  return (
    <TextInput
      type="time"
      size="xs"
      w={110}
      aria-label={label}
      value={formatMinuteOfDay(minute)}
      onChange={({ target }) => {
        if (target.value) onChange(Number(target.value.slice(0, 2)) * 60 + Number(target.value.slice(3, 5)));
      }}
    />
  );
}

interface IntervalsEditorProps {
  label: string;
  value: OpeningInterval[];
  onChange: (intervals: OpeningInterval[]) => void;
}

function IntervalsEditor({ label, value: intervals, onChange }: IntervalsEditorProps): ReactNode {
  return (
    <Group role="group" aria-label={label} align="flex-start" gap="2px 10px" justify="space-between">
      <Text w={{ base: '100%', xl: 88 }} flex="none" fw={600} lh="30px">
        {label}
      </Text>
      <Stack gap={6} flex="1 0 auto">
        {intervals.length === 0 && (
          <Text c="dimmed" lh="30px">
            Closed
          </Text>
        )}
        {intervals.map(({ opensAt, closesAt }, index) => (
          <Group key={index} gap={6} wrap="nowrap">
            <TimeInput
              label="Opens"
              minute={opensAt}
              onChange={(minute) => onChange(intervals.with(index, createInterval(minute, closesAt)))}
            />
            –
            <TimeInput
              label="Closes"
              minute={closesAt}
              onChange={(minute) => onChange(intervals.with(index, createInterval(opensAt, minute)))}
            />
            <ActionIcon
              size={28}
              aria-label="Remove these hours"
              onClick={() => onChange(intervals.toSpliced(index, 1))}
            >
              <X size={14} />
            </ActionIcon>
          </Group>
        ))}
      </Stack>
      <ActionIcon
        size={28}
        aria-label="Add hours"
        disabled={intervals.length >= MAX_INTERVALS_PER_DAY}
        onClick={() => onChange([...intervals, suggestNextInterval(intervals)])}
      >
        <Plus size={16} />
      </ActionIcon>
    </Group>
  );
}

function KnownHoursFields(): ReactNode {
  const { control } = useFormContext<BusinessBody>();
  const overrides = useFieldArray({ control, name: 'hours.overrides' });
  return (
    <>
      {WEEKDAY_NAMES.map((name, index) => (
        <Controller
          key={name}
          control={control}
          name={`hours.weekly.${index}`}
          render={({ field }) => <IntervalsEditor label={name} value={field.value ?? []} onChange={field.onChange} />}
        />
      ))}
      {overrides.fields.map(({ id }, index) => (
        <Fieldset key={id} legend="Special dates">
          <Stack gap="xs">
            <TextField
              control={control}
              name={`hours.overrides.${index}.label`}
              label="Occasion"
              placeholder="Ramadan"
            />
            <FieldRow>
              <TextField control={control} name={`hours.overrides.${index}.startsOn`} label="First day" type="date" />
              <TextField control={control} name={`hours.overrides.${index}.endsOn`} label="Last day" type="date" />
            </FieldRow>
            <Controller
              control={control}
              name={`hours.overrides.${index}.intervals`}
              render={({ field }) => (
                <IntervalsEditor label="Each day" value={field.value ?? []} onChange={field.onChange} />
              )}
            />
            <Button variant="subtle" color="danger" size="xs" onClick={() => overrides.remove(index)}>
              Remove these dates
            </Button>
          </Stack>
        </Fieldset>
      ))}
      <Button
        variant="default"
        mt={4}
        disabled={overrides.fields.length >= MAX_OVERRIDE_COUNT}
        onClick={() => overrides.append({ label: '', startsOn: '', endsOn: '', intervals: [] })}
      >
        Add special dates
      </Button>
    </>
  );
}

export function HoursFields(): ReactNode {
  const { control, setValue } = useFormContext<BusinessBody>();
  const hours = useWatch({ control, name: 'hours' });
  return (
    <Stack gap="xs">
      <Checkbox
        label="The opening hours are known"
        mb={4}
        checked={hours !== null}
        onChange={({ target }) => setValue('hours', target.checked ? DEFAULT_HOURS : null, { shouldDirty: true })}
      />
      {hours && <KnownHoursFields />}
    </Stack>
  );
}
