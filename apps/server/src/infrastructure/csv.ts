import { pipeline } from 'node:stream/promises';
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

type RowBatches = Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>;

async function* generateCsvChunks(rowBatches: RowBatches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of rowBatches) yield formatCsvRows(rows);
}

/** Sends a download. The next batch of rows is read only once the client has received the previous one. */
export async function sendCsv(response: Response, fileName: string, rowBatches: RowBatches): Promise<void> {
  try {
    await pipeline(generateCsvChunks(rowBatches), response.attachment(fileName));
  } catch (error) {
    const hasClientDisconnected =
      error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) throw error;
  }
}
