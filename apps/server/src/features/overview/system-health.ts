import type { SystemHealth } from '@halal/contracts/admin-overview';
import { DAY_MS, HOUR_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';

const FAILED_JOB_WINDOW_MS = 7 * DAY_MS;
const MAX_VERIFICATION_AGE_MS = DAY_MS + 2 * HOUR_MS;

interface FailedJobRow {
  name: string;
  failure_count: number;
  last_failed_at: Date;
  last_error: string | null;
}

interface VerificationRow {
  mismatch_count: number;
  mismatches: string[];
  created_at: Date;
}

async function listFailedJobs({ database, clock }: Context): Promise<SystemHealth['failedJobs']> {
  // pg-boss counts failures per queue, but reports neither their times nor their errors.
  const rows = await queryRows<FailedJobRow>(
    database,
    `select name, count(*) as failure_count, max(completed_on) as last_failed_at,
       (array_agg(output ->> 'message' order by completed_on desc))[1] as last_error
     from pgboss.job where state = 'failed' and completed_on > :windowStart
     group by name order by last_failed_at desc`,
    { windowStart: new Date(clock.now().getTime() - FAILED_JOB_WINDOW_MS) },
  );
  return rows.map((row) => ({
    name: row.name,
    count: row.failure_count,
    lastFailedAt: row.last_failed_at.toISOString(),
    lastError: row.last_error,
  }));
}

async function loadLedgerResult({ database, clock }: Context): Promise<SystemHealth['ledger']> {
  const row = await database<VerificationRow>('ledger_verifications').orderBy('created_at', 'desc').first();
  if (!row) return null;
  return {
    verifiedAt: row.created_at.toISOString(),
    isOverdue: clock.now().getTime() - row.created_at.getTime() > MAX_VERIFICATION_AGE_MS,
    mismatchCount: row.mismatch_count,
    mismatches: row.mismatches,
  };
}

export async function loadSystemHealth(context: Context): Promise<SystemHealth> {
  return { failedJobs: await listFailedJobs(context), ledger: await loadLedgerResult(context) };
}
