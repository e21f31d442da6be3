import type { Context } from '../../infrastructure/context.ts';
import { isStatementTimeout } from '../../infrastructure/database-errors.ts';
import { BROAD_QUERY_POOL } from '../../infrastructure/database.ts';
import { HttpError } from '../../infrastructure/http-errors.ts';

/**
 * Runs `read`, whose cost grows with the whole directory, on a separate pool. Guests can send such requests, and must
 * not be able to occupy the connections that payments need.
 */
export async function runBroadQuery<Result>(
  context: Context,
  read: (context: Context) => Promise<Result>,
): Promise<Result> {
  try {
    return await read({ ...context, database: context.broadQueryDatabase });
  } catch (error) {
    if (!isStatementTimeout(error)) throw error;
    // Not a 5xx, which clients retry.
    throw new HttpError(
      422,
      'query_too_broad',
      `The statement timeout of ${BROAD_QUERY_POOL.statementTimeoutMs} ms was exceeded; send a smaller bbox or a longer query`,
    );
  }
}
