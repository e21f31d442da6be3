import type { PayoutDetails } from '@halal/contracts/payout-details';
import { formatDecimalAmount } from '@halal/domain/money';
import { addDays } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { CsvRow } from '../../infrastructure/csv.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { decryptPayoutDetails } from './payout-details.ts';
import { getSettlementRow, selectSettlements } from './queries.ts';
import type { SettlementDetailRow } from './rows.ts';

const HEADER = [
  'Settlement ID',
  'Business',
  'First day',
  'Last day',
  'Account holder',
  'Account number',
  'Bank code',
  'Amount',
  'Currency',
  'Previously exported at',
];

function toCsvRow(context: Context, settlement: SettlementDetailRow): CsvRow {
  const encryptedDetails = settlement.encrypted_payout_details;
  const details = encryptedDetails === null ? null : decryptPayoutDetails(context, encryptedDetails);
  return [
    settlement.id,
    settlement.business_name,
    settlement.period_start,
    addDays(settlement.period_end, -1),
    details?.accountHolder ?? null,
    details?.accountNumber ?? null,
    details?.bankCode ?? null,
    formatDecimalAmount(settlement.net_minor, context.config.CURRENCY),
    context.config.CURRENCY,
    settlement.exported_at?.toISOString() ?? null,
  ];
}

/** Returns every payout due, oldest first. Each is stamped, so that a second export warns against paying it twice. */
export function exportDuePayouts(context: Context, adminId: string): Promise<CsvRow[]> {
  return context.database.transaction(async (transaction) => {
    const settlements: SettlementDetailRow[] = await selectSettlements(transaction)
      .where('settlements.status', 'processing')
      .orderBy(['settlements.created_at', 'settlements.id'])
      .forNoKeyUpdate('settlements');

    await transaction('settlements')
      .whereRaw('id = any(?)', [settlements.map((settlement) => settlement.id)])
      .update({ exported_at: context.clock.now() });
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'payouts.export',
      subjectId: 'payouts-due',
      details: {
        payoutCount: settlements.length,
        totalMinor: settlements.reduce((totalMinor, settlement) => totalMinor + settlement.net_minor, 0),
      },
    });
    return [HEADER, ...settlements.map((settlement) => toCsvRow(context, settlement))];
  });
}

export async function revealPayoutDetails(
  context: Context,
  adminId: string,
  settlementId: string,
): Promise<PayoutDetails> {
  const settlement = await getSettlementRow(context.database, settlementId);
  if (settlement.encrypted_payout_details === null)
    throw new NotFoundError('Payout account of payee', settlement.payee_id);

  await recordAuditEntry(context, context.database, {
    adminId,
    action: 'settlement.viewPayoutDetails',
    subjectId: settlementId,
  });
  return decryptPayoutDetails(context, settlement.encrypted_payout_details);
}
