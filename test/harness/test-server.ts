import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient } from '@halal/contracts/client';
import { createSession } from '@halal/server/features/auth/sessions';
import { createLogger } from '@halal/server/infrastructure/logger';
import { createAdjustableClock } from '../../dev/adjustable-clock.ts';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.ts';
import { fakeGeocoder } from '../../dev/fake-geocoder.ts';
import { startLocalStack } from '../../dev/local-stack.ts';
import { createTestDatabaseUrl } from './template-database.ts';

const ERROR_LOG_LEVEL = 50;

/** Starts the real server on its own database. `environment` and `overrides` are those of `startLocalStack`. */
export async function startTestServer({ environment, overrides } = {}) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'halal-uploads-'));
  const clock = createAdjustableClock();
  const logLines = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.level >= ERROR_LOG_LEVEL && entry.code === 'internal_error') console.error(entry.err);
    },
  });
  const stack = await startLocalStack({
    environment: { DATABASE_URL: databaseUrl, UPLOAD_DIRECTORY: uploadDirectory, ...environment },
    port: 0,
    overrides: { clock, logger, geocoder: fakeGeocoder, ...overrides },
  });
  const { context, apiUrl } = stack;

  /** Inserts a user with a session. Returns the user's row with its `token` and an API `client`. */
  async function createUser(columns, sessionKind) {
    const [user] = await context
      .database('users')
      .insert({ email: `${randomUUID()}@example.com`, display_name: 'Test User', created_at: clock.now(), ...columns })
      .returning('*');
    const token = await createSession(context, user.id, sessionKind);
    return { ...user, token, client: createApiClient({ baseUrl: apiUrl, token }) };
  }

  return {
    ...stack,
    databaseUrl,
    database: context.database,
    clock,
    logLines,
    guestClient: createApiClient({ baseUrl: apiUrl }),
    createMember: (columns = {}) => createUser(columns, 'app'),
    createAdmin: (columns = {}) => createUser({ is_admin: true, ...columns }, 'console'),
    getSignInCode: (email) => stack.mailbox.listMessages(email)[0].text.match(/\d{6}/)[0],
    runQueuedJobs: () => context.jobQueue.runQueuedJobs(context),
    /** Restores the state of a new server: no users, businesses or queued jobs, and the system time. */
    async reset() {
      clock.resetTime();
      stack.paymentBackend.setBehavior({});
      logLines.length = 0;
      await deleteAllRows(context.database);
    },
    async close() {
      await stack.close();
      await dropDatabase(databaseUrl);
      await rm(uploadDirectory, { recursive: true });
    },
  };
}

/** Tables that migrations or startup fill, and that the server needs. */
const PERMANENT_TABLES = ['knex_migrations', 'knex_migrations_lock', 'deployment_currency'];

async function deleteAllRows(database) {
  const tableNames = await database('pg_tables')
    .where({ schemaname: 'public' })
    .whereNotIn('tablename', PERMANENT_TABLES)
    .pluck('tablename');
  // DELETE is several times faster than TRUNCATE on small tables. The replica role skips foreign keys and triggers.
  const statements = [...tableNames, 'pgboss.job'].map((name) => database.raw('delete from ??', [name]).toString());
  // A request of the previous test may still hold row locks. In a deadlock, PostgreSQL must abort that request instead.
  const settings = "set local session_replication_role = replica; set local deadlock_timeout = '30s'";
  await database.raw(`${settings}; ${statements.join('; ')}`);
}
