import { getDistanceMeters } from '@halal/domain/distance';
import { areNamesSimilar, DUPLICATE_RADIUS_METERS } from '@halal/domain/name-similarity';
import type { Database } from '../../infrastructure/database.ts';
import { splitIntoBatches } from './import-run.ts';
import { createListingIndex } from './listing-index.ts';
import { quoteValue } from './parsing/invalid-value-error.ts';
import { GLOBAL_SOURCE, type ParsedRow, type SourceKey } from './parsing/parse-record.ts';
import { findListingsNear, findSourceIds, type SourceIdRow } from './queries.ts';

/** Beyond this, a similar name is more likely another branch of a chain than a business that has moved. */
const MAX_MOVE_METERS = 2000;
/** Beyond this, another name is more likely a neighbor than a business that was renamed. */
const MAX_RENAME_OFFSET_METERS = 10;

export interface LinkedRow {
  row: ParsedRow;
  sourceId: SourceIdRow;
}

export interface SourceIdMatches {
  /** Rows whose id belongs to a listing. */
  linkedRows: LinkedRow[];
  /** Rows for the duplicate rule. Their `sourceKey` is null unless the id is free. */
  unlinkedRows: ParsedRow[];
}

export function formatSourceKey({ source, source_id }: SourceKey): string {
  return `${source}\n${source_id}`;
}

/** Ids other than OpenStreetMap's are often row numbers, which a sorted sheet or another file gives to another business. */
async function isSameBusiness(
  database: Database,
  { row, sourceId }: LinkedRow,
  namesInFile: Set<string>,
): Promise<boolean> {
  if (sourceId.source === GLOBAL_SOURCE) return true;

  // The listing's name is still in the file, on another row.
  if (row.name !== sourceId.name && namesInFile.has(sourceId.name)) return false;

  const distanceMeters = getDistanceMeters(row, sourceId);
  const hasSimilarName = row.name === sourceId.name || areNamesSimilar(row.name, sourceId.name);
  if (hasSimilarName && distanceMeters <= DUPLICATE_RADIUS_METERS) return true;
  if (distanceMeters > (hasSimilarName ? MAX_MOVE_METERS : MAX_RENAME_OFFSET_METERS)) return false;

  // The business has moved or was renamed, unless the row describes another listing.
  const otherListings = createListingIndex();
  for (const listing of await findListingsNear(database, [row])) {
    if (listing.id !== sourceId.business_id) otherListings.addListing(listing);
  }
  return otherListings.findDuplicate(row) === undefined;
}

export async function matchSourceIds(
  database: Database,
  rows: ParsedRow[],
  namesInFile: Set<string>,
): Promise<SourceIdMatches> {
  const matches: SourceIdMatches = { linkedRows: [], unlinkedRows: [] };

  for (const batch of splitIntoBatches(rows)) {
    const sourceIds = await findSourceIds(
      database,
      batch.flatMap(({ sourceKey }) => sourceKey ?? []),
    );
    const sourceIdsByKey = new Map(sourceIds.map((sourceId) => [formatSourceKey(sourceId), sourceId]));
    for (const row of batch) {
      const sourceId = row.sourceKey && sourceIdsByKey.get(formatSourceKey(row.sourceKey));
      if (!sourceId) {
        matches.unlinkedRows.push(row);
      } else if (await isSameBusiness(database, { row, sourceId }, namesInFile)) {
        matches.linkedRows.push({ row, sourceId });
      } else {
        const warning = `left out id=${quoteValue(sourceId.source_id)}, which belongs to ${quoteValue(sourceId.name)}`;
        matches.unlinkedRows.push({ ...row, sourceKey: null, warnings: [...row.warnings, warning] });
      }
    }
  }
  return matches;
}
