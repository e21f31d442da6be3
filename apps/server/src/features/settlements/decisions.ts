import type { SettlementStatus } from '@halal/contracts/settlements';
import { formatMoney } from '@halal/domain/money';
import { formatPeriod } from '@halal/domain/settlements';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError } from '../../infrastructure/http-errors.ts';
import { enqueueUserMail } from '../../infrastructure/mailer.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { createNotification, type NotificationContent } from '../notifications/service.ts';
import { eraseUnneededPayoutDetails, lockPayee } from './payees.ts';
import { getSettlementRow } from './queries.ts';
import { canWriteOff, type SettlementDetailRow, type SettlementRow } from './rows.ts';

export interface Decision {
  adminId: string;
  settlementId: string;
}

/** Of two administrators who decide the same settlement, the second waits for the lock and then gets a 409. */
async function lockSettlement(
  transaction: DatabaseTransaction,
  settlementId: string,
  expectedStatus: SettlementStatus,
): Promise<SettlementDetailRow> {
  const { payee_id: payeeId } = await getSettlementRow(transaction, settlementId);
  await lockPayee(transaction, payeeId);

  const settlement = await getSettlementRow(transaction, settlementId);
  if (settlement.status !== expectedStatus) {
    throw new ConflictError(
      'already_decided',
      `Settlement id=${settlementId} has status=${settlement.status}, expected ${expectedStatus}`,
    );
  }
  return settlement;
}

async function saveDecision(
  context: Context,
  transaction: DatabaseTransaction,
  { adminId, settlementId, action }: Decision & { action: string },
  changes: Partial<SettlementRow>,
): Promise<SettlementDetailRow> {
  await transaction<SettlementRow>('settlements').where({ id: settlementId }).update(changes);
  const settlement = await getSettlementRow(transaction, settlementId);
  const details = { netMinor: settlement.net_minor };
  await recordAuditEntry(context, transaction, { adminId, action, subjectId: settlementId, details });
  return settlement;
}

/** Also sends an e-mail, since a closed app does not poll. A departed owner is not contacted. */
async function notifyPayee(
  context: Context,
  transaction: DatabaseTransaction,
  settlement: SettlementDetailRow,
  content: Omit<NotificationContent, 'subjectId'>,
): Promise<void> {
  const userId = settlement.owner_id;
  if (userId === null) return;

  await createNotification(context, transaction, { ...content, userId, subjectId: settlement.id });
  await enqueueUserMail(context, transaction, { userId, subject: content.title, text: content.body });
}

function describePayout(context: Context, settlement: SettlementDetailRow): string {
  const amount = formatMoney(settlement.net_minor, context.config.CURRENCY);
  const period = formatPeriod({ periodStart: settlement.period_start, periodEnd: settlement.period_end });
  return `${amount} for ${settlement.business_name} (${period})`;
}

export function markPaid(context: Context, decision: Decision, bankReference: string): Promise<SettlementDetailRow> {
  return context.database.transaction(async (transaction) => {
    await lockSettlement(transaction, decision.settlementId, 'processing');
    const settlement = await saveDecision(
      context,
      transaction,
      { ...decision, action: 'settlement.markPaid' },
      { status: 'paid', paid_at: context.clock.now(), bank_reference: bankReference },
    );
    await notifyPayee(context, transaction, settlement, {
      type: 'settlementPaid',
      title: 'Your payout has been sent',
      body: `We sent ${describePayout(context, settlement)} to your bank account. Bank reference: ${bankReference}`,
    });
    await eraseUnneededPayoutDetails(transaction);
    return getSettlementRow(transaction, settlement.id);
  });
}

export function markFailed(context: Context, decision: Decision, reason: string): Promise<SettlementDetailRow> {
  return context.database.transaction(async (transaction) => {
    await lockSettlement(transaction, decision.settlementId, 'processing');
    const settlement = await saveDecision(
      context,
      transaction,
      { ...decision, action: 'settlement.markFailed' },
      { status: 'failed', failure_reason: reason },
    );
    await notifyPayee(context, transaction, settlement, {
      type: 'settlementFailed',
      title: 'Your payout didn’t go through',
      body: `We couldn’t send ${describePayout(context, settlement)}. Check your payout details, and we’ll try again. Reason: ${reason}`,
    });
    return settlement;
  });
}

/** Makes a failed payout due again, as one that has not been exported. */
export function retryPayout(context: Context, decision: Decision): Promise<SettlementDetailRow> {
  return context.database.transaction(async (transaction) => {
    await lockSettlement(transaction, decision.settlementId, 'failed');
    return saveDecision(
      context,
      transaction,
      { ...decision, action: 'settlement.retry' },
      { status: 'processing', failure_reason: null, exported_at: null },
    );
  });
}

export function writeOffBalance(context: Context, decision: Decision): Promise<SettlementDetailRow> {
  return context.database.transaction(async (transaction) => {
    const settlement = await lockSettlement(transaction, decision.settlementId, 'open');
    if (!canWriteOff(settlement)) {
      throw new ConflictError(
        'write_off_not_allowed',
        `Settlement id=${settlement.id} with netMinor=${settlement.net_minor} is not a departed owner's negative balance`,
      );
    }
    return saveDecision(context, transaction, { ...decision, action: 'settlement.writeOff' }, { status: 'writtenOff' });
  });
}
