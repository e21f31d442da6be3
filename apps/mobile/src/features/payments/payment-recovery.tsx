import type { ReactNode } from 'react';

export function PaymentRecovery(): ReactNode {
  return null;
}
