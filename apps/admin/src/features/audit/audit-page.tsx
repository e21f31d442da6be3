import { auditQuerySchema, listAuditEntries, type AuditEntry } from '@halal/contracts/admin-audit';
import { getPaymentSettings } from '@halal/contracts/amounts';
import { Anchor } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useQuery } from '../../api/use-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { SearchFilter, SelectFilter } from '../../ui/filters.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { ACTION_LABELS, describeDetails, getSubjectPath } from './actions.ts';

function renderSubject(entry: AuditEntry): ReactNode {
  const path = getSubjectPath(entry);
  if (!path) return entry.subjectName;
  return (
    <Anchor component={Link} to={path}>
      {entry.subjectName}
    </Anchor>
  );
}

export function AuditPage(): ReactNode {
  const { filters, setFilters, clearFilters } = useUrlFilters(auditQuerySchema);
  const list = usePagedQuery(['audit-entries', filters], (client) => listAuditEntries(client, filters));
  const currency = useQuery(['payment-settings'], getPaymentSettings).data?.currency;

  const columns: Column<AuditEntry>[] = [
    {
      header: 'Action',
      render: ({ action, details }) => (
        <TitleCell
          title={ACTION_LABELS[action] ?? action}
          caption={currency && describeDetails(details, currency)}
          captionLineCount={4}
        />
      ),
    },
    { header: 'Subject', render: renderSubject },
    { header: 'Administrator', render: ({ adminEmail }) => adminEmail ?? 'A former administrator' },
    { header: 'Date', kind: 'numeric', render: ({ createdAt }) => formatDateTime(createdAt) },
  ];

  return (
    <Page
      title="Audit log"
      description="Every change that an administrator has made, and every look at payout details."
    >
      <PagedTable
        label="Audit log"
        list={list}
        columns={columns}
        isDense
        onClearFilters={filters.action || filters.search ? clearFilters : undefined}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing recorded yet"
            description="Decisions and edits appear here as the team makes them."
          />
        }
        toolbar={
          <>
            <SearchFilter
              label="Administrator's e-mail, or an id"
              value={filters.search}
              onChange={(search) => setFilters({ search })}
            />
            <SelectFilter
              label="Action"
              anyLabel="Any action"
              options={ACTION_LABELS}
              value={filters.action}
              onChange={(action) => setFilters({ action })}
            />
          </>
        }
      />
    </Page>
  );
}
