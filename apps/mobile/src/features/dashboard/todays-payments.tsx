import type { Dashboard, ReceivedPayment } from '@halal/contracts/dashboard';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useCurrentMinute } from '../../device/hooks.ts';
import { TextButton } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatTime } from '../../ui/format.ts';
import { IconBadge } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { PaymentRow } from '../received-payments/payment-row.tsx';

function formatRecentTime(payment: ReceivedPayment, currentMinute: Date): string {
  return new Date(payment.paidAt) >= currentMinute ? 'Just now' : formatTime(payment.paidAt, payment.timeZone);
}

export function TodaysPayments({ dashboard: { business, payments } }: { dashboard: Dashboard }): ReactNode {
  const currentMinute = useCurrentMinute();
  const isPayable = business.acceptsPayments && business.status !== 'suspended';
  return (
    <>
      <SectionHeader title="Today's payments">
        <TextButton
          label="See all"
          accessibilityLabel="See all payments"
          onPress={() => router.push(`/owner/${business.id}/payments`)}
        />
      </SectionHeader>
      <RowGroup>
        {payments.length === 0 && (
          <ListRow
            leading={<IconBadge source={ReceiptText} />}
            title="No payments yet today"
            subtitle={isPayable ? 'Show your QR code. Each payment appears here within seconds.' : undefined}
            onPress={isPayable ? () => router.push(`/owner/${business.id}/qr`) : undefined}
          />
        )}
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            businessId={business.id}
            payment={payment}
            timeText={formatRecentTime(payment, currentMinute)}
          />
        ))}
      </RowGroup>
    </>
  );
}
