import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema, type Page } from './common.ts';

const auditEntrySchema = z.object({
  id: idSchema,
  /** Null once that administrator's account is deleted. */
  adminEmail: z.string().nullable(),
  /** `subject.verb`, such as `application.approve`. */
  action: z.string(),
  subjectId: z.string(),
  /** The subject's current name, if it has one and still exists. */
  subjectName: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
const auditEntryPageSchema = createPageSchema(auditEntrySchema);

export const auditQuerySchema = pageQuerySchema.extend({
  action: z.string().max(100).optional(),
  /** An administrator's e-mail address, or a subject's id. */
  search: z.string().trim().toLowerCase().max(254).optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export function listAuditEntries(client: ApiClient, query: AuditQuery = {}): Promise<Page<AuditEntry>> {
  return client.request(auditEntryPageSchema, { method: 'GET', path: '/admin/api/audit-entries', query });
}
