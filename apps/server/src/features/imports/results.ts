import type { ImportOutcome, ImportResult, ImportResultQuery } from '@halal/contracts/admin-imports';
import type { Page } from '@halal/contracts/common';
import { z } from 'zod';
import type { CsvRow } from '../../infrastructure/csv.ts';
import type { Database } from '../../infrastructure/database.ts';
import { buildPage, decodeCursor, PAGE_SIZE } from '../../infrastructure/paging.ts';
import { BATCH_SIZE, splitIntoBatches } from './import-run.ts';
import { REPORT_HEADER, toReportRow } from './report.ts';

interface ImportResultRow {
  import_id: string;
  row_number: number;
  name: string;
  outcome: ImportOutcome;
  reason: string;
  business_id: string | null;
}

interface ResultRange {
  afterRowNumber: number;
  limit: number;
  outcome?: ImportOutcome;
}

export async function replaceResults(database: Database, importId: string, results: ImportResult[]): Promise<void> {
  await database<ImportResultRow>('import_results').where({ import_id: importId }).delete();
  for (const batch of splitIntoBatches(results)) {
    await database<ImportResultRow>('import_results').insert(
      batch.map(({ rowNumber, name, outcome, reason, businessId }) => ({
        import_id: importId,
        row_number: rowNumber,
        name,
        outcome,
        reason,
        business_id: businessId,
      })),
    );
  }
}

async function readResults(database: Database, importId: string, range: ResultRange): Promise<ImportResult[]> {
  const rows = await database<ImportResultRow>('import_results')
    .where({ import_id: importId, ...(range.outcome && { outcome: range.outcome }) })
    .where('row_number', '>', range.afterRowNumber)
    .orderBy('row_number')
    .limit(range.limit);
  return rows.map((row) => ({
    rowNumber: row.row_number,
    name: row.name,
    outcome: row.outcome,
    reason: row.reason,
    businessId: row.business_id,
  }));
}

export async function listResults(
  database: Database,
  importId: string,
  { cursor, outcome }: ImportResultQuery,
): Promise<Page<ImportResult>> {
  const afterRowNumber = cursor === undefined ? 0 : decodeCursor(z.int32(), cursor);
  const results = await readResults(database, importId, { afterRowNumber, outcome, limit: PAGE_SIZE + 1 });
  return buildPage(results, (result) => result.rowNumber);
}

export async function* readReportBatches(database: Database, importId: string): AsyncGenerator<CsvRow[]> {
  yield [REPORT_HEADER];
  let afterRowNumber: number | undefined = 0;
  while (afterRowNumber !== undefined) {
    const results = await readResults(database, importId, { afterRowNumber, limit: BATCH_SIZE });
    yield results.map(toReportRow);
    afterRowNumber = results.at(-1)?.rowNumber;
  }
}
