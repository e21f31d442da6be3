import { hasErrorCode, type ApiClient } from '@halal/contracts/client';
import { getTransaction, getTransactionByKey } from '@halal/contracts/payments';
import type { TransactionStatus } from '@halal/contracts/transactions';
import { useStore } from 'zustand';
import { useApiQuery } from '../../../data/queries.ts';
import { useUserScope } from '../../../data/scope.ts';
import { getAttemptsStore, recordTransaction, type Attempt } from '../../transactions/attempts.ts';
import { PENDING_POLL_INTERVAL_MS } from '../../transactions/queries.ts';

/** `sending`: the request is in progress. `notReceived`: the server has no transaction with the attempt's key. */
export type AttemptStatus = TransactionStatus | 'sending' | 'notReceived';

/** Returns the status of `attempt`, and polls the server until it is final. Polling never charges. */
export function useAttemptStatus(attempt: Attempt): AttemptStatus {
  const scope = useUserScope();
  const { idempotencyKey, sentAtMs, transaction, refusalCode } = attempt;
  const isSending = useStore(getAttemptsStore(scope), (state) => state.sendingKeys.includes(idempotencyKey));
  const status = refusalCode ? 'failed' : (transaction?.status ?? 'pending');

  // It never rejects: SWR would back off, and keep the previous answer meanwhile.
  async function checkIsMissing(client: ApiClient): Promise<boolean> {
    try {
      const latest = await (transaction
        ? getTransaction(client, transaction.id)
        : getTransactionByKey(client, idempotencyKey));
      recordTransaction(scope, idempotencyKey, latest);
      return false;
    } catch (error) {
      return hasErrorCode(error, 'not_found');
    }
  }

  const shouldPoll = status === 'pending' && !isSending;
  // With `sentAtMs` in the key, an answer from before a resend cannot report the resend as not received.
  const { data: isMissing } = useApiQuery(
    shouldPoll ? ['payment-attempt', idempotencyKey, sentAtMs] : null,
    checkIsMissing,
    {
      pollIntervalMs: PENDING_POLL_INTERVAL_MS,
    },
  );
  if (isSending && status === 'pending') return 'sending';
  return isMissing && !transaction ? 'notReceived' : status;
}
