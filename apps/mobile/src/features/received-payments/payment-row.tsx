import type { ReceivedPayment } from '@halal/contracts/dashboard';
import { formatMoney } from '@halal/domain/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';

const STATUS_SUFFIXES: Record<ReceivedPayment['status'], string> = {
  succeeded: '',
  refundPending: ' · Refunding',
  refunded: ' · Refunded',
};

interface CodeRowProps {
  businessId: string;
  transactionId: string;
  confirmationCode: string;
  caption: string;
  /** The amount. */
  children: ReactNode;
}

/** A payment or refund under its confirmation code. It opens the payment. */
export function CodeRow({ businessId, transactionId, confirmationCode, caption, children }: CodeRowProps): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/owner/${businessId}/payments/${transactionId}`)}>
      <Row gap={12} style={styles.row}>
        <Column isFlexible>
          <Text variant="rowTitle" style={styles.code}>
            {confirmationCode}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Column>
        {children}
      </Row>
    </Touchable>
  );
}

export function PaymentRow({
  businessId,
  payment,
  timeText,
}: {
  businessId: string;
  payment: ReceivedPayment;
  timeText: string;
}): ReactNode {
  const isRefunded = payment.status === 'refunded';
  return (
    <CodeRow
      businessId={businessId}
      transactionId={payment.id}
      confirmationCode={payment.confirmationCode}
      caption={timeText + STATUS_SUFFIXES[payment.status]}
    >
      <Text
        variant="rowTitle"
        color={isRefunded ? 'textMuted' : 'text'}
        isTabular
        style={isRefunded && styles.refunded}
      >
        {formatMoney(payment.amountMinor, payment.currency)}
      </Text>
    </CodeRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 10 },
  code: { letterSpacing: 1.5 },
  refunded: { textDecorationLine: 'line-through' },
});
