import { SECOND_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { isStatementTimeout } from '../../infrastructure/database-errors.ts';
import { HttpError } from '../../infrastructure/http-errors.ts';

const STATEMENT_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Runs `read`, whose cost grows with the whole directory, under a statement timeout. Guests can send such requests,
 * and each one holds a connection that payments need too. `read` must send its statements one at a time.
 */
export async function runBroadQuery<Result>(
  context: Context,
  read: (context: Context) => Promise<Result>,
): Promise<Result> {
  try {
    return await context.database.transaction(async (transaction) => {
      await transaction.raw(`set local statement_timeout = ${STATEMENT_TIMEOUT_MS}`);
      return read({ ...context, database: transaction });
    });
  } catch (error) {
    if (!isStatementTimeout(error)) throw error;
    // Not a 5xx, which clients retry.
    throw new HttpError(
      422,
      'query_too_broad',
      `The statement timeout of ${STATEMENT_TIMEOUT_MS} ms was exceeded; send a smaller bbox or a longer query`,
    );
  }
}
