import type { BusinessImport, ImportOutcome, ImportStatus } from '@halal/contracts/admin-imports';
import type { StatusStyle } from '../../ui/status-badge.tsx';

export const IMPORT_POLL_INTERVAL_MS = 1000;

export const IMPORT_STATUS_STYLES: Record<ImportStatus, StatusStyle> = {
  checking: { label: 'Checking', tone: 'info' },
  checked: { label: 'Ready to import', tone: 'accent' },
  importing: { label: 'Importing', tone: 'info' },
  imported: { label: 'Imported', tone: 'brand' },
  failed: { label: 'Failed', tone: 'danger' },
};

export const OUTCOME_STYLES: Record<ImportOutcome, StatusStyle> = {
  created: { label: 'New', tone: 'brand' },
  updated: { label: 'Updated', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
  duplicate: { label: 'Duplicate', tone: 'accent' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function isImportRunning({ status }: BusinessImport): boolean {
  return status === 'checking' || status === 'importing';
}
