import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { purgeUnattachedUploads } from './purge.ts';
import { detachUploads } from './service.ts';

/** A scheduled run has no data. */
const purgeDataSchema = z.object({ erasedPaths: z.array(z.string()).optional() }).nullish();

export const purgeUploadsJob: JobDefinition = {
  name: 'purge-uploads',
  cron: '30 * * * *',
  run: (context, data) => purgeUnattachedUploads(context, purgeDataSchema.parse(data)?.erasedPaths),
};

export const uploadsJobs: JobDefinition[] = [purgeUploadsJob];

/** Like `detachUploads`, and has the files purged once `transaction` commits, whatever their age. */
export async function eraseUploads(context: Context, transaction: DatabaseTransaction, paths: string[]): Promise<void> {
  await detachUploads(transaction, paths);
  await context.jobQueue.enqueueJob(purgeUploadsJob, { erasedPaths: paths }, transaction);
}
