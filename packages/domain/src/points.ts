export const POINTS_REASONS = ['payment', 'visit', 'recommendationApproved', 'donation', 'refund'] as const;
export type PointsReason = (typeof POINTS_REASONS)[number];

export const VISIT_POINTS = 5;
export const MAX_REWARDED_VISITS_PER_DAY = 3;
export const RECOMMENDATION_POINTS = 50;
