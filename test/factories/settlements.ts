import { refundPayment } from '@halal/contracts/payments';
import { listSettlements } from '@halal/contracts/settlements';
import { finalizeTransaction } from '@halal/server/features/payments/finalization';
import { setPayoutAccount } from '@halal/server/features/settlements/payees';
import { closeEndedSettlements } from '@halal/server/features/settlements/periods';
import { PAYOUT_DETAILS } from './applications.ts';
import { createMerchant, payMerchant } from './payments.ts';

/** Like `createMerchant`, with a payout account. */
export async function createPayee(server, columns) {
  const merchant = await createMerchant(server, columns);
  const account = { businessId: merchant.business.id, ownerId: merchant.owner.id, details: PAYOUT_DETAILS };
  await server.database.transaction((transaction) => setPayoutAccount(server.context, transaction, account));
  return merchant;
}

/** Pays `merchant` as a new member. */
export async function receivePayment(server, merchant, amountMinor) {
  return payMerchant(await server.createMember(), merchant, amountMinor);
}

export function refundReceivedPayment(merchant, payment) {
  return refundPayment(merchant.owner.client, merchant.business.id, payment.id);
}

/** Finalizes `payment` as a callback with `status` would. */
export async function reportChargeStatus(server, payment, status) {
  const charge = await server.context.paymentProvider.getChargeStatus(payment.id);
  return finalizeTransaction(server.context, payment.id, { ...charge, status });
}

/** Sets the clock to `time` and runs the closing job. */
export function closeWeekAt(server, time) {
  server.clock.setTime(time);
  return closeEndedSettlements(server.context);
}

/** Newest first. */
export async function listMerchantSettlements(merchant) {
  const page = await listSettlements(merchant.owner.client, merchant.business.id);
  return page.items;
}
