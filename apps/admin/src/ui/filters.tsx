import { CloseButton, NativeSelect, SegmentedControl, TextInput, useMatches } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { findOptionValue, toSelectData, type Options } from './options.ts';

export const SEARCH_DEBOUNCE_MS = 250;
export const MAX_SEARCH_LENGTH = 100;
const MAX_PHONE_SEGMENT_COUNT = 3;

interface SearchFilterProps {
  label: string;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function SearchFilter({ label, value = '', onChange }: SearchFilterProps): ReactNode {
  // Holds what was typed until the debounce ends. Otherwise the field shows `value`, so "Clear filters" empties it.
  const [draft, setDraft] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DEBOUNCE_MS);

  function changeText(text: string): void {
    setDraft(text);
    reportChange(text);
  }

  const text = draft ?? value;
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      radius="xl"
      flex="1 1 220px"
      maw={360}
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<Search size={16} />}
      rightSection={
        text && <CloseButton size="sm" radius="xl" aria-label="Clear search" onClick={() => changeText('')} />
      }
      value={text}
      onChange={(event) => changeText(event.currentTarget.value)}
      onBlur={() => {
        reportChange.flush();
        setDraft(null);
      }}
    />
  );
}

interface OptionFilterProps<Value extends string> {
  label: string;
  /** Adds a first option that removes the filter, such as "Any status". Its value is undefined. */
  anyLabel?: string;
  options: Options<Value>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function SegmentFilter<Value extends string>(props: OptionFilterProps<Value>): ReactNode {
  const { label, anyLabel, options, value, onChange } = props;
  const segments = toSelectData(options, anyLabel);
  const isPhone = useMatches({ base: true, xs: false }, { getInitialValueInEffect: false });
  if (isPhone && segments.length > MAX_PHONE_SEGMENT_COUNT) return <SelectFilter {...props} />;
  return (
    <SegmentedControl
      aria-label={label}
      radius="xl"
      me="auto"
      withItemsBorders={false}
      data={segments}
      value={value ?? ''}
      onChange={(selected) => onChange(findOptionValue(options, selected))}
    />
  );
}

export function SelectFilter<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactNode {
  return (
    <NativeSelect
      aria-label={label}
      radius="xl"
      data={toSelectData(options, anyLabel)}
      value={value ?? ''}
      onChange={(event) => onChange(findOptionValue(options, event.currentTarget.value))}
    />
  );
}
