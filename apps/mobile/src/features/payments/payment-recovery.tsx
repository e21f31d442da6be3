import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { getAttemptsStore } from '../transactions/attempts.ts';

/** On launch, shows a payment that was in progress when the app last ran. It never sends the payment again. */
export function PaymentRecovery(): ReactNode {
  const scope = useUserScope();
  // The imported `router` cannot navigate during the first render.
  const router = useRouter();
  useEffect(() => {
    const attempt = getAttemptsStore(scope)
      .getState()
      .attempts.findLast(({ isAcknowledged }) => !isAcknowledged);
    if (attempt) router.navigate(`/checkout/${attempt.idempotencyKey}`);
  }, [scope, router]);
  return null;
}
