import { HOUR_MS } from '@halal/domain/time';
import { markPaid } from '@halal/server/features/settlements/decisions';
import { setPayoutAccount } from '@halal/server/features/settlements/payees';
import { closeEndedSettlements } from '@halal/server/features/settlements/periods';
import type { SettlementRow } from '@halal/server/features/settlements/rows';
import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';
import { createContextAt } from './past-context.ts';

/** Payouts are marked paid on the Tuesday morning after their week. */
const PAYOUT_DELAY_MS = 34 * HOUR_MS;

/** The example IBAN of ISO 13616, which belongs to no account. */
const FICTIONAL_IBAN = 'GB82WEST12345698765432';

async function seedPayoutAccounts(context: Context): Promise<void> {
  const businesses = await context
    .database('businesses')
    .whereNotNull('owner_id')
    .select<{ id: string; owner_id: string; name: string }[]>('id', 'owner_id', 'name');
  await context.database.transaction(async (transaction) => {
    for (const business of businesses) {
      await setPayoutAccount(context, transaction, {
        businessId: business.id,
        ownerId: business.owner_id,
        details: { accountHolder: `${business.name} Ltd`, accountNumber: FICTIONAL_IBAN, bankCode: '' },
      });
    }
  });
}

/** Closes the past weeks of the demo payments, and pays all but each payee's latest, which stays due. */
export async function seedSettlements(context: Context, accounts: DemoAccounts): Promise<void> {
  await seedPayoutAccounts(context);
  await closeEndedSettlements(context);

  const due = await context.database<SettlementRow>('settlements').where({ status: 'processing' }).orderBy('closes_at');
  const latestByPayee = new Map(due.map((settlement) => [settlement.payee_id, settlement]));
  for (const settlement of due) {
    if (latestByPayee.get(settlement.payee_id) === settlement) continue;

    const pastContext = createContextAt(context, new Date(settlement.closes_at.getTime() + PAYOUT_DELAY_MS));
    const bankReference = `DEMO-${settlement.period_end.replaceAll('-', '')}`;
    await markPaid(pastContext, { adminId: accounts.admin.id, settlementId: settlement.id }, bankReference);
  }
}
