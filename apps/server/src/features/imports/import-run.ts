import type { ImportOptions, ImportOutcome, ImportResult } from '@halal/contracts/admin-imports';
import type { Category } from '@halal/contracts/businesses';
import type { Database } from '../../infrastructure/database.ts';
import type { ParsedRow } from './parsing/parse-record.ts';

export const BATCH_SIZE = 1000;

/** The state that the stages of one import share. */
export interface ImportRun {
  database: Database;
  now: Date;
  isDryRun: boolean;
  options: ImportOptions;
  /** The source's name, as its listings show it. */
  attribution: string;
  /** The category of a new listing whose row has none. Without it, such a row is rejected. */
  defaultCategory: Category | undefined;
  /** Records the final outcome of some rows, and reports progress. */
  recordResults: (results: ImportResult[]) => Promise<void>;
}

export function createResult(
  row: ParsedRow,
  outcome: ImportOutcome,
  reason: string,
  businessId: string | null = null,
): ImportResult {
  const { rowNumber, name, warnings } = row;
  return { rowNumber, name, outcome, reason: [reason, ...warnings].join('; '), businessId };
}

export function* splitIntoBatches<Item>(items: Item[], batchSize = BATCH_SIZE): Generator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) yield items.slice(index, index + batchSize);
}
