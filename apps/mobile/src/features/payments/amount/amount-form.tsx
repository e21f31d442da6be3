import { createAmountLimitSchema, type PaymentSettings } from '@halal/contracts/amounts';
import { formatMoney, getFractionDigits, parseAmount } from '@halal/domain/money';
import { calculateTransactionPoints } from '@halal/domain/transaction-points';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../device/hooks.ts';
import { useServices } from '../../../device/services.ts';
import { Banner, OfflineBanner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Recipient } from '../../transactions/attempts.ts';
import { getPayeeName } from '../../transactions/descriptions.ts';
import { PayeeCover, type Payee } from '../../transactions/payee-cover.tsx';
import { OFFLINE_TEXTS } from '../error-texts.ts';
import { PaymentSheet } from '../payment-sheet.tsx';
import { useIsCompactWindow, useIsShortWindow } from '../use-compact-window.ts';
import { AmountDisplay } from './amount-display.tsx';
import { applyKey, formatKeypadText, toKeypadText } from './keypad-input.ts';
import { Keypad } from './keypad.tsx';

const SUBMIT_LABELS = { payment: 'Pay', donation: 'Donate' };

interface AmountFormProps {
  recipient: Recipient;
  payee: Payee;
  /** The line beneath the payee's name. */
  caption: string | null;
  settings: PaymentSettings;
  earnsPoints: boolean;
  /** The decimal amount of a failed attempt, from the route. Invalid text is ignored. */
  initialText: string;
  /** Replaces the keypad. */
  fixedAmountMinor?: number | null;
  fixedAmountLabel?: string | null;
  presetAmountsMinor?: number[];
}

function PayeeHeading({ payee, caption }: Pick<AmountFormProps, 'payee' | 'caption'>): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <Column gap={10} style={styles.heading}>
      {!isCompact && <PayeeCover payee={payee} size={64} />}
      <Column gap={2}>
        <Text variant="section" role="heading" isCentered>
          {getPayeeName(payee)}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {caption}
        </Text>
      </Column>
    </Column>
  );
}

/** Takes the amount of a payment or a donation, and opens the payment sheet. */
export function AmountForm({
  recipient,
  payee,
  caption,
  settings,
  earnsPoints,
  initialText,
  fixedAmountMinor = null,
  fixedAmountLabel,
  presetAmountsMinor = [],
}: AmountFormProps): ReactNode {
  const { currency } = settings;
  const { playHaptic } = useServices();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const [text, setText] = useState(() => toKeypadText(parseAmount(initialText, currency), currency));
  const [isConfirming, setIsConfirming] = useState(false);

  const isFixed = fixedAmountMinor !== null;
  const amountMinor = fixedAmountMinor ?? parseAmount(text, currency) ?? 0;
  const amountText = formatMoney(amountMinor, currency);
  const limitText = createAmountLimitSchema(settings).safeParse(amountMinor).error?.issues[0]?.message;
  const points = earnsPoints ? calculateTransactionPoints(recipient.type, amountMinor, currency) : 0;
  const submitLabel = SUBMIT_LABELS[recipient.type];

  function handleKeyPress(key: string): void {
    playHaptic('selection');
    setText((current) => applyKey(current, key, currency));
  }

  const footer = (
    <>
      <OfflineBanner message={OFFLINE_TEXTS[recipient.type]} />
      <Button
        label={limitText ? submitLabel : `${submitLabel} ${amountText}`}
        isDisabled={!isOnline || limitText !== undefined}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Column isFlexible>
      <Column isFlexible aria-hidden={isConfirming}>
        <Screen title={isShortWindow ? getPayeeName(payee) : undefined} footer={footer}>
          {!isShortWindow && <PayeeHeading payee={payee} caption={caption} />}
          <AmountDisplay
            label={fixedAmountLabel}
            amountText={isFixed ? amountText : formatKeypadText(text, currency)}
            isZero={amountMinor === 0}
            limitText={limitText}
            isAboveLimit={amountMinor > settings.maxAmountMinor}
            points={points}
          />
          {presetAmountsMinor.length > 0 && (
            <Row isWrapping style={styles.presets}>
              {presetAmountsMinor.map((presetMinor) => (
                <Chip
                  key={presetMinor}
                  label={formatMoney(presetMinor, currency, { omitZeroFraction: true })}
                  isSelected={presetMinor === amountMinor}
                  onPress={() => setText(toKeypadText(presetMinor, currency))}
                />
              ))}
            </Row>
          )}
          {isFixed ? (
            <Banner tone="neutral" icon={LockKeyhole} message="The business has set this amount." />
          ) : (
            <Keypad hasDecimalKey={getFractionDigits(currency) > 0} onKeyPress={handleKeyPress} />
          )}
        </Screen>
      </Column>
      {isConfirming && (
        <PaymentSheet
          charge={{ request: { ...recipient, amountMinor }, payee, currency }}
          points={points}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  presets: { justifyContent: 'center' },
});
