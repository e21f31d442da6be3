import type { LocalDate } from '@halal/domain/time';
import { isUniqueViolation } from '../../infrastructure/database-errors.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { generateCode } from '../merchant-codes/codes.ts';
import { updateTransactionRow } from './rows.ts';

/** Read aloud at a counter, so it omits characters that look alike. Without vowels it spells no words. */
const CONFIRMATION_CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
const CONFIRMATION_CODE_LENGTH = 4;
const MAX_ATTEMPT_COUNT = 50;

/** Gives a payment a code that no other payment to its business has on `date`. */
export async function assignConfirmationCode(
  transaction: DatabaseTransaction,
  transactionId: string,
  date: LocalDate,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const code = generateCode(CONFIRMATION_CODE_ALPHABET, CONFIRMATION_CODE_LENGTH);
    try {
      // The savepoint keeps a collision from aborting the enclosing transaction.
      await transaction.transaction((savepoint) =>
        updateTransactionRow(savepoint, transactionId, { confirmation_code: code, confirmation_date: date }),
      );
      return;
    } catch (error) {
      if (!isUniqueViolation(error, 'unique_confirmation_code') || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
