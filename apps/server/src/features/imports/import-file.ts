import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { ImportOptions, ImportResult, ImportSummary } from '@halal/contracts/admin-imports';
import type { Database } from '../../infrastructure/database.ts';
import { createListings } from './create-listings.ts';
import { BATCH_SIZE, createResult, splitIntoBatches, type ImportRun } from './import-run.ts';
import { createListingIndex, type ListingIndex } from './listing-index.ts';
import { formatSourceKey, matchSourceIds } from './match-source-ids.ts';
import { InvalidValueError } from './parsing/invalid-value-error.ts';
import { GLOBAL_SOURCE, parseRecord, type ParsedRow } from './parsing/parse-record.ts';
import { findListingsNear } from './queries.ts';
import { listIgnoredColumns, mapColumns } from './reading/fields.ts';
import { readSourceFile } from './reading/read-file.ts';
import type { SourceRecord } from './reading/source-file.ts';
import { suspendListings } from './suspend-listings.ts';
import { updateLinkedListings } from './update-listings.ts';

const IMPORT_LOCK_ID = 90;
/** Large, since neighboring rows of one batch share the listings that they find. */
const POSITION_BATCH_SIZE = 10_000;
const MAX_REPORTED_NAME_LENGTH = 120;

export interface ImportRequest {
  fileName: string;
  content: Buffer;
  options: ImportOptions;
  isDryRun: boolean;
  now: Date;
  onProgress: (processedRowCount: number, rowCount: number) => Promise<void> | void;
}

export interface ImportReport {
  summary: ImportSummary;
  /** One for each row, in the file's order. */
  results: ImportResult[];
}

interface ParsedFile {
  rows: ParsedRow[];
  /** The rows whose outcome does not depend on the directory. */
  results: ImportResult[];
}

async function parseRecords(
  records: Iterable<SourceRecord>,
  options: ImportOptions & { source: string },
): Promise<ParsedFile> {
  const parsedFile: ParsedFile = { rows: [], results: [] };
  const rowNumbersByKey = new Map<string, number>();

  // Only the first row with an id may use it; two rows would undo each other's update at every import.
  function addRow(row: ParsedRow): void {
    const key = row.isHalal && row.sourceKey ? formatSourceKey(row.sourceKey) : null;
    const firstRowNumber = key === null ? undefined : rowNumbersByKey.get(key);
    if (firstRowNumber === undefined) {
      if (key !== null) rowNumbersByKey.set(key, row.rowNumber);
      parsedFile.rows.push(row);
    } else if (row.sourceKey?.source === GLOBAL_SOURCE) {
      parsedFile.results.push(createResult(row, 'duplicate', `same id as row ${firstRowNumber}`));
    } else {
      const warnings = [...row.warnings, `left out the id, which row ${firstRowNumber} has too`];
      parsedFile.rows.push({ ...row, sourceKey: null, warnings });
    }
  }

  for (const record of records) {
    // Lets the server answer requests while a job parses a large file.
    if (record.rowNumber % BATCH_SIZE === 0) await setImmediate();
    try {
      addRow(parseRecord(record, options));
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      const name = (record.fields.name ?? '').slice(0, MAX_REPORTED_NAME_LENGTH).toWellFormed();
      const { rowNumber } = record;
      parsedFile.results.push({ rowNumber, name, outcome: 'rejected', reason: error.message, businessId: null });
    }
  }
  return parsedFile;
}

async function indexListingsNear(database: Database, rows: ParsedRow[], index: ListingIndex): Promise<void> {
  for (const batch of splitIntoBatches(rows, POSITION_BATCH_SIZE)) {
    for (const listing of await findListingsNear(database, batch)) index.addListing(listing);
  }
}

/** Updates, then creates, then suspends. In this order, a second import of the file finds nothing left to do. */
async function applyRows(run: ImportRun, rows: ParsedRow[]): Promise<void> {
  const { database } = run;
  const { halalRows = [], notHalalRows = [] } = Object.groupBy(rows, (row) =>
    row.isHalal ? 'halalRows' : 'notHalalRows',
  );
  const namesInFile = new Set(rows.map(({ name }) => name));
  const index = createListingIndex();

  const halal = await matchSourceIds(database, halalRows, namesInFile);
  await updateLinkedListings(run, halal.linkedRows, index);
  await indexListingsNear(database, halal.unlinkedRows, index);
  await createListings(run, halal.unlinkedRows, index);

  const notHalal = await matchSourceIds(database, notHalalRows, namesInFile);
  await indexListingsNear(database, notHalal.unlinkedRows, index);
  await suspendListings(run, [
    ...notHalal.linkedRows.map(({ row, sourceId }) => ({ row, businessId: sourceId.business_id })),
    ...notHalal.unlinkedRows.map((row) => ({ row, businessId: index.findDuplicate(row)?.id })),
  ]);
}

function countOutcomes(results: ImportResult[]): ImportSummary['outcomeCounts'] {
  const counts = { created: 0, updated: 0, unchanged: 0, duplicate: 0, rejected: 0 };
  for (const { outcome } of results) counts[outcome]++;
  return counts;
}

/** A dry run's new listings do not exist, so its report must not link to them. */
function removeNewListingIds(results: ImportResult[]): void {
  const newIds = new Set(results.filter(({ outcome }) => outcome === 'created').map(({ businessId }) => businessId));
  for (const result of results) {
    if (newIds.has(result.businessId)) result.businessId = null;
  }
}

/**
 * Imports a CSV or GeoJSON file, or throws an `ImportFileError` before any write. Each batch commits by itself, so
 * an interrupted import is finished by running it again.
 */
export async function importFile(database: Database, request: ImportRequest): Promise<ImportReport> {
  const { fileName, options, isDryRun, now } = request;
  const { columnNames, records } = readSourceFile(request.content);
  const { rows, results } = await parseRecords(records, { ...options, source: options.source ?? fileName });
  const rowCount = rows.length + results.length;
  const hasCategoryColumn = mapColumns(columnNames).some(({ field }) =>
    ['category', 'amenity', 'shop'].includes(field),
  );

  const run: ImportRun = {
    database,
    now,
    isDryRun,
    options,
    attribution: options.source ?? path.parse(fileName).name,
    defaultCategory: options.category ?? (hasCategoryColumn ? 'other' : undefined),
    async recordResults(batchResults) {
      results.push(...batchResults);
      await request.onProgress(results.length, rowCount);
      await setImmediate();
    },
  };
  await request.onProgress(results.length, rowCount);
  // This transaction only holds the lock: two imports at once would not see each other's new listings.
  await database.transaction(async (lockHolder) => {
    if (!isDryRun) await lockHolder.raw('select pg_advisory_xact_lock(?)', [IMPORT_LOCK_ID]);
    await applyRows(run, rows);
  });

  const outcomeCounts = countOutcomes(results);
  if (isDryRun) {
    removeNewListingIds(results);
  } else if (outcomeCounts.created >= BATCH_SIZE) {
    // Until autovacuum gets to it, directory queries would be planned for the smaller tables.
    await database.raw('analyze businesses, business_source_ids, search_vocabulary');
  }

  return {
    results: results.toSorted((first, second) => first.rowNumber - second.rowNumber),
    summary: {
      outcomeCounts,
      unknownHoursCount: rows.filter((row) => row.hasUnknownHours).length,
      ignoredColumns: listIgnoredColumns(columnNames),
    },
  };
}
