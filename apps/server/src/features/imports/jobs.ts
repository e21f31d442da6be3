import { idParamsSchema } from '@halal/contracts/common';
import { DAY_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { importFile, type ImportReport } from './import-file.ts';
import { ImportFileError } from './reading/source-file.ts';
import { replaceResults } from './results.ts';
import { getStorageKey, type ImportRow } from './rows.ts';

const IMPORT_LIFETIME_MS = 30 * DAY_MS;
const INTERNAL_FAILURE_REASON = 'The import stopped on a server error. Upload the file again to import the rest.';

async function updateImport(context: Context, id: string, changes: Partial<ImportRow>): Promise<void> {
  await context.database<ImportRow>('imports').where({ id }).update(changes);
}

async function importStoredFile(context: Context, row: ImportRow): Promise<ImportReport> {
  const content = await context.fileStorage.readFile(getStorageKey(row.id));
  if (!content) throw new ImportFileError('The uploaded file is no longer stored. Upload it again.');
  return importFile(context.database, {
    fileName: row.file_name,
    content,
    options: row.options,
    isDryRun: row.status === 'checking',
    now: context.clock.now(),
    onProgress: (processedRowCount, rowCount) =>
      updateImport(context, row.id, { processed_row_count: processedRowCount, row_count: rowCount }),
  });
}

/** Runs the dry run or the import, whichever the status asks for. */
async function runImport(context: Context, id: string): Promise<void> {
  const row = await context.database<ImportRow>('imports').where({ id }).first();
  if (row?.status !== 'checking' && row?.status !== 'importing') return;

  const status = row.status === 'checking' ? 'checked' : 'imported';
  try {
    const { summary, results } = await importStoredFile(context, row);
    await context.database.transaction(async (transaction) => {
      await replaceResults(transaction, id, results);
      await transaction<ImportRow>('imports')
        .where({ id })
        .update({ status, summary, processed_row_count: results.length });
    });
  } catch (error) {
    const isFileError = error instanceof ImportFileError;
    const failureReason = isFileError ? error.message.replaceAll('\0', '') : INTERNAL_FAILURE_REASON;
    await updateImport(context, id, { status: 'failed', failure_reason: failureReason });
    if (!isFileError) throw error;
  }
}

export const runImportJob: JobDefinition = {
  name: 'run-import',
  timeoutSeconds: 60 * 60,
  run: (context, data) => runImport(context, idParamsSchema.parse(data).id),
};

export const purgeImportsJob: JobDefinition = {
  name: 'purge-imports',
  cron: '40 3 * * *',
  async run({ database, clock, fileStorage }) {
    const cutoffTime = new Date(clock.now().getTime() - IMPORT_LIFETIME_MS);
    for (const id of await database<ImportRow>('imports').where('created_at', '<', cutoffTime).pluck('id')) {
      await fileStorage.deleteFile(getStorageKey(id));
      await database<ImportRow>('imports').where({ id }).delete();
    }
  },
};

export const importsJobs: JobDefinition[] = [runImportJob, purgeImportsJob];
