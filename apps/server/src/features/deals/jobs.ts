import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { announceStartedDeals } from './announcements.ts';

/** Midnight falls on a quarter hour of UTC in every time zone. Publishing a deal that has started also enqueues it. */
export const announceDealsJob: JobDefinition = {
  name: 'announce-deals',
  cron: '*/15 * * * *',
  run: announceStartedDeals,
};

export const dealsJobs: JobDefinition[] = [announceDealsJob];
