import type { AuditEntry, AuditQuery } from '@halal/contracts/admin-audit';
import { idSchema, type Page } from '@halal/contracts/common';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';

interface AuditEntryRow {
  id: string;
  admin_email: string | null;
  action: string;
  subject_id: string;
  details: Record<string, unknown>;
  created_at: Date;
}

/** Names are looked up on reading, so that the log keeps nothing of a deleted account. */
async function loadSubjectNames(database: Database, subjectIds: string[]): Promise<Map<string, string>> {
  const rows = await queryRows<{ id: string; name: string }>(
    database,
    `select id, name from businesses where id = any(:ids)
     union all select id, name from recommendations where id = any(:ids)
     union all select id, title from causes where id = any(:ids)
     union all select id, title from curated_lists where id = any(:ids)
     union all select id, title from deals where id = any(:ids)
     union all select id, file_name from imports where id = any(:ids)
     union all select id, details ->> 'name' from applications where id = any(:ids)
     union all select listing_changes.id, name from listing_changes
       join businesses on businesses.id = business_id where listing_changes.id = any(:ids)
     union all select settlements.id, name from settlements join payees on payees.id = payee_id
       join businesses on businesses.id = business_id where settlements.id = any(:ids)
     union all select transactions.id, coalesce(name, title) from transactions
       left join businesses on businesses.id = business_id left join causes on causes.id = cause_id
       where transactions.id = any(:ids)`,
    { ids: subjectIds.filter((id) => idSchema.safeParse(id).success) },
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function searchAuditEntries(
  database: Database,
  { action, search, cursor }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const query = database('audit_entries')
    .leftJoin('users', 'users.id', 'admin_id')
    .select('audit_entries.*', 'users.email as admin_email');
  if (action) query.where({ action });
  if (search?.includes('@')) {
    // Given the id itself, the planner reads that administrator's entries from the index on admin_id.
    query.whereIn('admin_id', await database('users').where({ email: search }).pluck<string[]>('id'));
  } else if (search) {
    query.whereRaw(`(subject_id = :search or details ->> 'businessId' = :search)`, { search });
  }

  const page = await fetchNewestFirst<AuditEntryRow>(query, 'audit_entries', cursor);
  const subjectNames = await loadSubjectNames(
    database,
    page.items.map((row) => row.subject_id),
  );
  return mapPage(page, (row) => ({
    id: row.id,
    adminEmail: row.admin_email,
    action: row.action,
    subjectId: row.subject_id,
    subjectName: subjectNames.get(row.subject_id) ?? null,
    details: row.details,
    createdAt: row.created_at.toISOString(),
  }));
}
