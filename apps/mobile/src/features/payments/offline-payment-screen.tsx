import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

export function OfflinePaymentScreen(): ReactNode {
  return (
    <Screen title="Scan to pay" footer={<Button label="Pay" isDisabled />}>
      <EmptyState
        icon={CloudOff}
        tone="info"
        title="You're offline"
        message="A connection is needed to pay. You can carry on as soon as you're back online."
      />
    </Screen>
  );
}
