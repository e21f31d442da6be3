import type { Application } from '@halal/contracts/applications';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, Divider } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useCurrentUser } from '../auth/session.ts';
import { BusinessCover } from '../businesses/business-cover.tsx';
import { selectBusiness } from '../dashboard/owned-businesses.ts';
import { createResubmissionDraft, getDraftStore, replaceDraft } from './draft-store.ts';
import { Timeline } from './timeline.tsx';
import { WithdrawButton } from './withdraw-button.tsx';

export function ApplicationCard({ application }: { application: Application }): ReactNode {
  const scope = useUserScope();
  const isOwner = useCurrentUser()?.roles.includes('owner');
  const { details, status, reviewerNote } = application;

  async function openResubmission(): Promise<void> {
    const { draft } = getDraftStore(scope).getState();
    if (draft?.rejectedApplication?.id !== application.id) {
      const confirmation = {
        title: 'Replace your draft?',
        message: 'You can work on one application at a time.',
        confirmLabel: 'Replace',
        isDestructive: true,
      };
      if (draft && !(await scope.services.dialogs.confirm(confirmation))) return;
      replaceDraft(scope, createResubmissionDraft(application));
    }
    router.push('/apply/review');
  }

  function openDashboard(): void {
    selectBusiness(scope, application.businessId);
    router.dismissTo('/dashboard');
  }

  return (
    <Card>
      <Row gap={12}>
        <BusinessCover business={{ ...details, id: application.businessId, coverPhoto: null }} height={52} />
        <Column gap={2} isFlexible>
          <Text variant="rowTitle">{details.name}</Text>
          <Text variant="caption" color="textMuted">
            {details.address}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Timeline application={application} />
      {reviewerNote !== null && <Banner tone="danger" icon={MessageSquareText} message={reviewerNote} />}
      <WithdrawButton application={application} />
      {status === 'rejected' && <Button label="Edit and send again" isCompact onPress={openResubmission} />}
      {status === 'approved' && isOwner && <Button label="Open your dashboard" isCompact onPress={openDashboard} />}
    </Card>
  );
}
