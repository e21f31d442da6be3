import type { Merchant, ResolvedMerchantCode } from '@halal/contracts/merchant-codes';
import { MINUTE_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { ConflictError, HttpError } from '../../infrastructure/http-errors.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { getBusiness } from '../businesses/access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import type { MerchantCodeRow } from './codes.ts';

const LOOKUP_LIMIT: RateLimit = { name: 'merchant-code-lookups', maxCount: 60, windowMs: MINUTE_MS };

export const MERCHANT_COLUMNS = ['id', 'name', 'address', 'category', 'cuisines', 'photos', 'status'] as const;
export type MerchantRow = Pick<BusinessRow, (typeof MERCHANT_COLUMNS)[number]>;

export class MerchantNotAcceptingError extends ConflictError {
  constructor(businessId: string) {
    super('merchant_not_accepting', `Business ${businessId} is not approved, has no owner or has paused payments`);
  }
}

export function toMerchant(row: MerchantRow): Merchant {
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    category: row.category,
    cuisines: row.cuisines,
    coverPhoto: row.photos[0] ?? null,
    isAvailable: row.status === 'approved',
  };
}

/** Returns the unrevoked `code` with its business, which can be paid now. */
export async function getPayableCode(
  database: Database,
  code: string,
): Promise<{ merchantCode: MerchantCodeRow; business: BusinessRow }> {
  const merchantCode = await database<MerchantCodeRow>('merchant_codes').where({ code, revoked_at: null }).first();
  if (!merchantCode) throw new HttpError(404, 'merchant_code_not_found', `Merchant code ${code} is unknown or revoked`);

  const business = await getBusiness(database, merchantCode.business_id);
  if (business.status !== 'approved' || business.owner_id === null || !business.accepts_payments) {
    throw new MerchantNotAcceptingError(business.id);
  }
  return { merchantCode, business };
}

export async function lookUpMerchantCode(
  context: Context,
  userId: string,
  code: string,
): Promise<ResolvedMerchantCode> {
  await consumeRateLimit(context, LOOKUP_LIMIT, userId);
  const { merchantCode, business } = await getPayableCode(context.database, code);
  return {
    code,
    business: toMerchant(business),
    fixedAmountMinor: merchantCode.fixed_amount_minor,
    label: merchantCode.label,
    earnsPoints: business.owner_id !== userId,
  };
}
