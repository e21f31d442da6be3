import { authJobs } from './features/auth/jobs.ts';
import { dealsJobs } from './features/deals/jobs.ts';
import { discoverJobs } from './features/discover/jobs.ts';
import { importsJobs } from './features/imports/jobs.ts';
import { ledgerJobs } from './features/ledger/jobs.ts';
import { notificationsJobs } from './features/notifications/jobs.ts';
import { overviewJobs } from './features/overview/jobs.ts';
import { paymentsJobs } from './features/payments/jobs.ts';
import { settlementsJobs } from './features/settlements/jobs.ts';
import { trendingJobs } from './features/trending/jobs.ts';
import { uploadsJobs } from './features/uploads/jobs.ts';
import type { JobDefinition } from './infrastructure/job-queue.ts';
import { sendUserMailJob } from './infrastructure/mailer.ts';
import { purgeRateLimitsJob } from './infrastructure/rate-limits.ts';

export const jobDefinitions: JobDefinition[] = [
  ...authJobs,
  ...dealsJobs,
  ...discoverJobs,
  ...importsJobs,
  ...ledgerJobs,
  ...notificationsJobs,
  ...overviewJobs,
  ...paymentsJobs,
  ...settlementsJobs,
  ...trendingJobs,
  ...uploadsJobs,
  purgeRateLimitsJob,
  sendUserMailJob,
];
