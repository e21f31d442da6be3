import { listImports, type BusinessImport } from '@halal/contracts/admin-imports';
import { Button } from '@mantine/core';
import { FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { formatDateTime, formatNumber } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { IMPORT_POLL_INTERVAL_MS, IMPORT_STATUS_STYLES, isImportRunning, OUTCOME_STYLES } from './labels.ts';
import { openUploadDialog } from './upload-form.tsx';

const LISTED_OUTCOMES = ['created', 'updated', 'rejected'] as const;

function formatKnownCount(count: number | null): string {
  return count === null ? '–' : formatNumber(count);
}

const COLUMNS: Column<BusinessImport>[] = [
  { header: 'File', render: ({ fileName, options }) => <TitleCell title={fileName} caption={options.source} /> },
  { header: 'Status', render: ({ status }) => <StatusBadge {...IMPORT_STATUS_STYLES[status]} /> },
  { header: 'Rows', kind: 'numeric', render: ({ rowCount }) => formatKnownCount(rowCount) },
  ...LISTED_OUTCOMES.map((outcome): Column<BusinessImport> => ({
    header: OUTCOME_STYLES[outcome].label,
    kind: 'numeric',
    render: ({ summary }) => formatKnownCount(summary?.outcomeCounts[outcome] ?? null),
  })),
  { header: 'Uploaded', kind: 'numeric', render: ({ createdAt }) => formatDateTime(createdAt) },
];

export function ImportsPage(): ReactNode {
  const list = usePagedQuery(['imports'], (client, cursor) => listImports(client, { cursor }), {
    refreshInterval: (page) => (page?.items.some(isImportRunning) ? IMPORT_POLL_INTERVAL_MS : 0),
  });
  return (
    <Page
      title="Imports"
      description="Add and update many listings at once, from a spreadsheet or an OpenStreetMap extract."
      actions={
        <Button leftSection={<FileUp size={16} />} onClick={openUploadDialog}>
          Upload a file
        </Button>
      }
    >
      <PagedTable
        label="Imports"
        list={list}
        columns={COLUMNS}
        getRowLink={({ id }) => `/imports/${id}`}
        emptyState={
          <EmptyState
            icon={FileUp}
            title="No imports yet"
            description="Upload a CSV or GeoJSON file with a name and a position for each business."
          />
        }
      />
    </Page>
  );
}
