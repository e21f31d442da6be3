import { listAdminRecommendations, type AdminRecommendation } from '@halal/contracts/admin-recommendations';
import { recommendationStatusSchema } from '@halal/contracts/recommendations';
import { MapPinPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, type Column } from '../../ui/data-table.tsx';
import { SegmentFilter } from '../../ui/filters.tsx';
import { formatAge } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { BusinessCell } from '../businesses/business-cell.tsx';
import { HALAL_STATUS_LABELS } from '../businesses/labels.ts';
import { SubmitterCell } from '../reviews/review-queue.tsx';
import { RECOMMENDATION_STATUS_STYLES } from './labels.ts';

const filtersSchema = z.object({ status: recommendationStatusSchema.default('pending') });

const COLUMNS: Column<AdminRecommendation>[] = [
  { header: 'Business', render: (item) => <BusinessCell business={{ ...item, coverPhoto: item.photo }} /> },
  { header: 'Claim', kind: 'compact', render: ({ halalClaim }) => HALAL_STATUS_LABELS[halalClaim] },
  { header: 'Member', render: ({ member }) => <SubmitterCell {...member} /> },
  { header: 'Sent', kind: 'compact', render: ({ createdAt }) => `${formatAge(createdAt)} ago` },
  { header: 'Status', render: ({ status }) => <StatusBadge {...RECOMMENDATION_STATUS_STYLES[status]} /> },
];

export function RecommendationsPage(): ReactNode {
  const { filters, setFilters } = useUrlFilters(filtersSchema);
  const list = usePagedQuery(['recommendations', filters], (client, cursor) =>
    listAdminRecommendations(client, { ...filters, cursor }),
  );
  return (
    <Page title="Recommendations" description="Places that members would like to see in the directory.">
      <PagedTable
        label="Recommendations"
        list={list}
        columns={COLUMNS}
        getRowLink={({ id }) => `/recommendations/${id}`}
        emptyState={
          <EmptyState
            icon={MapPinPlus}
            title={`No ${filters.status} recommendations`}
            description="They arrive here when members send them from the app."
          />
        }
        toolbar={
          <SegmentFilter
            label="Status"
            options={RECOMMENDATION_STATUS_STYLES}
            value={filters.status}
            onChange={(status) => setFilters({ status })}
          />
        }
      />
    </Page>
  );
}
