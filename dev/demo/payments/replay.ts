import { finalizeTransaction } from '@halal/server/features/payments/finalization';
import { prepareTransaction, type RecipientParameters } from '@halal/server/features/payments/pending-transactions';
import { updateTransactionRow } from '@halal/server/features/payments/rows';
import type { Context } from '@halal/server/infrastructure/context';
import { buildProcessorRef } from '../../payment-backend/charge-store.ts';
import { createContextAt } from '../past-context.ts';

export interface DemoTransaction {
  time: Date;
  userId: string;
  recipient: RecipientParameters;
  amountMinor: number;
  status: 'succeeded' | 'declined' | 'refunded';
}

/** Runs a past transaction through the server's own services, so that its points and settlement lines are real. */
export async function replayTransaction(context: Context, transaction: DemoTransaction): Promise<void> {
  const { time, userId, recipient, amountMinor, status } = transaction;
  const pastContext = createContextAt(context, time);
  const { row } = await prepareTransaction(pastContext, { ...recipient, userId, amountMinor });
  const charge = { reference: row.id, processorRef: buildProcessorRef(row.id), amountMinor, currency: row.currency };

  if (status === 'refunded') {
    await updateTransactionRow(context.database, row.id, { refund_reason: 'owner', refund_requested_at: time });
  }
  await finalizeTransaction(pastContext, row.id, { ...charge, status });
}
