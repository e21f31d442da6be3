import { randomUUID } from 'node:crypto';
import type { ImportResult } from '@halal/contracts/admin-imports';
import type { BusinessRow } from '../businesses/rows.ts';
import { deriveBusinessColumns } from '../businesses/writes.ts';
import { createResult, splitIntoBatches, type ImportRun } from './import-run.ts';
import type { ListingIndex } from './listing-index.ts';
import { quoteValue } from './parsing/invalid-value-error.ts';
import { GLOBAL_SOURCE, type ParsedRow } from './parsing/parse-record.ts';
import { insertListings, saveSourceIds, type SourceIdRow } from './queries.ts';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';
/** Index maintenance takes most of an import's time, and one connection uses only one of the database's cores. */
const WRITER_COUNT = 3;

interface PendingWrites {
  listings: Partial<BusinessRow>[];
  sourceIds: SourceIdRow[];
}

/** Decides the row's outcome, and adds a new listing to `index` and `writes`. */
function planRow(run: ImportRun, row: ParsedRow, index: ListingIndex, writes: PendingWrites): ImportResult {
  const duplicate = index.findDuplicate(row);
  if (duplicate) return createResult(row, 'duplicate', `within 100 m of ${quoteValue(duplicate.name)}`, duplicate.id);

  const { name, lat, lng, sourceKey, columns } = row;
  const category = columns.category ?? run.defaultCategory;
  const halalStatus = columns.halal_status ?? run.options.halalStatus;
  if (!halalStatus) throw new Error(`parseRecord accepted rowNumber=${row.rowNumber} without a halal status`);
  const certifier = columns.certifier ?? (halalStatus === 'certified' ? run.options.certifier : undefined);
  if (!category) return createResult(row, 'rejected', 'the file has no category column and no default (--category)');
  if (halalStatus === 'certified' && !certifier) {
    return createResult(row, 'rejected', 'certifier is blank on a certified row and has no default (--certifier)');
  }

  const id = randomUUID();
  index.addListing({ id, name, lat, lng });
  writes.listings.push(
    deriveBusinessColumns({
      ...columns,
      id,
      name,
      lat,
      lng,
      category,
      certifier,
      halal_status: halalStatus,
      status: 'approved',
      source_attribution: sourceKey?.source === GLOBAL_SOURCE ? OSM_ATTRIBUTION : run.attribution,
      created_at: run.now,
    }),
  );
  if (sourceKey) writes.sourceIds.push({ ...sourceKey, business_id: id, name, lat, lng });
  return createResult(row, 'created', 'new listing', id);
}

async function createBatch(run: ImportRun, batch: ParsedRow[], index: ListingIndex): Promise<void> {
  const writes: PendingWrites = { listings: [], sourceIds: [] };
  // Planned before the first await, so that rows are decided in the file's order whichever writer takes them.
  const results = batch.map((row) => planRow(run, row, index, writes));
  if (!run.isDryRun) {
    await run.database.transaction(async (transaction) => {
      await insertListings(transaction, writes.listings);
      await saveSourceIds(transaction, writes.sourceIds);
    });
  }
  await run.recordResults(results);
}

/** Creates a listing for each row that is not a duplicate. `index` must hold the stored listings near `rows`. */
export async function createListings(run: ImportRun, rows: ParsedRow[], index: ListingIndex): Promise<void> {
  const batches = splitIntoBatches(rows);
  async function runWriter(): Promise<void> {
    for (const batch of batches) await createBatch(run, batch, index);
  }
  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
}
