import { formatMoney } from '@halal/domain/money';
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIsOnline } from '../../device/hooks.ts';
import { ErrorBanner, OfflineBanner } from '../../ui/banner.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { DetailRow, ListRow } from '../../ui/rows.tsx';
import { Text } from '../../ui/text.tsx';
import { findDuplicateAttempt, startAttempt, type Attempt, type Charge } from '../transactions/attempts.ts';
import { getPayeeName } from '../transactions/descriptions.ts';
import { PayeeCover } from '../transactions/payee-cover.tsx';
import { PointsRow } from '../transactions/points-row.tsx';
import { OFFLINE_TEXTS } from './error-texts.ts';

interface PaymentSheetProps {
  charge: Charge;
  points: number;
  onClose: () => void;
}

/** The last step before a payment or a donation is sent. */
export function PaymentSheet({ charge, points, onClose }: PaymentSheetProps): ReactNode {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  // The sheet stays on screen during the transition, where a second tap must not start a second payment.
  const hasStartedRef = useRef(false);
  const { request, payee, currency } = charge;
  const amountText = formatMoney(request.amountMinor, currency);

  function confirmDuplicate({ transaction }: Attempt): Promise<boolean> {
    const message =
      transaction?.status === 'succeeded'
        ? `You've already paid ${amountText} to ${getPayeeName(payee)}. This would be a second payment.`
        : `Your earlier ${amountText} to ${getPayeeName(payee)} may still go through. You could pay twice.`;
    return scope.services.dialogs.confirm({ title: 'Pay again?', message, confirmLabel: 'Pay again' });
  }

  const pay = useAction(async () => {
    if (hasStartedRef.current) return;
    const duplicate = findDuplicateAttempt(scope, charge);
    if (duplicate && !(await confirmDuplicate(duplicate))) return;
    const idempotencyKey = startAttempt(scope, charge);
    hasStartedRef.current = true;
    router.replace(`/checkout/${idempotencyKey}`);
  });

  return (
    <BottomSheet title={request.type === 'payment' ? 'Confirm payment' : 'Confirm donation'} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<PayeeCover payee={payee} size={48} />}
          title={getPayeeName(payee)}
          subtitle={payee.business?.address ?? undefined}
        />
        <DetailRow label="Amount">
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.amount}>
            {amountText}
          </Text>
        </DetailRow>
        <PointsRow points={points} />
      </RowGroup>
      <OfflineBanner message={OFFLINE_TEXTS[request.type]} />
      <ErrorBanner message={pay.errorText} />
      <Button label={`Confirm ${amountText}`} icon={LockKeyhole} isDisabled={!isOnline} onPress={pay.run} />
      <Text variant="caption" color="textMuted" isCentered>
        Your card details never reach this app.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 1 } });
