import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { reconcileTransactions } from './reconciliation.ts';

export const paymentsJobs: JobDefinition[] = [
  // The next minute's run is the retry.
  { name: 'reconcile-transactions', cron: '* * * * *', retryLimit: 0, run: reconcileTransactions },
];
