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

/** Starts each of `requests` once the previous one waits for a lock, then releases the row. Returns their results. */
export async function runWhileRowIsLocked(server, tableName, key, requests) {
  const blocker = await server.database.transaction();
  await blocker(tableName).where(key).forUpdate();
  const results = [];
  try {
    for (const sendRequest of requests) {
      results.push(sendRequest().catch((error) => error));
      await waitForBlockedQueries(server, results.length);
    }
  } finally {
    await blocker.rollback();
  }
  return Promise.all(results);
}
