import { getAdminBusiness } from '@halal/contracts/admin-businesses';
import {
  approveListingChange,
  getListingChangeReview,
  rejectListingChange,
  revealChangePayoutDetails,
  startListingChangeReview,
  type ListingChangeReview,
} from '@halal/contracts/admin-listings';
import { isAwaitingDecision } from '@halal/contracts/reviews';
import { Alert, Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useQuery, useRouteRecord } from '../../api/use-query.ts';
import { openConfirmation, openFormDialog } from '../../ui/dialogs.tsx';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { RecordView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { MapLink } from '../businesses/business-facts.tsx';
import { ComparisonTable } from '../reviews/comparison-table.tsx';
import { EvidenceViewer, labelDocuments } from '../reviews/evidence-viewer.tsx';
import { DecisionAlert, HalalDecisionForm, ReviewActions } from '../reviews/review-actions.tsx';
import { REVIEW_STATUS_STYLES } from '../reviews/review-queue.tsx';
import { PayoutDetailsCard } from '../settlements/payout-details-card.tsx';
import { CHANGE_KIND_LABELS } from './labels.ts';

const PARENT_PAGE = { label: 'Listing changes', to: '/listing-changes' };

function openApprovalDialog({ id, kind, businessName, oldValues, newValues }: ListingChangeReview): void {
  const title = 'Approve this change?';
  const successMessage = 'The change was approved.';
  const message =
    kind === 'payout'
      ? `Payouts for ${businessName} go to the new account from now on.`
      : `${businessName} shows the new details at once.`;
  if (kind === 'halal') {
    openFormDialog(
      title,
      <HalalDecisionForm
        claim={newValues}
        isCertified={oldValues.halalStatus === 'certified'}
        description={message}
        successMessage={successMessage}
        approve={(client, halal) => approveListingChange(client, id, { halal })}
      />,
    );
    return;
  }
  openConfirmation({
    title,
    message,
    successMessage,
    confirmLabel: 'Approve',
    action: (client) => approveListingChange(client, id),
  });
}

/** Approving a new name or location keeps the certificate, which was issued for the old one. */
function CertificateAlert({ businessId }: { businessId: string }): ReactNode {
  const business = useQuery(['business', businessId], (client) => getAdminBusiness(client, businessId)).data;
  if (business?.halalStatus !== 'certified') return null;
  return (
    <Alert role="note" color="accent" radius="lg">
      This listing is certified by {business.certifier}, and stays so if you approve. Check that the certificate covers
      the new details.
    </Alert>
  );
}

function RequestCard({ change }: { change: ListingChangeReview }): ReactNode {
  const { owner } = change;
  return (
    <Card title="Request">
      <FactList>
        <Fact label="Owner">{owner.displayName}</Fact>
        <Fact label="E-mail">{owner.email}</Fact>
        <Fact label="Sent">{formatDateTime(change.submittedAt)}</Fact>
        <Fact label="Listing">
          <Anchor component={Link} to={`/businesses/${change.businessId}`}>
            {change.businessName}
          </Anchor>
        </Fact>
      </FactList>
    </Card>
  );
}

function ListingChangeView({ change }: { change: ListingChangeReview }): ReactNode {
  const { id, kind, status, oldValues, newValues } = change;
  const { lat, lng } = newValues;
  return (
    <Page
      title={change.businessName}
      description={`Change of ${CHANGE_KIND_LABELS[kind].toLowerCase()}`}
      parent={PARENT_PAGE}
      badge={<StatusBadge {...REVIEW_STATUS_STYLES[status]} />}
      actions={
        <ReviewActions
          item={change}
          noun="change"
          startReview={startListingChangeReview}
          reject={rejectListingChange}
          onApprove={() => openApprovalDialog(change)}
        />
      }
    >
      <DecisionAlert item={change} />
      {isAwaitingDecision(status) && (kind === 'name' || kind === 'location') && (
        <CertificateAlert businessId={change.businessId} />
      )}
      <Columns
        isEven
        main={
          <>
            <Card
              title={CHANGE_KIND_LABELS[kind]}
              actions={lat !== undefined && lng !== undefined && <MapLink lat={lat} lng={lng} />}
              isFlush
            >
              <ComparisonTable oldValues={oldValues} newValues={newValues} />
            </Card>
            {kind === 'halal' && <RequestCard change={change} />}
          </>
        }
        side={
          <>
            {kind === 'halal' ? (
              <EvidenceViewer documents={labelDocuments(change.evidence, 'Document')} />
            ) : (
              <RequestCard change={change} />
            )}
            {kind === 'payout' && isAwaitingDecision(status) && (
              <PayoutDetailsCard
                maskedAccount={newValues.maskedPayoutAccount}
                reveal={(client) => revealChangePayoutDetails(client, id)}
              />
            )}
          </>
        }
      />
    </Page>
  );
}

export function ListingChangePage(): ReactNode {
  const query = useRouteRecord('listing-change', getListingChangeReview);
  return (
    <RecordView query={query} title="Listing change" parent={PARENT_PAGE}>
      {(change) => <ListingChangeView key={change.id} change={change} />}
    </RecordView>
  );
}
