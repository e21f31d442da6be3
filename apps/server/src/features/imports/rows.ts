import type { BusinessImport, ImportOptions, ImportStatus, ImportSummary } from '@halal/contracts/admin-imports';

/** An import started in the console. */
export interface ImportRow {
  id: string;
  admin_id: string | null;
  file_name: string;
  options: ImportOptions;
  status: ImportStatus;
  row_count: number | null;
  processed_row_count: number;
  summary: ImportSummary | null;
  failure_reason: string | null;
  created_at: Date;
}

export function getStorageKey(importId: string): string {
  return `imports/${importId}`;
}

export function toBusinessImport(row: ImportRow): BusinessImport {
  return {
    id: row.id,
    fileName: row.file_name,
    options: row.options,
    status: row.status,
    rowCount: row.row_count,
    processedRowCount: row.processed_row_count,
    summary: row.summary,
    failureReason: row.failure_reason,
    createdAt: row.created_at.toISOString(),
  };
}
