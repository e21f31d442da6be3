import { listFeedback, type AdminFeedback } from '@halal/contracts/admin-feedback';
import { feedbackTopicSchema } from '@halal/contracts/feedback';
import { Anchor } from '@mantine/core';
import { MessageSquareText } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { z } from 'zod';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, type Column } from '../../ui/data-table.tsx';
import { SegmentFilter, SelectFilter } from '../../ui/filters.tsx';
import { Page } from '../../ui/page.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { FeedbackMessage, ResolveButton, TOPIC_STYLES } from './feedback-parts.tsx';

const STATUS_LABELS = { open: 'Open', resolved: 'Resolved' };

const filtersSchema = z.object({
  status: z.enum(['open', 'resolved']).default('open'),
  topic: feedbackTopicSchema.optional(),
});

const COLUMNS: Column<AdminFeedback>[] = [
  { header: 'Message', render: (feedback) => <FeedbackMessage feedback={feedback} /> },
  { header: 'Topic', render: ({ topic }) => <StatusBadge {...TOPIC_STYLES[topic]} /> },
  {
    header: 'Listing',
    render: ({ business }) =>
      business && (
        <Anchor component={Link} to={`/businesses/${business.id}`} lineClamp={2} maw={220}>
          {business.name}
        </Anchor>
      ),
  },
  { header: 'Actions', kind: 'actions', render: (feedback) => <ResolveButton feedback={feedback} /> },
];

export function FeedbackPage(): ReactNode {
  const { filters, setFilters, clearFilters } = useUrlFilters(filtersSchema);
  const list = usePagedQuery(['feedback', filters], (client, cursor) => listFeedback(client, { ...filters, cursor }));
  const emptyState = (
    <EmptyState
      icon={MessageSquareText}
      title={`No ${filters.status} feedback`}
      description="Bugs, ideas and reports about listings arrive here from the app."
    />
  );

  return (
    <Page title="Feedback" description="What members tell the team, newest first.">
      <PagedTable
        label="Feedback"
        list={list}
        columns={COLUMNS}
        onClearFilters={filters.topic ? clearFilters : undefined}
        emptyState={emptyState}
        toolbar={
          <>
            <SegmentFilter
              label="Status"
              options={STATUS_LABELS}
              value={filters.status}
              onChange={(status) => setFilters({ status })}
            />
            <SelectFilter
              label="Topic"
              anyLabel="Any topic"
              options={TOPIC_STYLES}
              value={filters.topic}
              onChange={(topic) => setFilters({ topic })}
            />
          </>
        }
      />
    </Page>
  );
}
