import type { JobDefinition } from '../../infrastructure/job-queue.ts';
import { recomputeTrendScores } from './scores.ts';

export const trendingJobs: JobDefinition[] = [
  { name: 'recompute-trend-scores', cron: '0 * * * *', run: recomputeTrendScores },
];
