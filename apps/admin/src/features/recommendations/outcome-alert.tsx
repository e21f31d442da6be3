import type { AdminRecommendationDetail } from '@halal/contracts/admin-recommendations';
import { Alert, Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatDateTime } from '../../ui/format.ts';
import { RECOMMENDATION_STATUS_STYLES } from './labels.ts';

export function OutcomeAlert({ recommendation }: { recommendation: AdminRecommendationDetail }): ReactNode {
  const { status, decidedAt, decisionNote, business } = recommendation;
  if (status === 'pending') return null;
  const { label, tone } = RECOMMENDATION_STATUS_STYLES[status];
  const title = decidedAt
    ? `${label} · ${formatDateTime(decidedAt)}`
    : 'Marked as a duplicate automatically. You can still accept it.';
  return (
    <Alert role="note" color={tone} radius="lg" title={title}>
      {decisionNote}
      {business && (
        <Anchor component={Link} to={`/businesses/${business.id}`} display="block">
          Open {business.name}
        </Anchor>
      )}
    </Alert>
  );
}
