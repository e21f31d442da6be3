import {
  approveApplication,
  getApplicationReview,
  rejectApplication,
  revealApplicationPayoutDetails,
  startApplicationReview,
  type ApplicationReview,
} from '@halal/contracts/admin-applications';
import { isAwaitingDecision } from '@halal/contracts/reviews';
import { Alert } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRouteRecord } from '../../api/use-query.ts';
import { openFormDialog } from '../../ui/dialogs.tsx';
import { formatCount, formatDateTime } from '../../ui/format.ts';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { RecordView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { BusinessFacts, MapLink } from '../businesses/business-facts.tsx';
import { ComparisonTable } from '../reviews/comparison-table.tsx';
import { EvidenceViewer, labelDocuments } from '../reviews/evidence-viewer.tsx';
import { DecisionAlert, HalalDecisionForm, ReviewActions } from '../reviews/review-actions.tsx';
import { getReviewStatusStyle } from '../reviews/review-queue.tsx';
import { PayoutDetailsCard } from '../settlements/payout-details-card.tsx';

const PARENT_PAGE = { label: 'Applications', to: '/applications' };

function openApprovalDialog({ id, details, applicant, claimedListing, submittedAt }: ApplicationReview): void {
  openFormDialog(
    'Approve this application?',
    <HalalDecisionForm
      claim={details}
      isCertified={claimedListing?.halalStatus === 'certified'}
      description={`${details.name} is listed with these details, and ${applicant.email} can manage it and take payments.`}
      successMessage="The application was approved."
      approve={(client, decision) => approveApplication(client, id, { ...decision, submittedAt })}
    />,
  );
}

function DetailsCard({ application }: { application: ApplicationReview }): ReactNode {
  const { claimedListing, details, status } = application;
  const mapLink = <MapLink {...details} />;
  if (!claimedListing || !isAwaitingDecision(status)) {
    return (
      <Card title="Details" actions={mapLink}>
        <BusinessFacts values={details} />
      </Card>
    );
  }
  return (
    <Card
      title="Details"
      description="The listing as it is now, and as the applicant describes it"
      actions={mapLink}
      isFlush
    >
      <ComparisonTable oldValues={claimedListing} newValues={details} />
    </Card>
  );
}

function ApplicationView({ application }: { application: ApplicationReview }): ReactNode {
  const { id, details, applicant, status, competingClaimCount, maskedPayoutAccount } = application;
  const documents = [
    ...labelDocuments(application.ownershipEvidence, 'Ownership'),
    ...labelDocuments(application.halalEvidence, 'Halal'),
  ];
  return (
    <Page
      title={details.name}
      description={`${application.isClaim ? 'Claim' : 'Application'} by ${applicant.displayName ?? 'a member'} (${applicant.email}), sent ${formatDateTime(application.submittedAt)}`}
      parent={PARENT_PAGE}
      badge={<StatusBadge {...getReviewStatusStyle(application)} />}
      actions={
        <ReviewActions
          item={application}
          noun="application"
          startReview={startApplicationReview}
          reject={rejectApplication}
          onApprove={() => openApprovalDialog(application)}
        />
      }
    >
      <DecisionAlert item={application} />
      {isAwaitingDecision(status) && competingClaimCount > 0 && (
        <Alert role="note" color="accent" radius="lg">
          This listing has {formatCount(competingClaimCount, 'other open claim')}, which approving this one rejects.
        </Alert>
      )}
      <Columns
        isEven
        main={
          <>
            <DetailsCard application={application} />
            {maskedPayoutAccount && (
              <PayoutDetailsCard
                maskedAccount={maskedPayoutAccount}
                reveal={(client) => revealApplicationPayoutDetails(client, id)}
              />
            )}
          </>
        }
        side={<EvidenceViewer documents={documents} />}
      />
    </Page>
  );
}

export function ApplicationPage(): ReactNode {
  const query = useRouteRecord('application', getApplicationReview);
  return (
    <RecordView query={query} title="Application" parent={PARENT_PAGE}>
      {(application) => <ApplicationView key={application.id} application={application} />}
    </RecordView>
  );
}
