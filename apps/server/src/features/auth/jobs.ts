import type { Context } from '../../infrastructure/context.ts';
import type { JobDefinition } from '../../infrastructure/job-queue.ts';

async function purgeExpiredCredentials({ database, clock }: Context): Promise<void> {
  await database('sign_in_codes').where('expires_at', '<', clock.now()).delete();
  await database('sessions').where('expires_at', '<', clock.now()).delete();
}

export const authJobs: JobDefinition[] = [
  { name: 'purge-expired-credentials', cron: '20 * * * *', run: purgeExpiredCredentials },
];
