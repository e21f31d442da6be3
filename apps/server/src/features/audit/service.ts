import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';

export interface NewAuditEntry {
  adminId: string;
  /** `subject.verb`, such as `application.approve`. */
  action: string;
  subjectId: string;
  /**
   * Never personal data or payout details: the log outlives a deleted account.
   * With `businessId`, a search for that business also finds the entry.
   */
  details?: Record<string, unknown>;
}

/** Pass the transaction that makes the change, so that the entry commits with it. */
export async function recordAuditEntry(context: Context, database: Database, entry: NewAuditEntry): Promise<void> {
  await database('audit_entries').insert({
    admin_id: entry.adminId,
    action: entry.action,
    subject_id: entry.subjectId,
    details: JSON.stringify(entry.details ?? {}),
    created_at: context.clock.now(),
  });
}
