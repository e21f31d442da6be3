import type { ImportResult } from '@halal/contracts/admin-imports';
import type { CsvRow } from '../../infrastructure/csv.ts';

export const REPORT_HEADER: CsvRow = ['row', 'name', 'outcome', 'reason', 'business_id'];

export function toReportRow({ rowNumber, name, outcome, reason, businessId }: ImportResult): CsvRow {
  return [rowNumber, name, outcome, reason, businessId];
}
