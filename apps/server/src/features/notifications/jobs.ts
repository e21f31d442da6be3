import type { JobDefinition } from '../../infrastructure/job-queue.ts';

export const notificationsJobs: JobDefinition[] = [];
