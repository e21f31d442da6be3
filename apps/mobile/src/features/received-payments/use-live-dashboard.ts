import { getDashboard, type Dashboard, type ReceivedPayment } from '@halal/contracts/dashboard';
import { formatMoney } from '@halal/domain/money';
import { MINUTE_MS } from '@halal/domain/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApiQuery, type Query } from '../../data/queries.ts';
import { useServices } from '../../device/services.ts';
import { useIsAppCovered } from '../lock/use-lock-cover.ts';
import { POLL_INTERVAL_MS } from './queries.ts';

const NEW_PAYMENT_DISPLAY_MS = MINUTE_MS;
const MAX_NEW_PAYMENT_COUNT = 3;

export interface LiveDashboard {
  query: Query<Dashboard>;
  /** The latest payments that arrived while the screen was open, until a minute after the last or their dismissal. */
  newPayments: ReceivedPayment[];
  dismissNewPayments: () => void;
}

function usePolledDashboard(businessId: string, isFocused: boolean): Query<Dashboard> {
  const query = useApiQuery(['dashboard', businessId], (client) => getDashboard(client, businessId), {
    pollIntervalMs: isFocused ? POLL_INTERVAL_MS : undefined,
  });
  const refresh = useEffectEvent(() => void query.refresh());

  // After an error SWR stops polling and backs off for minutes, which is too long at a counter.
  useEffect(() => {
    if (!isFocused || !query.error) return undefined;
    const timer = setTimeout(() => refresh(), POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused, query.error]);

  return query;
}

function describePayment({ amountMinor, currency, confirmationCode }: ReceivedPayment): string {
  return `Received ${formatMoney(amountMinor, currency)}, code ${confirmationCode}.`;
}

/** Polls while its screen is focused, and announces each new payment. Mount it again for another `businessId`. */
export function useLiveDashboard(businessId: string): LiveDashboard {
  const { playHaptic } = useServices();
  const isFocused = useIsFocused();
  const isCovered = useIsAppCovered();
  const query = usePolledDashboard(businessId, isFocused);
  const payments = query.data?.payments;
  const previousPaymentsRef = useRef(payments);
  const [newPaymentIds, setNewPaymentIds] = useState<string[]>([]);

  const announcePayments = useEffectEvent((arrivals: ReceivedPayment[]) => {
    // Another screen on top of this one announces them.
    if (!isFocused) return;
    setNewPaymentIds((ids) => [...arrivals.map(({ id }) => id), ...ids].slice(0, MAX_NEW_PAYMENT_COUNT));
    // A screen reader must not read amounts aloud through the app lock.
    if (isCovered) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(arrivals.slice(0, MAX_NEW_PAYMENT_COUNT).map(describePayment).join(' '));
  });

  useEffect(() => {
    const previousPayments = previousPaymentsRef.current;
    previousPaymentsRef.current = payments;
    if (!previousPayments || !payments) return;
    const previousIds = new Set(previousPayments.map(({ id }) => id));
    const arrivals = payments.filter(({ id, status }) => status === 'succeeded' && !previousIds.has(id));
    if (arrivals.length > 0) announcePayments(arrivals);
  }, [payments]);

  useEffect(() => {
    if (newPaymentIds.length === 0) return undefined;
    const timer = setTimeout(() => setNewPaymentIds([]), NEW_PAYMENT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [newPaymentIds]);

  return {
    query,
    newPayments: payments?.filter(({ id, status }) => newPaymentIds.includes(id) && status === 'succeeded') ?? [],
    dismissNewPayments: () => setNewPaymentIds([]),
  };
}
