import { expect } from 'vitest';

const LOCK_TIMEOUT_MS = 10_000;

async function countBlockedQueries(server) {
  const { rowCount } = await server.database.raw(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Resolves once exactly `queryCount` queries are waiting for a lock. */
export function waitForBlockedQueries(server, queryCount) {
  return expect.poll(() => countBlockedQueries(server), { timeout: LOCK_TIMEOUT_MS }).toBe(queryCount);
}
