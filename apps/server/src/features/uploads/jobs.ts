import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { purgeUnattachedUploads } from './purge.ts';

export const purgeUploadsJob: JobDefinition = {
  name: 'purge-uploads',
  cron: '30 * * * *',
  run: purgeUnattachedUploads,
};

export const uploadsJobs: JobDefinition[] = [purgeUploadsJob];
