import { BADGE_KEYS } from '@halal/domain/badges';
import { POINTS_REASONS } from '@halal/domain/points';
import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, timestampSchema, type Page, type RequestOptions } from './common.ts';

const badgeSchema = z.object({
  key: z.enum(BADGE_KEYS),
  /** Equals `target` once the badge is earned. */
  progress: z.int(),
  target: z.int(),
  earnedAt: timestampSchema.nullable(),
});
export type Badge = z.infer<typeof badgeSchema>;

const rewardsSchema = z.object({ pointsBalance: z.int(), badges: z.array(badgeSchema) });
export type Rewards = z.infer<typeof rewardsSchema>;

const pointsEntrySchema = z.object({
  id: idSchema,
  delta: z.int(),
  reason: z.enum(POINTS_REASONS),
  /** The id of the transaction, visit or recommendation. */
  referenceId: idSchema,
  /** The name of the business or cause when the entry was written. */
  description: z.string(),
  createdAt: timestampSchema,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
const pointsPageSchema = createPageSchema(pointsEntrySchema);

export function getRewards(client: ApiClient): Promise<Rewards> {
  return client.request(rewardsSchema, { method: 'GET', path: '/rewards' });
}

export function listPointsEntries(
  client: ApiClient,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<PointsEntry>> {
  return client.request(pointsPageSchema, { method: 'GET', path: '/rewards/points', query: { cursor }, signal });
}
