import { randomUUID } from 'node:crypto';
import type { ImportOptions } from '@halal/contracts/admin-imports';
import type { Page } from '@halal/contracts/common';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type Database } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst } from '../../infrastructure/paging.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { runImportJob } from './jobs.ts';
import { getStorageKey, type ImportRow } from './rows.ts';

export interface NewImport {
  fileName: string;
  content: Buffer;
  options: ImportOptions;
}

export async function getImport(database: Database, id: string): Promise<ImportRow> {
  const row = await database<ImportRow>('imports').where({ id }).first();
  if (!row) throw new NotFoundError('Import', id);
  return row;
}

export function listImports(database: Database, cursor: string | undefined): Promise<Page<ImportRow>> {
  return fetchNewestFirst(database('imports'), 'imports', cursor);
}

/** Stores the file and queues its dry run. */
export async function createImport(context: Context, adminId: string, newImport: NewImport): Promise<ImportRow> {
  const { fileName, content, options } = newImport;
  const id = randomUUID();
  await context.fileStorage.writeFile(getStorageKey(id), content);

  return context.database.transaction(async (transaction) => {
    const rows = await transaction<ImportRow>('imports')
      .insert({
        id,
        admin_id: adminId,
        file_name: fileName,
        options,
        status: 'checking',
        created_at: context.clock.now(),
      })
      .returning('*');
    await context.jobQueue.enqueueJob(runImportJob, { id }, transaction);
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'import.upload',
      subjectId: id,
      details: { fileName },
    });
    return getOnlyRow(rows);
  });
}

/** Queues the import of a file whose dry run has finished. */
export function confirmImport(context: Context, adminId: string, id: string): Promise<ImportRow> {
  return context.database.transaction(async (transaction) => {
    const [row] = await transaction<ImportRow>('imports')
      .where({ id, status: 'checked' })
      .update({ status: 'importing', processed_row_count: 0 })
      .returning('*');
    if (!row) {
      const { status } = await getImport(transaction, id);
      throw new ConflictError('already_decided', `Import ${id} has status=${status}; expected checked`);
    }
    await context.jobQueue.enqueueJob(runImportJob, { id }, transaction);
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'import.confirm',
      subjectId: id,
      details: { fileName: row.file_name, ...row.options },
    });
    return row;
  });
}
