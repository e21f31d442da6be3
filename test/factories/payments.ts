import { randomUUID } from 'node:crypto';
import { createDonation, createPayment } from '@halal/contracts/payments';
import { ensureMerchantCode } from '@halal/server/features/merchant-codes/codes';
import { createBusiness } from './businesses.ts';

/** Inserts a business that accepts payments. Returns `{ owner, business, code }`. */
export async function createMerchant(server, columns = {}) {
  const owner = await server.createMember();
  const business = await createBusiness(server, { owner_id: owner.id, accepts_payments: true, ...columns });
  const { code } = await ensureMerchantCode(server.context, server.database, business.id);
  return { owner, business, code };
}

export async function createActiveCause(server, columns = {}) {
  const [cause] = await server
    .database('causes')
    .insert({
      title: 'Winter food parcels',
      description: 'A week of groceries for a family.',
      goal_minor: 1_000_000,
      is_active: true,
      created_at: server.clock.now(),
      ...columns,
    })
    .returning('*');
  return cause;
}

/** Pays through the API and the fake backend, which declines an amount ending in 13 and holds 31 and 77 pending. */
export function payMerchant(member, merchant, amountMinor = 1240) {
  return createPayment(member.client, { qrCode: merchant.code, amountMinor }, randomUUID());
}

export function donateToCause(member, cause, amountMinor = 2000) {
  return createDonation(member.client, { causeId: cause.id, amountMinor }, randomUUID());
}
