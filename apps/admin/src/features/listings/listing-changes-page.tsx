import { listListingChanges, type ListingChangeReview } from '@halal/contracts/admin-listings';
import { FileDiff } from 'lucide-react';
import type { ReactNode } from 'react';
import { TitleCell, type Column } from '../../ui/data-table.tsx';
import { Page } from '../../ui/page.tsx';
import { ReviewQueue, SubmitterCell } from '../reviews/review-queue.tsx';
import { CHANGE_KIND_LABELS } from './labels.ts';

const COLUMNS: Column<ListingChangeReview>[] = [
  { header: 'Business', render: ({ businessName }) => <TitleCell title={businessName} /> },
  { header: 'Change', kind: 'compact', render: ({ kind }) => CHANGE_KIND_LABELS[kind] },
  { header: 'Owner', render: ({ owner }) => <SubmitterCell {...owner} /> },
];

export function ListingChangesPage(): ReactNode {
  return (
    <Page
      title="Listing changes"
      description="A new name, location, halal claim or payout account waits here before it takes effect."
    >
      <ReviewQueue
        label="Listing changes"
        basePath="/listing-changes"
        icon={FileDiff}
        emptyDescription="Changes arrive here when owners edit their listings in the app."
        columns={COLUMNS}
        listItems={listListingChanges}
      />
    </Page>
  );
}
