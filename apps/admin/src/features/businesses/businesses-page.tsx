import {
  adminBusinessesQuerySchema,
  listAdminBusinesses,
  type AdminBusiness,
  type BusinessView,
} from '@halal/contracts/admin-businesses';
import { Badge, Button, Group, Text } from '@mantine/core';
import { BadgeCheck, Plus, Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, type Column } from '../../ui/data-table.tsx';
import { SearchFilter, SegmentFilter, SelectFilter } from '../../ui/filters.tsx';
import { formatCount, formatDate } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { BusinessCell } from './business-cell.tsx';
import { BUSINESS_STATUS_STYLES, CATEGORY_STYLES, describeHalalStatus } from './labels.ts';

const VIEWS: Record<BusinessView, { label: string; emptyText: string }> = {
  all: { label: 'All', emptyText: 'Add one by hand, or import a file to fill the directory.' },
  reported: { label: 'Reported', emptyText: 'No listing has an open report from a member.' },
  flagged: { label: 'Flagged', emptyText: 'No import has questioned a listing.' },
  expiring: { label: 'Expiring', emptyText: 'No certificate expires within 30 days.' },
  expired: { label: 'Expired', emptyText: 'No listing has an expired certificate.' },
};

const COLUMNS: Column<AdminBusiness>[] = [
  { header: 'Business', render: (business) => <BusinessCell business={business} /> },
  { header: 'Category', kind: 'compact', render: ({ category }) => CATEGORY_STYLES[category].label },
  {
    header: 'Halal status',
    kind: 'compact',
    render: (business) => (
      <>
        {describeHalalStatus(business)}
        {business.certificateExpiresOn && (
          <Text size="xs" c="dimmed">
            {business.isCertificateExpired ? 'On' : 'Until'} {formatDate(business.certificateExpiresOn)}
          </Text>
        )}
      </>
    ),
  },
  {
    header: 'Owner',
    render: ({ ownerEmail }) => (
      <Text c="dimmed" truncate maw={200}>
        {ownerEmail ?? 'Unclaimed'}
      </Text>
    ),
  },
  {
    header: 'Status',
    render: ({ status, openReportCount, reviewReason }) => (
      <Group gap={4}>
        <StatusBadge {...BUSINESS_STATUS_STYLES[status]} />
        {openReportCount > 0 && <Badge color="accent">{formatCount(openReportCount, 'report')}</Badge>}
        {reviewReason && <Badge color="accent">Flagged</Badge>}
      </Group>
    ),
  },
];

function NoBusinesses({ view }: { view: BusinessView }): ReactNode {
  if (view !== 'all')
    return <EmptyState icon={BadgeCheck} title="Nothing to check" description={VIEWS[view].emptyText} />;
  const importButton = (
    <Button component={Link} to="/imports" variant="default">
      Import a file
    </Button>
  );
  return <EmptyState icon={Store} title="No businesses yet" description={VIEWS.all.emptyText} action={importButton} />;
}

export function BusinessesPage(): ReactNode {
  const { filters, setFilters, clearFilters } = useUrlFilters(adminBusinessesQuerySchema);
  const list = usePagedQuery(['businesses', filters], (client) => listAdminBusinesses(client, filters));

  return (
    <Page
      title="Businesses"
      description="Every listing, whatever its status."
      actions={
        <Button component={Link} to="/businesses/new" leftSection={<Plus size={16} />}>
          Add business
        </Button>
      }
    >
      <PagedTable
        label="Businesses"
        list={list}
        columns={COLUMNS}
        getRowLink={({ id }) => `/businesses/${id}`}
        onClearFilters={filters.search || filters.status ? clearFilters : undefined}
        emptyState={<NoBusinesses view={filters.view} />}
        toolbar={
          <>
            <SegmentFilter
              label="View"
              options={VIEWS}
              value={filters.view}
              onChange={(view) => setFilters({ view })}
            />
            <SearchFilter
              label="Search by name or id"
              value={filters.search}
              onChange={(search) => setFilters({ search })}
            />
            <SelectFilter
              label="Status"
              anyLabel="Any status"
              options={BUSINESS_STATUS_STYLES}
              value={filters.status}
              onChange={(status) => setFilters({ status })}
            />
          </>
        }
      />
    </Page>
  );
}
