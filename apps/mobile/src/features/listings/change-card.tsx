import {
  withdrawListingChange,
  type ListingChange,
  type ListingChangeKind,
  type ReviewedValues,
} from '@halal/contracts/listings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { TextButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatDate } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { invalidateListing } from './queries.ts';
import { SECTION_HEADINGS } from './sections.ts';
import { summarizeHalalClaim, summarizeIdentity } from './summaries.ts';

export function summarizeReviewedValues(kind: ListingChangeKind, values: ReviewedValues): string {
  switch (kind) {
    case 'name':
      return summarizeIdentity(values);
    case 'location':
      return values.address ?? 'No address yet';
    case 'halal':
      return summarizeHalalClaim(values);
    case 'payout':
      return values.maskedPayoutAccount ?? 'No account yet';
  }
}

function getStatusText({ status, submittedAt }: ListingChange): string {
  if (status === 'rejected') return 'Not approved';
  return `${status === 'inReview' ? 'In review' : 'Waiting for review'} · sent ${formatDate(submittedAt)}`;
}

/** A change that waits for review, or that was rejected. */
export function ChangeCard({ change, onEdit }: { change: ListingChange; onEdit: () => void }): ReactNode {
  const scope = useUserScope();
  const isRejected = change.status === 'rejected';
  const tone = isRejected ? 'danger' : 'accent';
  const { title } = SECTION_HEADINGS[change.kind];
  const withdrawLabel = isRejected ? 'Dismiss' : 'Withdraw';

  const withdrawal = useAction(async () => {
    const confirmation = {
      title: 'Withdraw this change?',
      message: 'Your listing stays as it is.',
      confirmLabel: 'Withdraw',
    };
    if (!isRejected && !(await scope.services.dialogs.confirm(confirmation))) return;
    // After a failure too: the change may have been decided in the meantime.
    await withdrawListingChange(scope.client, change.businessId, change.id).finally(() => invalidateListing(scope));
  });

  return (
    <Card tone={tone}>
      <Row gap={12}>
        <Icon source={isRejected ? CircleAlert : Hourglass} color={tone} />
        <Column isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="captionStrong" color={tone}>
            {getStatusText(change)}
          </Text>
        </Column>
      </Row>
      <Text>{summarizeReviewedValues(change.kind, change.newValues)}</Text>
      {change.reviewerNote !== null && <Text variant="bodyStrong">“{change.reviewerNote}”</Text>}
      <ErrorBanner message={withdrawal.errorText} />
      <Row gap={28}>
        <TextButton label="Edit" color="text" accessibilityLabel={`Edit the change: ${title}`} onPress={onEdit} />
        <TextButton
          label={withdrawLabel}
          color="text"
          accessibilityLabel={`${withdrawLabel} the change: ${title}`}
          onPress={withdrawal.run}
        />
      </Row>
    </Card>
  );
}
