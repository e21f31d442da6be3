import type { FailureReason } from '@halal/contracts/transactions';
import { formatMoney } from '@halal/domain/money';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { enqueueUserMail } from '../../infrastructure/mailer.ts';
import { createNotification, createNotifications } from '../notifications/service.ts';
import type { Recipient } from './recipients.ts';
import type { TransactionRow } from './rows.ts';

type PayerEvent = 'succeeded' | FailureReason | 'refunded' | 'lateSuccess';

function describeEvent(event: PayerEvent, row: TransactionRow, recipient: Recipient): { title: string; body: string } {
  const amount = formatMoney(row.amount_minor, row.currency);
  const noun = row.type === 'payment' ? 'Payment' : 'Donation';
  const subject = `Your ${amount} ${row.type} to ${recipient.name}`;
  switch (event) {
    case 'succeeded':
      return row.type === 'payment'
        ? { title: 'Payment sent', body: `You paid ${amount} to ${recipient.name}.` }
        : { title: 'Thank you for giving', body: `You gave ${amount} to ${recipient.name}.` };
    case 'declined':
      return { title: `${noun} declined`, body: `${subject} was declined. You haven't been charged.` };
    case 'expired':
    case 'unavailable':
      return { title: `${noun} not completed`, body: `${subject} didn't go through. You haven't been charged.` };
    case 'refunded':
      return { title: `${noun} refunded`, body: `${subject} has been refunded.` };
    case 'lateSuccess':
      return {
        title: "We're returning your money",
        body: `${subject} was charged after it had failed, so we're refunding it in full.`,
      };
  }
}

export async function notifyPayer(
  context: Context,
  transaction: DatabaseTransaction,
  event: PayerEvent,
  row: TransactionRow,
  recipient: Recipient,
): Promise<void> {
  if (row.user_id === null) return;
  const { title, body } = describeEvent(event, row, recipient);
  const userId = row.user_id;
  await createNotification(context, transaction, { userId, type: 'paymentResult', subjectId: row.id, title, body });
  // The payer was told that nothing was charged, and a closed app does not poll.
  if (event === 'lateSuccess') await enqueueUserMail(context, transaction, { userId, subject: title, text: body });
}

/** Administrators work in the console, which does not poll for notifications, so they are e-mailed too. */
export async function notifyAdminsOfLateSuccess(
  context: Context,
  transaction: DatabaseTransaction,
  row: TransactionRow,
): Promise<void> {
  const title = `A failed ${row.type} was charged`;
  const amount = formatMoney(row.amount_minor, row.currency);
  const body = `Transaction ${row.id} (${amount}) was charged after it had failed. It is being refunded automatically.`;
  const userIds = await transaction('users').where({ is_admin: true }).pluck<string[]>('id');
  await createNotifications(context, transaction, { userIds, type: 'adminAlert', subjectId: row.id, title, body });
  for (const userId of userIds) await enqueueUserMail(context, transaction, { userId, subject: title, text: body });
}
