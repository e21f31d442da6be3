import { z } from 'zod';
import { amountMinorSchema } from './amounts.ts';
import { causePageSchema, causeSchema, type Cause } from './causes.ts';
import type { ApiClient } from './client.ts';
import { pageQuerySchema, type Page } from './common.ts';
import { photoPathSchema } from './uploads.ts';

export const causeBodySchema = z.object({
  title: z.string().trim().min(1, 'Enter a title.').max(120, 'Use at most 120 characters.'),
  description: z.string().trim().min(1, 'Describe the cause.').max(4000, 'Use at most 4,000 characters.'),
  photo: photoPathSchema.nullable(),
  goalMinor: amountMinorSchema,
  isActive: z.boolean(),
});
export type CauseBody = z.infer<typeof causeBodySchema>;

export const causeChangesSchema = causeBodySchema.partial();
export type CauseChanges = z.infer<typeof causeChangesSchema>;

export const adminCausesQuerySchema = pageQuerySchema.extend({ status: z.enum(['active', 'inactive']).optional() });
export type AdminCausesQuery = z.infer<typeof adminCausesQuerySchema>;

export function listAdminCauses(client: ApiClient, query: AdminCausesQuery = {}): Promise<Page<Cause>> {
  return client.request(causePageSchema, { method: 'GET', path: '/admin/api/causes', query });
}

export function createCause(client: ApiClient, body: CauseBody): Promise<Cause> {
  return client.request(causeSchema, { method: 'POST', path: '/admin/api/causes', body });
}

/** Omitted fields keep their value, so `{ isActive }` alone activates or deactivates. */
export function updateCause(client: ApiClient, id: string, body: CauseChanges): Promise<Cause> {
  return client.request(causeSchema, { method: 'PATCH', path: `/admin/api/causes/${id}`, body });
}
