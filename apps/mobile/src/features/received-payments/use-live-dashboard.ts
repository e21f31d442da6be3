import { getDashboard, type Dashboard, type ReceivedPayment } from '@halal/contracts/dashboard';
import { formatMoney } from '@halal/domain/money';
import { MINUTE_MS } from '@halal/domain/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApiQuery, type Query } from '../../data/queries.ts';
import { useServices } from '../../device/services.ts';
import { POLL_INTERVAL_MS } from './queries.ts';

const NEW_PAYMENT_DISPLAY_MS = MINUTE_MS;

export interface LiveDashboard {
  query: Query<Dashboard>;
  /** The latest payment that arrived while the screen was open, for a minute or until it is dismissed. */
  newPayment: ReceivedPayment | undefined;
  dismissNewPayment: () => void;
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

/** Polls while its screen is focused, and announces each new payment. Mount it again for another `businessId`. */
export function useLiveDashboard(businessId: string): LiveDashboard {
  const { playHaptic } = useServices();
  const isFocused = useIsFocused();
  const query = usePolledDashboard(businessId, isFocused);
  const payments = query.data?.payments;
  const previousPaymentsRef = useRef(payments);
  const [newPaymentId, setNewPaymentId] = useState<string | null>(null);

  const announcePayment = useEffectEvent((payment: ReceivedPayment) => {
    // Another screen on top of this one announces it.
    if (!isFocused) return;
    setNewPaymentId(payment.id);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(
      `Received ${formatMoney(payment.amountMinor, payment.currency)}, code ${payment.confirmationCode}`,
    );
  });

  useEffect(() => {
    const previousPayments = previousPaymentsRef.current;
    previousPaymentsRef.current = payments;
    if (!previousPayments) return;
    const payment = payments?.find(({ id }) => !previousPayments.some((previous) => previous.id === id));
    if (payment?.status === 'succeeded') announcePayment(payment);
  }, [payments]);

  useEffect(() => {
    if (newPaymentId === null) return undefined;
    const timer = setTimeout(() => setNewPaymentId(null), NEW_PAYMENT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [newPaymentId]);

  return {
    query,
    newPayment: payments?.find(({ id, status }) => id === newPaymentId && status === 'succeeded'),
    dismissNewPayment: () => setNewPaymentId(null),
  };
}
