import { DAY_MS } from '@halal/domain/time';
import { recordLedgerVerification } from '@halal/server/features/ledger/jobs';
import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';
import { seedCauses } from './payments/causes.ts';
import { planHistory } from './payments/history.ts';
import { seedMerchants } from './payments/merchants.ts';
import { replayTransaction } from './payments/replay.ts';
import { createRandom, type Random } from './random.ts';
import { seedSettlements } from './settlements.ts';

const RANDOM_SEED = 20_240_410;
const CUSTOMER_COUNT = 60;
const MAX_CUSTOMER_AGE_DAYS = 90;
const UNREAD_PERIOD_MS = 4 * DAY_MS;

function seedCustomers({ database, clock }: Context, random: Random): Promise<{ id: string }[]> {
  const rows = Array.from({ length: CUSTOMER_COUNT }, (_, index) => ({
    email: `customer${index + 1}@example.com`,
    display_name: `Demo Customer ${index + 1}`,
    created_at: new Date(clock.now().getTime() - random.nextFraction() * MAX_CUSTOMER_AGE_DAYS * DAY_MS),
  }));
  return database('users').insert(rows).returning('id');
}

/** Adds merchant codes, causes, the member's history, and five weeks of sales with their settlements. */
export async function seedPayments(context: Context, accounts: DemoAccounts): Promise<void> {
  const { database } = context;
  const now = context.clock.now();
  const random = createRandom(RANDOM_SEED);
  const merchants = await seedMerchants(context);
  const causes = await seedCauses(context, accounts);
  const customerIds = (await seedCustomers(context, random)).map(({ id }) => id);

  const history = planHistory({ now, random, memberId: accounts.member.id, customerIds, merchants, causes });
  for (const transaction of history) await replayTransaction(context, transaction);

  await database('causes')
    .where({ id: causes.at(-1)?.id })
    .update({ is_active: false });
  await seedSettlements(context, accounts);
  await database('notifications')
    .where('created_at', '<', new Date(now.getTime() - UNREAD_PERIOD_MS))
    .update({ is_read: true });
  await recordLedgerVerification(context);
}
