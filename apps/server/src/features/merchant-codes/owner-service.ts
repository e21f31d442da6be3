import {
  MAX_FIXED_CODE_COUNT,
  type CreateFixedCodeBody,
  type MerchantCode,
  type OwnerMerchantCodes,
} from '@halal/contracts/merchant-codes';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { assertAmountInRange } from '../../infrastructure/payment-settings.ts';
import { lockOwnedBusiness, type OwnerAccess } from '../businesses/owner-access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { ensureMerchantCode, insertMerchantCode, type MerchantCodeRow } from './codes.ts';

function toMerchantCode(row: MerchantCodeRow): MerchantCode {
  return {
    code: row.code,
    fixedAmountMinor: row.fixed_amount_minor,
    label: row.label,
    createdAt: row.created_at.toISOString(),
  };
}

function listFixedCodeRows(database: Database, businessId: string): Promise<MerchantCodeRow[]> {
  return database<MerchantCodeRow>('merchant_codes')
    .where({ business_id: businessId, revoked_at: null })
    .whereNotNull('fixed_amount_minor')
    .orderBy('created_at', 'desc');
}

export async function listOwnerCodes(context: Context, business: BusinessRow): Promise<OwnerMerchantCodes> {
  return {
    acceptsPayments: business.accepts_payments,
    currency: context.config.CURRENCY,
    openAmountCode: toMerchantCode(await ensureMerchantCode(context, context.database, business.id)),
    fixedAmountCodes: (await listFixedCodeRows(context.database, business.id)).map(toMerchantCode),
  };
}

export async function addFixedCode(
  context: Context,
  access: OwnerAccess,
  { fixedAmountMinor, label }: CreateFixedCodeBody,
): Promise<MerchantCode> {
  assertAmountInRange(context.config, 'fixedAmountMinor', fixedAmountMinor);
  return context.database.transaction(async (transaction) => {
    // The lock keeps concurrent requests from passing the count check together.
    const { id: businessId } = await lockOwnedBusiness(transaction, access);
    if ((await listFixedCodeRows(transaction, businessId)).length >= MAX_FIXED_CODE_COUNT) {
      throw new ConflictError('too_many_codes', `A business has at most ${MAX_FIXED_CODE_COUNT} fixed-amount codes`);
    }

    const columns = { business_id: businessId, fixed_amount_minor: fixedAmountMinor, label: label || null };
    let row: MerchantCodeRow | undefined;
    while (!row) row = await insertMerchantCode(context, transaction, columns);
    return toMerchantCode(row);
  });
}

/** Idempotent. A revoked open-amount code is replaced, so that "Pay here" keeps working. */
export async function revokeCode(context: Context, businessId: string, code: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const updatedCount = await transaction('merchant_codes')
      .where({ code, business_id: businessId })
      .update({ revoked_at: transaction.raw('coalesce(revoked_at, ?)', [context.clock.now()]) });
    if (updatedCount === 0) throw new NotFoundError('Merchant code', code);
    await ensureMerchantCode(context, transaction, businessId);
  });
}

export async function updateAcceptsPayments(
  database: Database,
  business: BusinessRow,
  acceptsPayments: boolean,
): Promise<void> {
  await database<BusinessRow>('businesses')
    .where({ id: business.id, owner_id: business.owner_id })
    .update({ accepts_payments: acceptsPayments });
}
