import { randomInt } from 'node:crypto';
import { MERCHANT_CODE_ALPHABET, MERCHANT_CODE_LENGTH } from '@halal/domain/merchant-codes';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';

export interface MerchantCodeRow {
  code: string;
  business_id: string;
  fixed_amount_minor: number | null;
  label: string | null;
  created_at: Date;
  revoked_at: Date | null;
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Returns undefined when the random code is taken, or when the business already has an open-amount code. */
export async function insertMerchantCode(
  context: Context,
  database: Database,
  columns: Pick<MerchantCodeRow, 'business_id' | 'fixed_amount_minor' | 'label'>,
): Promise<MerchantCodeRow | undefined> {
  const code = generateCode(MERCHANT_CODE_ALPHABET, MERCHANT_CODE_LENGTH);
  const [row] = await database<MerchantCodeRow>('merchant_codes')
    .insert({ ...columns, code, created_at: context.clock.now() })
    .onConflict()
    .ignore()
    .returning('*');
  return row;
}

/** Returns the business's open-amount code, created if it has none. */
export async function ensureMerchantCode(
  context: Context,
  database: Database,
  businessId: string,
): Promise<MerchantCodeRow> {
  const columns = { business_id: businessId, fixed_amount_minor: null, label: null };
  let row: MerchantCodeRow | undefined;
  while (!row) {
    row = await database<MerchantCodeRow>('merchant_codes')
      .where({ business_id: businessId, fixed_amount_minor: null, revoked_at: null })
      .first();
    row ??= await insertMerchantCode(context, database, columns);
  }
  return row;
}
