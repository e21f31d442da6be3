import { fileURLToPath } from 'node:url';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import { StartupError } from './startup-error.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;
const CONNECT_TIMEOUT_MS = 5000;
const DEFAULT_POOL_SIZE = 10;

/** The pool for statements whose cost grows with the whole directory. */
export const BROAD_QUERY_POOL = { poolSize: 3, statementTimeoutMs: 3000 };

/** A connection pool or an open transaction. */
export type Database = Knex;
export type DatabaseTransaction = Knex.Transaction;

interface PoolOptions {
  poolSize?: number;
  statementTimeoutMs?: number;
}

// Counts and amounts stay far below 2^53, and a `date` has no time zone to convert to.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

function ignoreKnexMessage(): void {
  // Knex prints connection failures that it also throws; the thrown error is the one that is reported.
}

/** Returns the host, port and database name, without the credentials. */
export function getDatabaseAddress(databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  return host + pathname;
}

/** Returns a connection pool, after checking that the server at `databaseUrl` answers. */
export async function connectDatabase(
  databaseUrl: string,
  { poolSize = DEFAULT_POOL_SIZE, statementTimeoutMs }: PoolOptions = {},
): Promise<Database> {
  const database = knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      // JIT compilation takes longer than any query of this server.
      options: '-c jit=off',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      statement_timeout: statementTimeoutMs,
    },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    // Keeps bound values, which may be personal data, out of error messages.
    compileSqlOnError: false,
    log: { warn: ignoreKnexMessage },
  });
  try {
    await database.raw('select 1');
  } catch (error) {
    await database.destroy();
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${getDatabaseAddress(databaseUrl)} (${String(cause)}). Check DATABASE_URL.`,
    );
  }
  return database;
}

export async function migrateDatabase(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    // Knex's own lock fails instead of waiting when two instances start together.
    await transaction.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK_ID]);
    await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY, loadExtensions: ['.ts'] });
  });
}

/** Runs `sql` with named `:bindings`, for statements that the query builder would obscure. */
export async function queryRows<Row>(database: Database, sql: string, bindings: Knex.ValueDict = {}): Promise<Row[]> {
  const result = await database.raw<{ rows: Row[] }>(sql, bindings);
  return result.rows;
}

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
