import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { GuestState } from '../auth/guest-state.tsx';

export function GuestPaymentScreen(): ReactNode {
  return (
    <Screen title="Scan to pay">
      <GuestState
        icon={ScanLine}
        title="Pay at the counter"
        message="Sign in to pay by scanning a code, keep your receipts and earn points."
      />
    </Screen>
  );
}
