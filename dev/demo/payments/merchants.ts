import { DAY_MS } from '@halal/domain/time';
import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { ensureMerchantCode } from '@halal/server/features/merchant-codes/codes';
import type { Context } from '@halal/server/infrastructure/context';
import { getOnlyRow } from '@halal/server/infrastructure/database';
import { DEMO_BUSINESS_NAMES } from '../directory/featured-businesses.ts';
import { DEMO_MERCHANT_CODES } from '../merchant-codes.ts';

const OTHER_MERCHANT_COUNT = 5;
const CODE_AGE_MS = 300 * DAY_MS;

/** Open-amount codes. */
export interface DemoMerchants {
  oliveGrill: string;
  ownersCafe: string;
  others: string[];
}

export async function seedMerchants(context: Context): Promise<DemoMerchants> {
  const { database, clock } = context;
  const getIdByName = async (name: string): Promise<string> =>
    getOnlyRow(await database<BusinessRow>('businesses').where({ name })).id;
  const ensureCode = async (businessId: string): Promise<string> =>
    (await ensureMerchantCode(context, database, businessId)).code;

  const oliveGrillId = await getIdByName(DEMO_BUSINESS_NAMES.oliveGrill);
  const pausedIds = await database<BusinessRow>('businesses')
    .where({ accepts_payments: false })
    .whereNotNull('owner_id')
    .orderBy('created_at')
    .pluck('id');
  const otherIds = pausedIds.slice(0, OTHER_MERCHANT_COUNT);
  await database<BusinessRow>('businesses').whereIn('id', otherIds).update({ accepts_payments: true });

  const { openAmount, fixedAmount, notAccepting, revoked } = DEMO_MERCHANT_CODES;
  const codes = [
    { code: openAmount.code, business_id: oliveGrillId },
    { code: fixedAmount.code, business_id: oliveGrillId, fixed_amount_minor: 850, label: 'Lunch set' },
    { code: revoked.code, business_id: oliveGrillId, fixed_amount_minor: 2400, revoked_at: clock.now() },
    { code: notAccepting.code, business_id: pausedIds[OTHER_MERCHANT_COUNT] },
  ];
  const createdAt = new Date(clock.now().getTime() - CODE_AGE_MS);
  await database('merchant_codes').insert(codes.map((columns) => ({ ...columns, created_at: createdAt })));

  return {
    oliveGrill: openAmount.code,
    ownersCafe: await ensureCode(await getIdByName(DEMO_BUSINESS_NAMES.ownersCafe)),
    others: await Promise.all(otherIds.map(ensureCode)),
  };
}
