import type { ApiClient } from '@halal/contracts/client';
import type { Page } from '@halal/contracts/common';
import type { ListingChange } from '@halal/contracts/listings';
import { isAwaitingDecision, type ReviewQuery, type Submitter } from '@halal/contracts/reviews';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { SegmentFilter } from '../../ui/filters.tsx';
import { formatAge, formatDateTime } from '../../ui/format.ts';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge, type StatusStyle } from '../../ui/status-badge.tsx';

/** What applications and listing changes have in common. */
export type ReviewItem = Pick<
  ListingChange,
  'id' | 'businessId' | 'status' | 'submittedAt' | 'decidedAt' | 'reviewerNote'
> & {
  /** Set on an application that is `rejected` because its applicant withdrew it. */
  isWithdrawn?: boolean;
};

export const REVIEW_STATUS_STYLES: Record<ReviewItem['status'], StatusStyle> = {
  submitted: { label: 'New', tone: 'accent' },
  inReview: { label: 'In review', tone: 'info' },
  approved: { label: 'Approved', tone: 'brand' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function getReviewStatusStyle({ status, isWithdrawn }: ReviewItem): StatusStyle {
  return REVIEW_STATUS_STYLES[isWithdrawn ? 'withdrawn' : status];
}

const FILTER_LABELS = { open: 'To review', approved: 'Approved', rejected: 'Rejected' };
const filtersSchema = z.object({ status: z.enum(['open', 'approved', 'rejected']).default('open') });

const STATUS_COLUMNS: Column<ReviewItem>[] = [
  {
    header: 'Submitted',
    kind: 'compact',
    render: ({ status, submittedAt }) =>
      isAwaitingDecision(status) ? `${formatAge(submittedAt)} ago` : formatDateTime(submittedAt),
  },
  { header: 'Status', render: (item) => <StatusBadge {...getReviewStatusStyle(item)} /> },
];

export function SubmitterCell({ displayName, email }: Submitter): ReactNode {
  return <TitleCell title={displayName ?? 'No name'} caption={email} />;
}

interface ReviewQueueProps<Item> {
  label: string;
  basePath: string;
  icon: LucideIcon;
  emptyDescription: string;
  columns: Column<Item>[];
  listItems: (client: ApiClient, query: ReviewQuery) => Promise<Page<Item>>;
}

export function ReviewQueue<Item extends ReviewItem>({
  label,
  basePath,
  icon,
  emptyDescription,
  columns,
  listItems,
}: ReviewQueueProps<Item>): ReactNode {
  const { filters, setFilters } = useUrlFilters(filtersSchema);
  const list = usePagedQuery([basePath, filters], (client, cursor) => listItems(client, { ...filters, cursor }));
  return (
    <PagedTable<Item>
      label={label}
      list={list}
      columns={[...columns, ...STATUS_COLUMNS]}
      getRowLink={({ id }) => `${basePath}/${id}`}
      emptyState={
        <EmptyState
          icon={icon}
          title={filters.status === 'open' ? 'Nothing to review' : `Nothing ${filters.status} yet`}
          description={emptyDescription}
        />
      }
      toolbar={
        <SegmentFilter
          label="Status"
          options={FILTER_LABELS}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
      }
    />
  );
}
