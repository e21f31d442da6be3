import { isDeepStrictEqual } from 'node:util';
import type { ImportResult } from '@halal/contracts/admin-imports';
import { getDistanceMeters } from '@halal/domain/distance';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { deriveBusinessColumns } from '../businesses/writes.ts';
import { createResult, splitIntoBatches, type ImportRun } from './import-run.ts';
import type { ListingIndex } from './listing-index.ts';
import type { LinkedRow } from './match-source-ids.ts';
import type { ParsedRow } from './parsing/parse-record.ts';
import { IMPORTED_COLUMNS, lockListings, saveSourceIds, updateListings } from './queries.ts';

/** Columns that make sense only together: an edit of one protects them all. */
const COLUMN_GROUPS = [
  ['lat', 'lng'],
  ['halal_status', 'certifier', 'certificate_number', 'certificate_expires_on'],
];
const DERIVED_COLUMNS = new Set(['search_name', 'time_zone']);
/** Rounding coordinates to five decimals moves a position by less than this. */
const MIN_MOVE_METERS = 1;

function listProtectedColumns({ edited_columns: editedColumns }: BusinessRow): string[] {
  const editedGroups = COLUMN_GROUPS.filter((group) => group.some((column) => editedColumns.includes(column)));
  return [...editedColumns, ...editedGroups.flat()];
}

/** Returns the columns in which `row` repeats the listing's value with less detail, as another source's export does. */
function listLessDetailedColumns(listing: BusinessRow, row: ParsedRow): string[] {
  const { address } = row.columns;
  const isSamePosition = getDistanceMeters(listing, row) < MIN_MOVE_METERS;
  const isShortenedAddress = address && listing.address?.startsWith(`${address},`);
  return [...(isSamePosition ? ['lat', 'lng'] : []), ...(isShortenedAddress ? ['address'] : [])];
}

/** Returns `listing` with the values that `row` states, except in columns that someone has edited. */
function applyRow(listing: BusinessRow, row: ParsedRow): BusinessRow {
  const { name, lat, lng, columns } = row;
  const keptColumns = [...listProtectedColumns(listing), ...listLessDetailedColumns(listing, row)];
  const changes = Object.entries({ name, lat, lng, ...columns }).filter(
    ([column, value]) => value !== undefined && !keptColumns.includes(column),
  );
  return deriveBusinessColumns({ ...listing, ...Object.fromEntries(changes) });
}

function hasSourceIdChanged({ row, sourceId }: LinkedRow): boolean {
  return row.name !== sourceId.name || row.lat !== sourceId.lat || row.lng !== sourceId.lng;
}

async function updateBatch(
  run: ImportRun,
  transaction: DatabaseTransaction,
  batch: LinkedRow[],
  index: ListingIndex,
): Promise<ImportResult[]> {
  const businessIds = batch.map(({ sourceId }) => sourceId.business_id);
  const listingsById = new Map((await lockListings(transaction, businessIds)).map((listing) => [listing.id, listing]));
  const changedListings: BusinessRow[] = [];

  const results = batch.map(({ row, sourceId }) => {
    const listing = listingsById.get(sourceId.business_id);
    if (!listing) return createResult(row, 'rejected', 'its listing was deleted during the import');

    const newListing = applyRow(listing, row);
    if (newListing.halal_status === 'certified' && !newListing.certifier) {
      return createResult(row, 'rejected', 'certifier is blank on a certified row', listing.id);
    }
    const changedColumns = IMPORTED_COLUMNS.filter(
      (column) => !DERIVED_COLUMNS.has(column) && !isDeepStrictEqual(newListing[column], listing[column]),
    );
    if (changedColumns.length === 0) return createResult(row, 'unchanged', 'nothing to change', listing.id);

    changedListings.push(newListing);
    index.addListing(newListing);
    return createResult(row, 'updated', `changed ${changedColumns.join(', ')}`, listing.id);
  });

  if (!run.isDryRun) {
    await updateListings(transaction, changedListings);
    await saveSourceIds(
      transaction,
      batch
        .filter(hasSourceIdChanged)
        .map(({ row, sourceId }) => ({ ...sourceId, name: row.name, lat: row.lat, lng: row.lng })),
    );
  }
  return results;
}

/** Updates the listings that the rows' ids belong to, and adds the changed ones to `index`. */
export async function updateLinkedListings(run: ImportRun, rows: LinkedRow[], index: ListingIndex): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await run.recordResults(
      await run.database.transaction((transaction) => updateBatch(run, transaction, batch, index)),
    );
  }
}
