import knex from 'knex';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const QUERY_CANCELED = '57014';

/** Connection exceptions, serialization failures and deadlocks, exhausted resources, and server shutdowns. */
const TRANSIENT_SQL_STATE_PATTERN = /^(08|40001|40P01|53|57P)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

/** The `pg` driver gives its own connection errors neither a class nor a code. */
const DRIVER_MESSAGE_PATTERN = /(Connection terminated( unexpectedly)?|is not queryable|timeout expired)$/;

/** Returns true when a retry may succeed. Other adapters wrap their socket errors, so a bare one is the database's. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof knex.KnexTimeoutError) return true;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return SOCKET_ERROR_CODES.includes(String(error.code));
  return DRIVER_MESSAGE_PATTERN.test(error.message);
}

/** Returns true when a write refers to a user whose account was deleted after the request had read it. */
export function isDeletedUserViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    /_(user|owner|admin)_id_fkey$/.test(error.constraint ?? '')
  );
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

export function isStatementTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === QUERY_CANCELED;
}
