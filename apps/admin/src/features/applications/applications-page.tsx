import { listApplications, type ApplicationSummary } from '@halal/contracts/admin-applications';
import { ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/data-table.tsx';
import { Page } from '../../ui/page.tsx';
import { BusinessCell } from '../businesses/business-cell.tsx';
import { ReviewQueue, SubmitterCell } from '../reviews/review-queue.tsx';

const COLUMNS: Column<ApplicationSummary>[] = [
  { header: 'Business', render: ({ details }) => <BusinessCell business={details} /> },
  { header: 'Applicant', render: ({ applicant }) => <SubmitterCell {...applicant} /> },
  { header: 'Kind', kind: 'compact', render: ({ isClaim }) => (isClaim ? 'Claims a listing' : 'New listing') },
];

export function ApplicationsPage(): ReactNode {
  return (
    <Page title="Applications" description="Owners who want to list a business, or claim one that is already listed.">
      <ReviewQueue
        label="Applications"
        basePath="/applications"
        icon={ClipboardCheck}
        emptyDescription="Applications arrive here when owners send them from the app."
        columns={COLUMNS}
        listItems={listApplications}
      />
    </Page>
  );
}
