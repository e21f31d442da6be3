import { MAX_QUEUE_COUNT, type Queue, type Queues } from '@halal/contracts/admin-overview';
import { OPEN_REVIEW_STATUSES } from '@halal/contracts/reviews';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type Database } from '../../infrastructure/database.ts';
import { selectBusinessView } from '../businesses/admin-queries.ts';
import { getStaleCutoffTime } from '../payments/rows.ts';

/** `entryTime` is the SQL expression for when a row of `query` entered the queue, if that is recorded. */
async function measureQueue(
  database: Database,
  query: Knex.QueryBuilder,
  entryTime = 'null::timestamptz',
): Promise<Queue> {
  const oldestEntries = query
    .select(database.raw(`${entryTime} as entered_at`))
    .orderBy('entered_at')
    .limit(MAX_QUEUE_COUNT);
  const rows: { count: number; oldest_at: Date | null }[] = await database
    .from(oldestEntries.as('entries'))
    .select(database.raw('count(*), min(entered_at) as oldest_at'));
  const { count, oldest_at: oldestAt } = getOnlyRow(rows);
  return { count, oldestAt: oldestAt?.toISOString() ?? null };
}

export async function loadQueues({ database, clock }: Context): Promise<Queues> {
  const now = clock.now();
  const measureByCreation = (query: Knex.QueryBuilder): Promise<Queue> => measureQueue(database, query, 'created_at');
  const measurePayouts = (status: string): Promise<Queue> =>
    measureQueue(database, database('settlements').where({ status }), 'closes_at');

  // One after another, so that a refresh of the console does not take every connection of the pool.
  return {
    applications: await measureByCreation(database('applications').whereIn('status', OPEN_REVIEW_STATUSES)),
    listingChanges: await measureByCreation(database('listing_changes').whereIn('status', OPEN_REVIEW_STATUSES)),
    recommendations: await measureByCreation(database('recommendations').where({ status: 'pending' })),
    feedback: await measureByCreation(database('feedback').whereNull('resolved_at')),
    payoutsDue: await measurePayouts('processing'),
    failedPayouts: await measurePayouts('failed'),
    flaggedListings: await measureQueue(database, selectBusinessView(database, 'flagged', now)),
    expiringCertificates: await measureQueue(database, selectBusinessView(database, 'expiring', now)),
    staleTransactions: await measureByCreation(
      database('transactions').where({ status: 'pending' }).where('created_at', '<', getStaleCutoffTime(now)),
    ),
  };
}
