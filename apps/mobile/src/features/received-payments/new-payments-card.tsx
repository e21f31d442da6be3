import type { ReceivedPayment } from '@halal/contracts/dashboard';
import { formatMoney } from '@halal/domain/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { HeroCard } from '../../ui/card.tsx';
import { formatTime } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface NewPaymentsCardProps {
  /** Newest first. */
  payments: ReceivedPayment[];
  onDismiss: () => void;
}

function formatHeading(payments: ReceivedPayment[]): string {
  const earliest = payments.at(-1);
  const time = earliest && formatTime(earliest.paidAt, earliest.timeZone);
  return payments.length === 1 ? `Payment received at ${time}` : `Received since ${time}`;
}

/** Large enough to read across a counter, and to compare with the code on the customer's screen. */
export function NewPaymentsCard({ payments, onDismiss }: NewPaymentsCardProps): ReactNode {
  // With several payments, a line that wraps would pair a code with the wrong amount.
  const variant = payments.length === 1 ? 'display' : 'section';
  return (
    <HeroCard role="alert" style={styles.card}>
      <Row style={styles.heading}>
        <Icon source={CircleCheck} size={18} color="onHeroAccent" />
        <Column isFlexible>
          <Text variant="bodyStrong" color="onHero">
            {formatHeading(payments)}
          </Text>
        </Column>
        <IconButton icon={X} variant="plain" color="onHero" accessibilityLabel="Dismiss" onPress={onDismiss} />
      </Row>
      {payments.map((payment) => (
        <Row key={payment.id} isWrapping style={styles.values}>
          <Text variant={variant} color="onHero">
            {formatMoney(payment.amountMinor, payment.currency)}
          </Text>
          <Text variant={variant} color="onHeroAccent" style={styles.code}>
            {payment.confirmationCode}
          </Text>
        </Row>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  heading: { marginEnd: -12 },
  values: { justifyContent: 'space-between' },
  code: { letterSpacing: 3 },
});
