import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { rollUpActivity } from './activity.ts';

export const overviewJobs: JobDefinition[] = [{ name: 'roll-up-activity', cron: '10 * * * *', run: rollUpActivity }];
