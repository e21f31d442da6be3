import { DAY_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import { deleteUploadFiles, type UploadRow } from './service.ts';

/** Long enough for an application draft to be finished on a later day. */
const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;

/** Returns those of `paths` that a record refers to. It must name every column that holds an upload's path. */
async function findReferencedPaths(database: Database, paths: string[]): Promise<string[]> {
  const rows = await queryRows<{ path: string }>(
    database,
    `select distinct path from (
       select unnest(photos) from businesses where photos <> '{}' and photos && :paths
       union all select photo from deals
       union all select photo from causes
       union all select photo from recommendations
       union all select unnest(ownership_evidence || halal_evidence) from applications
       union all select unnest(evidence) from listing_changes
     ) as referenced (path)
     where path = any(:paths)`,
    { paths },
  );
  return rows.map((row) => row.path);
}

/** `erasedPaths` do not wait for `UNATTACHED_LIFETIME_MS`. */
export async function purgeUnattachedUploads(context: Context, erasedPaths: string[] = []): Promise<void> {
  const cutoffTime = new Date(context.clock.now().getTime() - UNATTACHED_LIFETIME_MS);
  await context.database.transaction(async (transaction) => {
    // The row locks keep `attachUploads` from attaching a file that is being deleted.
    const detachedPaths = await transaction<UploadRow>('uploads')
      .where({ is_attached: false })
      .whereRaw('(created_at < ? or user_id is null or path = any(?))', [cutoffTime, erasedPaths])
      .forUpdate()
      .skipLocked()
      .pluck('path');
    if (detachedPaths.length === 0) return;

    // Two records can share a file, such as a deal and its copy, and only one of them may have detached it.
    const referencedPaths = await findReferencedPaths(transaction, detachedPaths);
    await transaction<UploadRow>('uploads').whereRaw('path = any(?)', [referencedPaths]).update({ is_attached: true });

    const deletedRows = await transaction<UploadRow>('uploads')
      .whereRaw('path = any(?) and not is_attached', [detachedPaths])
      .delete()
      .returning('path');
    for (const { path } of deletedRows) await deleteUploadFiles(context, path);
  });
}
