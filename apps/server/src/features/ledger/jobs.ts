import type { JobDefinition } from '../../infrastructure/job-queue.ts';

export const ledgerJobs: JobDefinition[] = [];
