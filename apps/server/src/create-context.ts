import { systemClock } from '@halal/domain/time';
import { createGazetteerGeocoder } from './features/places/geocoder.ts';
import type { Config } from './infrastructure/config.ts';
import type { Context } from './infrastructure/context.ts';
import { BROAD_QUERY_POOL, connectDatabase, migrateDatabase } from './infrastructure/database.ts';
import { createDiskStorage, prepareStorageDirectory } from './infrastructure/file-storage.ts';
import { createHttpPaymentProvider } from './infrastructure/http-payment-provider.ts';
import { connectJobQueue } from './infrastructure/job-queue.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mailer.ts';
import { assertValidAmountLimits, recordCurrency } from './infrastructure/payment-settings.ts';
import { jobDefinitions } from './jobs.ts';

/** Connects the production adapters and migrates the database. */
export async function createContext(config: Config, logger = createLogger(config.LOG_LEVEL)): Promise<Context> {
  assertValidAmountLimits(config);
  await prepareStorageDirectory(config.UPLOAD_DIRECTORY);
  const database = await connectDatabase(config.DATABASE_URL, { poolSize: config.DATABASE_POOL_SIZE });
  await migrateDatabase(database);
  await recordCurrency(database, config.CURRENCY);
  return {
    config,
    logger,
    database,
    broadQueryDatabase: await connectDatabase(config.DATABASE_URL, BROAD_QUERY_POOL),
    clock: systemClock,
    jobQueue: await connectJobQueue(config.DATABASE_URL, jobDefinitions, logger),
    paymentProvider: createHttpPaymentProvider(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStorage: createDiskStorage(config.UPLOAD_DIRECTORY),
    geocoder: createGazetteerGeocoder(),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.jobQueue.close();
  await context.broadQueryDatabase.destroy();
  await context.database.destroy();
}
