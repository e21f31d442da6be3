import { fromKnex, PgBoss, type Job } from 'pg-boss';
import type { Context } from './context.ts';
import type { DatabaseTransaction } from './database.ts';
import { describeError, type Logger } from './logger.ts';

const DEFAULT_RETRY_LIMIT = 3;
const DEFAULT_TIMEOUT_SECONDS = 15 * 60;
const FIRST_RETRY_DELAY_SECONDS = 10;
const POOL_SIZE = 3;

export interface JobDefinition {
  name: string;
  /** In UTC. An occurrence runs once, however many instances there are. After downtime, only the last one runs. */
  cron?: string;
  retryLimit?: number;
  timeoutSeconds?: number;
  /** May run again after a crash, so it must be idempotent. It parses `data` itself. */
  run: (context: Context, data: unknown) => Promise<unknown>;
}

export interface JobQueue {
  /** The job exists only if `transaction` commits. */
  enqueueJob: (job: JobDefinition, data: object, transaction: DatabaseTransaction) => Promise<void>;
  /** Registers the schedules and starts processing jobs in the background. */
  startWorkers: (context: Context) => Promise<void>;
  /** Processes the jobs that are due, in the foreground. A job that throws is left for its retry, and the call rejects. */
  runQueuedJobs: (context: Context) => Promise<void>;
  /** Waits for running jobs. */
  close: () => Promise<void>;
}

async function runJob(context: Context, definition: JobDefinition, job: Job): Promise<void> {
  try {
    await definition.run(context, job.data);
  } catch (error) {
    context.logger.error({ err: error, jobName: definition.name, jobId: job.id }, 'Job failed');
    // pg-boss stores what is thrown, and the original message may quote personal data.
    const { type, code } = describeError(error);
    throw new Error(`Job ${definition.name} threw ${type} with code=${JSON.stringify(code)}`);
  }
}

export async function connectJobQueue(
  databaseUrl: string,
  definitions: JobDefinition[],
  logger: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: POOL_SIZE });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  await boss.start();
  for (const { name, retryLimit = DEFAULT_RETRY_LIMIT, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS } of definitions) {
    await boss.createQueue(name, {
      retryLimit,
      retryDelay: FIRST_RETRY_DELAY_SECONDS,
      retryBackoff: true,
      expireInSeconds: timeoutSeconds,
    });
  }

  return {
    async enqueueJob(job, data, transaction) {
      await boss.send(job.name, data, { db: fromKnex(transaction) });
    },
    async startWorkers(context) {
      for (const definition of definitions) {
        if (definition.cron) await boss.schedule(definition.name, definition.cron, null, { missed: 'once' });
        await boss.work<object>(definition.name, async (jobs) => {
          for (const job of jobs) await runJob(context, definition, job);
        });
      }
    },
    async runQueuedJobs(context) {
      for (const definition of definitions) {
        for (const job of await boss.fetch<object>(definition.name, { batchSize: 1000 })) {
          try {
            await definition.run(context, job.data);
          } catch (error) {
            await boss.fail(definition.name, job.id);
            throw error;
          }
          await boss.complete(definition.name, job.id);
        }
      }
    },
    close: () => boss.stop(),
  };
}
