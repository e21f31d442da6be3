import type { Application } from '@halal/contracts/applications';
import { isAwaitingDecision } from '@halal/contracts/reviews';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { Card, Divider } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { BusinessCover } from '../businesses/business-cover.tsx';
import { NextStepButton } from './next-step-button.tsx';
import { Timeline } from './timeline.tsx';
import { WithdrawButton } from './withdraw-button.tsx';

interface ApplicationCardProps {
  application: Application;
  /** The screen's footer shows this application's `NextStepButton`. */
  isNextStepPinned: boolean;
}

export function ApplicationCard({ application, isNextStepPinned }: ApplicationCardProps): ReactNode {
  const { details, status, reviewerNote } = application;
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
      {reviewerNote === null ? <Divider /> : <Banner tone="danger" icon={MessageSquareText} message={reviewerNote} />}
      <Timeline application={application} />
      <WithdrawButton application={application} />
      {!isAwaitingDecision(status) && !isNextStepPinned && (
        <NextStepButton application={application} isPinned={false} />
      )}
    </Card>
  );
}
