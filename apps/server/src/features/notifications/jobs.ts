import { DAY_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { JobDefinition } from '../../infrastructure/job-queue.ts';

const RETENTION_MS = 90 * DAY_MS;

export async function purgeOldNotifications({ database, clock }: Context): Promise<void> {
  const cutoffTime = new Date(clock.now().getTime() - RETENTION_MS);
  await database('notifications').where('created_at', '<', cutoffTime).delete();
}

export const notificationsJobs: JobDefinition[] = [
  { name: 'purge-old-notifications', cron: '40 * * * *', run: purgeOldNotifications },
];
