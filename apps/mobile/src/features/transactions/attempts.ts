import { ApiError, type ApiClient } from '@halal/contracts/client';
import { createDonation, createPayment } from '@halal/contracts/payments';
import type { Transaction } from '@halal/contracts/transactions';
import { MINUTE_MS } from '@halal/domain/time';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { invalidateResources } from '../../data/invalidation.ts';
import { createOncePerOwner, type UserScope } from '../../data/scope.ts';
import type { Payee } from './payee-cover.tsx';
import { RESOURCES_CHANGED_BY_PAYING } from './queries.ts';

const REPEAT_WINDOW_MS = 2 * MINUTE_MS;

export type Recipient = { type: 'payment'; qrCode: string } | { type: 'donation'; causeId: string };

export interface Charge {
  request: Recipient & { amountMinor: number };
  payee: Payee;
  currency: string;
}

/** One confirmed tap on Pay. With neither `transaction` nor `refusalCode`, its outcome is unknown. */
export interface Attempt extends Charge {
  idempotencyKey: string;
  /** When the request was last sent. */
  sentAtMs: number;
  transaction?: Transaction;
  /** The error code of an answer which guarantees that nothing was charged. */
  refusalCode?: string;
  /** False until the user has seen how it ended. The next launch reopens such an attempt. */
  isAcknowledged: boolean;
}

interface AttemptsState {
  attempts: Attempt[];
  /** The keys whose request is in progress. Not persisted: a restart ends every request. */
  sendingKeys: string[];
}

export const getAttemptsStore = createOncePerOwner((scope: UserScope) =>
  createStore(
    persist((): AttemptsState => ({ attempts: [], sendingKeys: [] }), {
      name: 'payment-attempts',
      storage: createJSONStorage(() => scope.storage),
      partialize: ({ attempts }) => ({ attempts }),
    }),
  ),
);

function isRecent(scope: UserScope, attempt: Attempt): boolean {
  return scope.services.clock.now().getTime() - attempt.sentAtMs < REPEAT_WINDOW_MS;
}

function getPayeeId({ business, cause }: Payee): string | undefined {
  return business?.id ?? cause?.id;
}

function mayHaveCharged({ refusalCode, transaction }: Attempt): boolean {
  return !refusalCode && transaction?.status !== 'failed' && transaction?.status !== 'refunded';
}

/** Returns an attempt with the payee and amount of `charge` that is unacknowledged or within `REPEAT_WINDOW_MS`. */
export function findDuplicateAttempt(scope: UserScope, charge: Charge): Attempt | undefined {
  return getAttemptsStore(scope)
    .getState()
    .attempts.filter(mayHaveCharged)
    .filter((attempt) => isRecent(scope, attempt) || !attempt.isAcknowledged)
    .findLast(
      (attempt) =>
        getPayeeId(attempt.payee) === getPayeeId(charge.payee) &&
        attempt.request.amountMinor === charge.request.amountMinor,
    );
}

/** True while an attempt may still be charged, or ended without the user seeing how. */
export function hasUnacknowledgedAttempt(scope: UserScope): boolean {
  return getAttemptsStore(scope)
    .getState()
    .attempts.some((attempt) => !attempt.isAcknowledged);
}

export function updateAttempt(scope: UserScope, idempotencyKey: string, changes: Partial<Attempt>): void {
  getAttemptsStore(scope).setState(({ attempts }) => ({
    attempts: attempts.map((attempt) =>
      attempt.idempotencyKey === idempotencyKey ? { ...attempt, ...changes } : attempt,
    ),
  }));
}

export function recordTransaction(scope: UserScope, idempotencyKey: string, transaction: Transaction): void {
  const previous = getAttemptsStore(scope)
    .getState()
    .attempts.find((attempt) => attempt.idempotencyKey === idempotencyKey)?.transaction;
  // A slow response must not turn a finished transaction back into a pending one.
  if (previous && previous.status !== 'pending' && transaction.status === 'pending') return;
  updateAttempt(scope, idempotencyKey, { transaction });
  if (previous?.status !== transaction.status) invalidateResources(scope, RESOURCES_CHANGED_BY_PAYING);
}

/** Records that the user has seen `transaction` on its receipt, so that the next launch does not reopen it. */
export function acknowledgeTransaction(scope: UserScope, transaction: Transaction): void {
  const attempt = getAttemptsStore(scope)
    .getState()
    .attempts.find((other) => other.transaction?.id === transaction.id);
  if (!attempt || attempt.isAcknowledged || transaction.status === 'pending') return;
  recordTransaction(scope, attempt.idempotencyKey, transaction);
  updateAttempt(scope, attempt.idempotencyKey, { isAcknowledged: true });
}

function postCharge(client: ApiClient, { request, idempotencyKey }: Attempt): Promise<Transaction> {
  const { amountMinor } = request;
  return request.type === 'payment'
    ? createPayment(client, { qrCode: request.qrCode, amountMinor }, idempotencyKey)
    : createDonation(client, { causeId: request.causeId, amountMinor }, idempotencyKey);
}

/** A proxy's 4xx and an expired session say nothing about an earlier request with the same key. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return (
    error.code === 'payment_backend_unavailable' ||
    ([400, 404, 409].includes(error.status) && error.code !== 'unexpected_response')
  );
}

async function sendAttempt(scope: UserScope, attempt: Attempt): Promise<void> {
  const store = getAttemptsStore(scope);
  const { idempotencyKey } = attempt;
  store.setState(({ sendingKeys }) => ({ sendingKeys: [...sendingKeys, idempotencyKey] }));
  try {
    const transaction = await postCharge(scope.client, attempt);
    recordTransaction(scope, idempotencyKey, transaction);
    if (transaction.checkoutUrl) void scope.services.links.openBrowser(transaction.checkoutUrl);
  } catch (error) {
    // After any other error the outcome is unknown, and the result screen asks the server for it.
    if (isRefusal(error)) updateAttempt(scope, idempotencyKey, { refusalCode: error.code });
  } finally {
    store.setState(({ sendingKeys }) => ({ sendingKeys: sendingKeys.filter((key) => key !== idempotencyKey) }));
  }
}

/** Safe, because the server charges once per key. Only a tap by the user calls it. */
export function resendAttempt(scope: UserScope, attempt: Attempt): Promise<void> {
  updateAttempt(scope, attempt.idempotencyKey, { sentAtMs: scope.services.clock.now().getTime() });
  return sendAttempt(scope, attempt);
}

/** Writes the key to disk, and only then sends the request. Returns the key without waiting for the answer. */
export function startAttempt(scope: UserScope, charge: Charge): string {
  const { createUuid, clock } = scope.services;
  const attempt = {
    ...charge,
    idempotencyKey: createUuid(),
    sentAtMs: clock.now().getTime(),
    isAcknowledged: false,
  };
  getAttemptsStore(scope).setState(({ attempts }) => ({
    attempts: [...attempts.filter((earlier) => !earlier.isAcknowledged || isRecent(scope, earlier)), attempt],
  }));
  void sendAttempt(scope, attempt);
  return attempt.idempotencyKey;
}
