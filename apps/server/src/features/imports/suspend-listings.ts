import type { ImportResult } from '@halal/contracts/admin-imports';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { createResult, splitIntoBatches, type ImportRun } from './import-run.ts';
import type { ParsedRow } from './parsing/parse-record.ts';
import { lockListings } from './queries.ts';

export interface NotHalalRow {
  row: ParsedRow;
  /** The listing that the row matches by id or by the duplicate rule. */
  businessId: string | undefined;
}

/** A listing without a source was written by an applicant, a member or an administrator. */
function isEditedByPerson(listing: BusinessRow): boolean {
  return listing.edited_columns.length > 0 || listing.owner_id !== null || listing.source_attribution === null;
}

async function suspendBatch(
  run: ImportRun,
  transaction: DatabaseTransaction,
  batch: NotHalalRow[],
): Promise<ImportResult[]> {
  const listings = await lockListings(
    transaction,
    batch.flatMap(({ businessId }) => businessId ?? []),
  );
  const activeListings = listings.filter(({ status }) => status !== 'suspended');
  const flaggedIds = activeListings.filter(isEditedByPerson).map(({ id }) => id);
  const suspendedIds = activeListings.filter((listing) => !isEditedByPerson(listing)).map(({ id }) => id);

  if (!run.isDryRun) {
    await transaction('businesses').whereIn('id', suspendedIds).update({ status: 'suspended' });
    await transaction('businesses')
      .whereIn('id', flaggedIds)
      .whereNull('review_reason')
      .update({ review_reason: `The import of ${run.attribution} marks this business as not halal.` });
  }

  return batch.map(({ row, businessId }) => {
    if (!businessId) return createResult(row, 'rejected', 'marked not halal');
    const effect = flaggedIds.includes(businessId) ? 'was edited, and is flagged for review' : 'is suspended';
    return createResult(row, 'rejected', `marked not halal; its listing ${effect}`, businessId);
  });
}

/** Rejects each row, and suspends the listing that it matches, or flags it when someone has edited it. */
export async function suspendListings(run: ImportRun, rows: NotHalalRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await run.recordResults(await run.database.transaction((transaction) => suspendBatch(run, transaction, batch)));
  }
}
