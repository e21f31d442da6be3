import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../../../dev/databases.ts';
import { createTestDatabaseUrl } from '../../../../test/harness/template-database.ts';
import { connectDatabase } from './database.ts';
import { connectJobQueue } from './job-queue.ts';
import { createLogger } from './logger.ts';

const logger = createLogger('silent');

async function createDatabase() {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl };
}

async function startInstance(databaseUrl, job) {
  const jobQueue = await connectJobQueue(databaseUrl, [job], logger);
  await jobQueue.startWorkers({ logger });
  return jobQueue;
}

test('an hourly job that came due during downtime runs once with two instances', async () => {
  const { database, databaseUrl } = await createDatabase();
  // Half an hour from now, so that no further occurrence comes due during the test.
  const job = { name: 'hourly', cron: `${(new Date().getUTCMinutes() + 30) % 60} * * * *`, run: vi.fn() };
  await (await startInstance(databaseUrl, job)).close();
  await database.raw(
    "update pgboss.schedule set created_on = now() - interval '3 hours', sent_on = now() - interval '3 hours'",
  );
  await database.raw("update pgboss.version set cron_on = now() - interval '3 hours'");

  const jobQueues = await Promise.all([startInstance(databaseUrl, job), startInstance(databaseUrl, job)]);
  await vi.waitUntil(() => job.run.mock.calls.length > 0, { timeout: 45_000 });
  await Promise.all(jobQueues.map((jobQueue) => jobQueue.close()));

  expect(job.run).toHaveBeenCalledOnce();
  expect(await database('pgboss.job').where({ name: 'hourly' }).pluck('state')).toEqual(['completed']);
});
