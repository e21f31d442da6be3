import { DAY_MS } from '@halal/domain/time';
import { closeWeekAt, createPayee, listMerchantSettlements, receivePayment } from './settlements.ts';

/** Like `createPayee`, with one `payment` and its closed `settlement`. Moves the clock 8 days on. */
export async function createPayoutDue(server, columns) {
  const merchant = await createPayee(server, columns);
  const payment = await receivePayment(server, merchant, 1240);
  await closeWeekAt(server, new Date(server.clock.now().getTime() + 8 * DAY_MS));
  const [settlement] = await listMerchantSettlements(merchant);
  return { ...merchant, payment, settlement };
}
