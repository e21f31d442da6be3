import { z } from 'zod';
import { categorySchema, halalStatusSchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema, type Page } from './common.ts';

export const MAX_IMPORT_BYTES = 100_000_000;

const TRANSFER_TIMEOUT_MS = 600_000;

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged', 'duplicate', 'rejected'] as const;
const importOutcomeSchema = z.enum(IMPORT_OUTCOMES);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

/** `checking` is the dry run, and `checked` waits for confirmation. `checking` and `importing` run as jobs. */
const importStatusSchema = z.enum(['checking', 'checked', 'importing', 'imported', 'failed']);
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const importOptionsSchema = z.object({
  /** The scope of the file's ids, shown on its listings. Default: the file name. */
  source: z.string().trim().min(1, 'Name the source.').max(100, 'Use at most 100 characters.').optional(),
  // Defaults for new listings whose row leaves the value blank.
  category: categorySchema.optional(),
  halalStatus: halalStatusSchema.optional(),
  certifier: z.string().trim().min(1, 'Name the certifier.').max(120, 'Use at most 120 characters.').optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importSummarySchema = z.object({
  outcomeCounts: z.record(importOutcomeSchema, z.int()),
  /** Rows whose opening hours cannot be represented. */
  unknownHoursCount: z.int(),
  /** Columns of the file that match no field. */
  ignoredColumns: z.array(z.string()),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const businessImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  options: importOptionsSchema,
  status: importStatusSchema,
  /** Null until the file has been read. */
  rowCount: z.int().nullable(),
  processedRowCount: z.int(),
  /** The dry run's result when `checked`, and the real one when `imported`. */
  summary: importSummarySchema.nullable(),
  /** Why the import `failed`, in words for the administrator. */
  failureReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type BusinessImport = z.infer<typeof businessImportSchema>;
const businessImportPageSchema = createPageSchema(businessImportSchema);

const importResultSchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  outcome: importOutcomeSchema,
  reason: z.string(),
  businessId: idSchema.nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
const importResultPageSchema = createPageSchema(importResultSchema);

export const importResultQuerySchema = pageQuerySchema.extend({ outcome: importOutcomeSchema.optional() });
export type ImportResultQuery = z.infer<typeof importResultQuerySchema>;

/** Uploads `file` and starts its dry run. Poll `getImport` until the status is `checked` or `failed`. */
export function createImport(client: ApiClient, file: File, options: ImportOptions): Promise<BusinessImport> {
  const form = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value !== undefined) form.append(name, value);
  }
  form.append('file', file);
  return client.request(businessImportSchema, {
    method: 'POST',
    path: '/admin/api/imports',
    form,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function listImports(client: ApiClient, query: { cursor?: string } = {}): Promise<Page<BusinessImport>> {
  return client.request(businessImportPageSchema, { method: 'GET', path: '/admin/api/imports', query });
}

export function getImport(client: ApiClient, id: string): Promise<BusinessImport> {
  return client.request(businessImportSchema, { method: 'GET', path: `/admin/api/imports/${id}` });
}

/** Answers 409 `already_decided` unless the status is `checked`. */
export function confirmImport(client: ApiClient, id: string): Promise<BusinessImport> {
  return client.request(businessImportSchema, { method: 'POST', path: `/admin/api/imports/${id}/confirm` });
}

export function listImportResults(
  client: ApiClient,
  id: string,
  query: ImportResultQuery = {},
): Promise<Page<ImportResult>> {
  return client.request(importResultPageSchema, { method: 'GET', path: `/admin/api/imports/${id}/results`, query });
}

/** Resolves with the per-row report as CSV. */
export function downloadImportReport(client: ApiClient, id: string): Promise<Blob> {
  const path = `/admin/api/imports/${id}/report`;
  return client.requestBlob({ method: 'GET', path, timeoutMs: TRANSFER_TIMEOUT_MS });
}
