import type { BusinessDetail } from '@halal/contracts/discover';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { getListedBusiness } from '../businesses/access.ts';
import { toBusinessProfile, type BusinessRow } from '../businesses/rows.ts';
import { listLiveDeals } from './live-deals.ts';

/** Returns the unrevoked code without a fixed amount, if the business can be paid. */
async function findOpenAmountCode(database: Database, business: BusinessRow): Promise<string | undefined> {
  if (business.status !== 'approved' || business.owner_id === null || !business.accepts_payments) return undefined;

  const row = await database('merchant_codes')
    .where({ business_id: business.id, fixed_amount_minor: null, revoked_at: null })
    .first<{ code: string } | undefined>('code');
  return row?.code;
}

/** A suspended business is still returned, since saved places and receipts link to it. */
export async function getBusinessDetail(context: Context, businessId: string): Promise<BusinessDetail> {
  const business = await getListedBusiness(context.database, businessId);

  const [deals, merchantCode] = await Promise.all([
    listLiveDeals(context, business),
    findOpenAmountCode(context.database, business),
  ]);
  return {
    ...toBusinessProfile(business, context.clock.now()),
    deals,
    acceptsPayments: merchantCode !== undefined,
    merchantCode,
  };
}
