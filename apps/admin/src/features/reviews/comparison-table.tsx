import { Mark, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { describeBusinessValues, type BusinessValues } from '../businesses/business-values.ts';

const UNKNOWN_TEXT = 'Not given';

interface ComparisonRow {
  id: string;
  oldText: string;
  newText: string;
}

function renderNewValue({ oldText, newText }: ComparisonRow): ReactNode {
  if (oldText === newText) return <Text c="dimmed">No change</Text>;
  return (
    <Mark
      bg="var(--color-brand-soft)"
      c="brand"
      fw={600}
      px={6}
      py={2}
      bdrs="xs"
      display="inline-block"
      style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
    >
      <VisuallyHidden>Changed to </VisuallyHidden>
      {newText}
    </Mark>
  );
}

const COLUMNS: Column<ComparisonRow>[] = [
  { header: 'Field', render: ({ id }) => <Text fw={600}>{id}</Text> },
  {
    header: 'Old value',
    render: ({ oldText }) => <Text style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>{oldText}</Text>,
  },
  { header: 'New value', render: renderNewValue },
];

export function ComparisonTable({
  oldValues,
  newValues,
}: {
  oldValues: BusinessValues;
  newValues: BusinessValues;
}): ReactNode {
  const oldTexts = describeBusinessValues(oldValues);
  const rows = Object.entries(describeBusinessValues(newValues))
    .filter(([label, newText]) => newText || oldTexts[label])
    .map(([label, newText]) => ({
      id: label,
      oldText: oldTexts[label] || UNKNOWN_TEXT,
      newText: newText || UNKNOWN_TEXT,
    }));
  return <DataTable label="Old and new values" columns={COLUMNS} rows={rows} isDense />;
}
