import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { localDateSchema, timestampSchema } from './common.ts';

/** Counting stops here, so that a neglected queue cannot slow the console down. */
export const MAX_QUEUE_COUNT = 10_000;

export const MAX_ACTIVITY_DAY_COUNT = 90;

export const queueNameSchema = z.enum([
  'applications',
  'listingChanges',
  'recommendations',
  'feedback',
  'payoutsDue',
  'failedPayouts',
  'flaggedListings',
  'expiringCertificates',
  'staleTransactions',
]);
export type QueueName = z.infer<typeof queueNameSchema>;

/** `oldestAt` is null for an empty queue, and for listings, which record no time of entry. */
const queueSchema = z.object({ count: z.int(), oldestAt: timestampSchema.nullable() });
export type Queue = z.infer<typeof queueSchema>;

const queuesSchema = z.record(queueNameSchema, queueSchema);
export type Queues = z.infer<typeof queuesSchema>;

/** Amounts are gross: a later refund does not reduce them. */
const activityTotalsSchema = z.object({
  paymentMinor: z.int(),
  paymentCount: z.int(),
  donationMinor: z.int(),
  donationCount: z.int(),
  newMemberCount: z.int(),
});
export type ActivityTotals = z.infer<typeof activityTotalsSchema>;

const activitySchema = z.object({
  currency: z.string(),
  /** Days in UTC, oldest first and ending today, including those without activity. */
  days: z.array(activityTotalsSchema.extend({ date: localDateSchema })),
  totals: activityTotalsSchema,
  /** Of the same number of days before the first. */
  previousTotals: activityTotalsSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const activityQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(MAX_ACTIVITY_DAY_COUNT).default(30),
});

const systemHealthSchema = z.object({
  /** Jobs that used up their retries in the last 7 days, by name. */
  failedJobs: z.array(
    z.object({ name: z.string(), count: z.int(), lastFailedAt: timestampSchema, lastError: z.string().nullable() }),
  ),
  /** The newest nightly verification. `isOverdue` means that a later one should have run. */
  ledger: z
    .object({
      verifiedAt: timestampSchema,
      isOverdue: z.boolean(),
      mismatchCount: z.int(),
      mismatches: z.array(z.string()),
    })
    .nullable(),
});
export type SystemHealth = z.infer<typeof systemHealthSchema>;

export function getQueues(client: ApiClient): Promise<Queues> {
  return client.request(queuesSchema, { method: 'GET', path: '/admin/api/overview/queues' });
}

export function getActivity(client: ApiClient, dayCount: number): Promise<Activity> {
  return client.request(activitySchema, { method: 'GET', path: '/admin/api/overview/activity', query: { dayCount } });
}

export function getSystemHealth(client: ApiClient): Promise<SystemHealth> {
  return client.request(systemHealthSchema, { method: 'GET', path: '/admin/api/overview/health' });
}
