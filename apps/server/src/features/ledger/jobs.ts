import type { Context } from '../../infrastructure/context.ts';
import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { verifyLedger } from './verification.ts';

const MAX_STORED_MISMATCH_COUNT = 100;

/** Stores the result of `verifyLedger` for the console's overview. */
export async function recordLedgerVerification(context: Context): Promise<void> {
  const mismatches = await verifyLedger(context);
  await context.database('ledger_verifications').insert({
    mismatch_count: mismatches.length,
    mismatches: mismatches.slice(0, MAX_STORED_MISMATCH_COUNT),
    created_at: context.clock.now(),
  });
  if (mismatches.length > 0) context.logger.error({ mismatchCount: mismatches.length }, 'Ledger verification failed');
}

export const ledgerJobs: JobDefinition[] = [
  { name: 'verify-ledger', cron: '30 2 * * *', run: recordLedgerVerification },
];
