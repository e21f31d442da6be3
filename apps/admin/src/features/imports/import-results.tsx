import {
  importResultQuerySchema,
  listImportResults,
  type BusinessImport,
  type ImportResult,
} from '@halal/contracts/admin-imports';
import { Anchor, Text } from '@mantine/core';
import { Rows3 } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, type Column } from '../../ui/data-table.tsx';
import { SegmentFilter } from '../../ui/filters.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { OUTCOME_STYLES } from './labels.ts';

export function ImportResults({ businessImport: { id, status } }: { businessImport: BusinessImport }): ReactNode {
  const { filters, setFilters } = useUrlFilters(importResultQuerySchema);
  const list = usePagedQuery(['import-results', id, status, filters], async (client) => {
    const page = await listImportResults(client, id, filters);
    return { ...page, items: page.items.map((result) => ({ ...result, id: result.rowNumber })) };
  });

  function renderName({ name, businessId }: ImportResult): ReactNode {
    // The listings of a dry run do not exist yet.
    if (!businessId || status !== 'imported') return <Text fw={600}>{name}</Text>;
    return (
      <Anchor component={Link} to={`/businesses/${businessId}`}>
        {name}
      </Anchor>
    );
  }

  const columns: Column<ImportResult>[] = [
    { header: 'Name', render: renderName },
    { header: 'Row', kind: 'compact', render: ({ rowNumber }) => rowNumber },
    { header: 'Outcome', render: ({ outcome }) => <StatusBadge {...OUTCOME_STYLES[outcome]} /> },
    { header: 'Reason', render: ({ reason }) => <Text c="dimmed">{reason}</Text> },
  ];

  return (
    <PagedTable
      label="Rows"
      list={list}
      columns={columns}
      isDense
      emptyState={
        <EmptyState
          icon={Rows3}
          tone="neutral"
          title="No such rows"
          description="No row of this file has that outcome."
        />
      }
      toolbar={
        <SegmentFilter
          label="Outcome"
          anyLabel="All rows"
          options={OUTCOME_STYLES}
          value={filters.outcome}
          onChange={(outcome) => setFilters({ outcome })}
        />
      }
    />
  );
}
