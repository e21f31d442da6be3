import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { mergeMapCellChanges } from './map-cells.ts';

export const discoverJobs: JobDefinition[] = [
  { name: 'merge-map-cell-changes', cron: '* * * * *', run: mergeMapCellChanges },
];
