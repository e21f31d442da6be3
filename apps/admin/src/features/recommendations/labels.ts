import type { RecommendationStatus } from '@halal/contracts/recommendations';
import type { StatusStyle } from '../../ui/status-badge.tsx';

export const RECOMMENDATION_STATUS_STYLES: Record<RecommendationStatus, StatusStyle> = {
  pending: { label: 'Pending', tone: 'accent' },
  duplicate: { label: 'Duplicate', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'brand' },
  rejected: { label: 'Rejected', tone: 'danger' },
};
