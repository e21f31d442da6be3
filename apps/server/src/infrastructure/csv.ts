import type { Response } from 'express';
import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

const LINE_BREAK = '\r\n';
/** Makes spreadsheets read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would evaluate. A negative decimal number is left as it is. */
const FORMULA_PATTERN = /^(?:[=+@\t\r\n]|-(?!\d+(?:\.\d+)?$))/;

/** Each row ends with a line break. A cell that would be a formula gets a leading apostrophe. */
export function formatCsvRows(rows: CsvRow[]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/** Sends a download, and formats one batch of rows at a time so that other requests are served in between. */
export async function sendCsv(
  response: Response,
  fileName: string,
  rowBatches: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>,
): Promise<void> {
  response.attachment(fileName).set('cache-control', 'no-store').write(BYTE_ORDER_MARK);
  for await (const rows of rowBatches) {
    if (response.destroyed) return;
    response.write(formatCsvRows(rows));
  }
  response.end();
}
