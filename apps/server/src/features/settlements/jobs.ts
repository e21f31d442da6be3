import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { eraseUnneededPayoutDetails } from './payees.ts';
import { closeEndedSettlements } from './periods.ts';

export const settlementsJobs: JobDefinition[] = [
  // Monday starts at a different quarter of an hour in each time zone.
  { name: 'close-settlements', cron: '*/15 * * * *', run: closeEndedSettlements },
  // A departed owner's balance can also end with a refund or a failed payment, instead of a payout.
  { name: 'erase-payout-details', cron: '40 * * * *', run: (context) => eraseUnneededPayoutDetails(context.database) },
];
