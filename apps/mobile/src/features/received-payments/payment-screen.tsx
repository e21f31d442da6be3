import type { ReceivedPayment } from '@halal/contracts/dashboard';
import { formatMoney } from '@halal/domain/money';
import { formatFeeRate } from '@halal/domain/settlements';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useCurrentMinute } from '../../device/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { IconBadge } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { DetailRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import type { TagProps } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { ConfirmationCode } from '../transactions/confirmation-code.tsx';
import { formatDeduction } from '../transactions/descriptions.ts';
import { ReceiptSkeleton } from '../transactions/receipt-skeleton.tsx';
import { refundReceivedPayment, useReceivedPayment } from './queries.ts';

const STATUS_STYLES: Record<ReceivedPayment['status'], Required<TagProps>> = {
  succeeded: { label: 'Payment received', tone: 'brand', icon: Check },
  refundPending: { label: 'Refund in progress', tone: 'accent', icon: Hourglass },
  refunded: { label: 'Refunded in full', tone: 'info', icon: Undo2 },
};

const REFUND_ERROR_TEXTS = { not_refundable: "This payment can't be refunded. Pull down to see its latest state." };

function PaymentDetails({ payment }: { payment: ReceivedPayment }): ReactNode {
  const currentMinute = useCurrentMinute();
  const { amountMinor, feeMinor, currency, timeZone } = payment;
  const { label, tone, icon } = STATUS_STYLES[payment.status];
  const net = formatMoney(amountMinor - feeMinor, currency);
  return (
    <>
      <Column gap={4} style={styles.summary}>
        <IconBadge source={icon} tone={tone} size={72} />
        <Text variant="amount" isCentered style={styles.amount}>
          {formatMoney(amountMinor, currency)}
        </Text>
        <Text color="textMuted" isCentered>
          {label}
        </Text>
      </Column>
      <RowGroup>
        <DetailRow label="Code">
          <ConfirmationCode code={payment.confirmationCode} />
        </DetailRow>
        <DetailRow label="Paid">{formatDateTime(payment.paidAt, currentMinute, timeZone)}</DetailRow>
        <DetailRow label={`Fee (${formatFeeRate(payment.feeBasisPoints)})`}>
          {formatDeduction(feeMinor, currency)}
        </DetailRow>
        <DetailRow label="Net">{net}</DetailRow>
        {payment.refundedAt && (
          <DetailRow label="Refunded">{formatDateTime(payment.refundedAt, currentMinute, timeZone)}</DetailRow>
        )}
      </RowGroup>
      {payment.status === 'refundPending' && (
        <Banner message="The refund has been requested. You can leave this screen; it finishes by itself." />
      )}
      {payment.status === 'refunded' && (
        <Banner message={`The fee was returned to you, so the refund took ${net} off your settlement.`} />
      )}
    </>
  );
}

interface RefundButtonProps {
  businessId: string;
  payment: ReceivedPayment;
  onRefund: () => Promise<unknown>;
}

function RefundButton({ businessId, payment, onRefund }: RefundButtonProps): ReactNode {
  const scope = useUserScope();
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const net = formatMoney(payment.amountMinor - payment.feeMinor, payment.currency);
  const refund = useAction(async () => {
    const isConfirmed = await scope.services.dialogs.confirm({
      title: `Refund ${amount} for ${payment.confirmationCode}?`,
      message: `The customer gets it all back, and ${net} comes off your next settlement. This can't be undone.`,
      confirmLabel: 'Refund',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await refundReceivedPayment(scope, businessId, payment.id);
    await onRefund();
  }, REFUND_ERROR_TEXTS);

  return (
    <SubmitFooter
      label={`Refund ${amount}`}
      variant="danger"
      icon={Undo2}
      action={refund}
      offlinePurpose="refund this payment"
    />
  );
}

export function PaymentScreen(): ReactNode {
  const { businessId, transactionId } = useLocalSearchParams<{ businessId: string; transactionId: string }>();
  const query = useReceivedPayment(businessId, transactionId);
  const footer = query.data?.status === 'succeeded' && (
    <RefundButton businessId={businessId} payment={query.data} onRefund={query.refresh} />
  );
  return (
    <Screen title="Payment" footer={footer} onRefresh={query.refresh}>
      <QueryView query={query} skeleton={<ReceiptSkeleton />} isOfflineBannerHidden={Boolean(footer)}>
        {(payment) => <PaymentDetails payment={payment} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: 12 },
  amount: { marginTop: 8 },
});
