import { listFeedback } from '@halal/contracts/admin-feedback';
import type { ReactNode } from 'react';
import { useQuery } from '../../api/use-query.ts';
import { Card, CardRow } from '../../ui/page.tsx';
import { QueryView, RowsSkeleton } from '../../ui/states.tsx';
import { FeedbackMessage, ResolveButton } from './feedback-parts.tsx';

/** Shows the newest page of reports. Older ones move up as these are resolved. */
export function OpenReportsCard({ businessId }: { businessId: string }): ReactNode {
  const query = useQuery(['open-reports', businessId], (client) =>
    listFeedback(client, { businessId, status: 'open' }),
  );
  return (
    <Card
      title="Open reports"
      description={query.data?.nextCursor ? 'Resolve these to see older ones.' : undefined}
      isFlush
    >
      <QueryView query={query} skeleton={<RowsSkeleton />} isSection>
        {({ items }) =>
          items.map((feedback) => (
            <CardRow key={feedback.id}>
              <FeedbackMessage feedback={feedback} />
              <ResolveButton feedback={feedback} />
            </CardRow>
          ))
        }
      </QueryView>
    </Card>
  );
}
