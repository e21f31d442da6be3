import { randomUUID } from 'node:crypto';
import { loadDatabaseUrl } from '@halal/server/infrastructure/config';
import { connectDatabase, migrateDatabase } from '@halal/server/infrastructure/database';
import { connectJobQueue } from '@halal/server/infrastructure/job-queue';
import { createLogger } from '@halal/server/infrastructure/logger';
import { runEntryPoint } from '@halal/server/infrastructure/startup-error';
import { jobDefinitions } from '@halal/server/jobs';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databases.ts';

export function createTestDatabaseUrl() {
  return replaceDatabaseName(loadDatabaseUrl(process.env), `halal_test_${randomUUID().replaceAll('-', '')}`);
}

/** Global setup: migrates one database, which each test file then clones. */
export async function setup() {
  await runEntryPoint(async () => {
    const templateUrl = createTestDatabaseUrl();
    await createDatabaseIfMissing(templateUrl);
    process.env.TEMPLATE_DATABASE_URL = templateUrl;

    const database = await connectDatabase(templateUrl);
    await migrateDatabase(database);
    await database.destroy();
    const jobQueue = await connectJobQueue(templateUrl, jobDefinitions, createLogger('error'));
    await jobQueue.close();
  });
}

export async function teardown() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
