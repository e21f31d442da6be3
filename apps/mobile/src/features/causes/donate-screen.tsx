import { createAmountLimitSchema, createAmountTextSchema, type PaymentSettings } from '@halal/contracts/amounts';
import type { Cause } from '@halal/contracts/causes';
import { formatDecimalAmount, formatMoney } from '@halal/domain/money';
import { calculateTransactionPoints } from '@halal/domain/transaction-points';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../device/hooks.ts';
import { OfflineBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ChoiceField, type Choice } from '../../ui/choice-field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { FONT_FAMILIES } from '../../ui/theme.ts';
import { PaymentSheet } from '../payments/payment-sheet.tsx';
import { PointsPreview } from '../payments/points-preview.tsx';
import { CauseCover } from '../transactions/payee-cover.tsx';
import { usePaymentSettings } from '../transactions/payment-settings.ts';
import { CauseProgress } from './cause-progress.tsx';
import { useCause } from './queries.ts';

/** Multiples of the minimum, which suits any currency: 0.50 gives 5, 10, 20, 50 and 100. */
const PRESET_MULTIPLES = [10, 20, 40, 100, 200];

function listPresets({ currency, minAmountMinor, maxAmountMinor }: PaymentSettings): Choice<number>[] {
  return PRESET_MULTIPLES.map((multiple) => multiple * minAmountMinor)
    .filter((value) => value <= maxAmountMinor)
    .map((value) => ({ value, label: formatMoney(value, currency, { omitZeroFraction: true }) }));
}

function DonateForm({
  cause,
  settings,
  initialText,
}: {
  cause: Cause;
  settings: PaymentSettings;
  initialText: string;
}): ReactNode {
  const { currency } = settings;
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const { data: amountMinor, error } = createAmountTextSchema(currency)
    .pipe(createAmountLimitSchema(settings))
    .safeParse(text);
  const points = calculateTransactionPoints('donation', amountMinor ?? 0, currency);
  const payee = { business: null, cause: { id: cause.id, title: cause.title, photo: cause.photo } };

  function submitAmount(): void {
    setIsSubmitted(true);
    setIsConfirming(amountMinor !== undefined);
  }

  const footer = (
    <>
      <OfflineBanner message="You're offline. A connection is needed to donate." />
      <Button
        label={amountMinor ? `Donate ${formatMoney(amountMinor, currency)}` : 'Donate'}
        isDisabled={!isOnline}
        onPress={submitAmount}
      />
    </>
  );

  return (
    <Column isFlexible>
      <Column isFlexible aria-hidden={isConfirming}>
        <Screen title="Donate" footer={footer}>
          <Card>
            <Row gap={12}>
              <CauseCover photo={cause.photo} height={56} />
              <Column isFlexible>
                <Text variant="rowTitle">{cause.title}</Text>
              </Column>
            </Row>
            <CauseProgress cause={cause} />
          </Card>
          <ChoiceField
            label="Choose an amount"
            choices={listPresets(settings)}
            value={amountMinor}
            onChange={(value) => setText(formatDecimalAmount(value, currency))}
          />
          <TextField
            label={`Amount in ${currency}`}
            value={text}
            onChangeText={setText}
            error={isSubmitted ? error?.issues[0]?.message : undefined}
            hint="Choose one above, or type your own."
            inputMode="decimal"
            style={styles.amount}
          />
          <Row>
            <PointsPreview points={points} />
          </Row>
        </Screen>
      </Column>
      {isConfirming && amountMinor !== undefined && (
        <PaymentSheet
          charge={{ request: { type: 'donation', causeId: cause.id, amountMinor }, payee, currency }}
          points={points}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

/** `amount` is the text of an earlier try that failed. */
export function DonateScreen(): ReactNode {
  const { id, amount = '' } = useLocalSearchParams<{ id: string; amount?: string }>();
  const cause = useCause(id);
  const settings = usePaymentSettings();
  if (cause.data && settings.data)
    return <DonateForm cause={cause.data} settings={settings.data} initialText={amount} />;
  return (
    <Screen title="Donate">
      <QueryPlaceholder query={cause.data ? settings : cause} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 84, fontFamily: FONT_FAMILIES.extraBold, fontSize: 40, textAlign: 'center' },
});
