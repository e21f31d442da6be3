import type { Clock } from '@halal/domain/time';
import type { Config } from './config.ts';
import type { Database } from './database.ts';
import type { FileStorage } from './file-storage.ts';
import type { Geocoder } from './geocoder.ts';
import type { JobQueue } from './job-queue.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mailer.ts';
import type { PaymentProvider } from './payment-provider.ts';

/** Everything that services and jobs depend on. An entry point builds it once. */
export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  /** A small pool with a statement timeout. Use it through `runBroadQuery`. */
  broadQueryDatabase: Database;
  jobQueue: JobQueue;
  mailer: Mailer;
  fileStorage: FileStorage;
  geocoder: Geocoder;
  paymentProvider: PaymentProvider;
}
