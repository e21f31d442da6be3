import { createAmountLimitSchema, type PaymentSettings } from '@halal/contracts/amounts';
import type { ResolvedMerchantCode } from '@halal/contracts/merchant-codes';
import { formatMoney, getFractionDigits, parseAmount } from '@halal/domain/money';
import { calculateTransactionPoints } from '@halal/domain/transaction-points';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../../device/hooks.ts';
import { useServices } from '../../../device/services.ts';
import { Banner, OfflineBanner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { BusinessCover } from '../../businesses/business-cover.tsx';
import { OFFLINE_PAYMENT_TEXT } from '../error-texts.ts';
import { PaymentSheet } from '../payment-sheet.tsx';
import { PointsPreview } from '../points-preview.tsx';
import { applyKey, DECIMAL_KEY } from './keypad-input.ts';
import { Keypad } from './keypad.tsx';

/** Below this window height, the keypad needs the room of the cover and of the largest type. */
const COMPACT_WINDOW_HEIGHT = 720;
const MAX_LARGE_AMOUNT_LENGTH = 9;

interface AmountFormProps {
  merchantCode: ResolvedMerchantCode;
  settings: PaymentSettings;
  initialText: string;
}

export function AmountForm({ merchantCode, settings, initialText }: AmountFormProps): ReactNode {
  const { code, business, fixedAmountMinor, label, earnsPoints } = merchantCode;
  const { currency } = settings;
  const { playHaptic } = useServices();
  const isOnline = useIsOnline();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [text, setText] = useState(initialText);
  const [isConfirming, setIsConfirming] = useState(false);

  const amountMinor = fixedAmountMinor ?? parseAmount(text, currency) ?? 0;
  const limitText = createAmountLimitSchema(settings).safeParse(amountMinor).error?.issues[0]?.message;
  const points = earnsPoints ? calculateTransactionPoints('payment', amountMinor, currency) : 0;
  const amountText = formatMoney(amountMinor, currency, {
    omitZeroFraction: fixedAmountMinor === null && !text.includes(DECIMAL_KEY),
  });

  function handleKeyPress(key: string): void {
    playHaptic('selection');
    setText((current) => applyKey(current, key, currency));
  }

  const footer = (
    <>
      <OfflineBanner message={OFFLINE_PAYMENT_TEXT} />
      <Button
        label={limitText ? 'Pay' : `Pay ${formatMoney(amountMinor, currency)}`}
        isDisabled={!isOnline || limitText !== undefined}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Column isFlexible>
      <Column isFlexible aria-hidden={isConfirming}>
        <Screen footer={footer}>
          <Column gap={4} style={styles.centered}>
            {!isCompact && <BusinessCover business={business} height={64} />}
            <Text variant="section" role="heading" isCentered>
              {business.name}
            </Text>
            <Text variant="caption" color="textMuted" isCentered>
              {business.address}
            </Text>
          </Column>
          <Column style={[styles.centered, styles.amount]}>
            <Text
              variant={isCompact || amountText.length > MAX_LARGE_AMOUNT_LENGTH ? 'amount' : 'amountLarge'}
              color={amountMinor === 0 ? 'textMuted' : 'text'}
              aria-live="polite"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {amountText}
            </Text>
            <Column style={styles.note}>
              {limitText ? (
                <Text
                  variant="captionStrong"
                  color={amountMinor > settings.maxAmountMinor ? 'danger' : 'textMuted'}
                  aria-live="polite"
                  isCentered
                >
                  {limitText}
                </Text>
              ) : (
                <PointsPreview points={points} />
              )}
            </Column>
          </Column>
          {fixedAmountMinor === null ? (
            <Keypad hasDecimalKey={getFractionDigits(currency) > 0} onKeyPress={handleKeyPress} />
          ) : (
            <Banner
              tone="neutral"
              icon={LockKeyhole}
              message={label ? `${label}: the business has set this amount.` : 'The business has set this amount.'}
            />
          )}
        </Screen>
      </Column>
      {isConfirming && (
        <PaymentSheet
          charge={{
            request: { type: 'payment', qrCode: code, amountMinor },
            payee: { business, cause: null },
            currency,
          }}
          points={points}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  amount: { flexGrow: 1, justifyContent: 'center' },
  note: { minHeight: 24 },
});
