import type { PaymentSettings } from '@halal/contracts/amounts';
import { formatMoney } from '@halal/domain/money';
import { router, useLocalSearchParams } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { AmountForm } from '../payments/amount/amount-form.tsx';
import { AmountSkeleton } from '../payments/amount/amount-skeleton.tsx';
import { INACTIVE_CAUSE_TEXT } from '../payments/error-texts.ts';
import { usePaymentSettings } from '../transactions/payment-settings.ts';
import { useCause } from './queries.ts';

/** Multiples of the minimum, which suits any currency: 0.50 gives 5, 10, 20 and 50. */
const PRESET_MULTIPLES = [10, 20, 40, 100];

function listPresetAmounts({ minAmountMinor, maxAmountMinor }: PaymentSettings): number[] {
  return PRESET_MULTIPLES.map((multiple) => multiple * minAmountMinor).filter(
    (amountMinor) => amountMinor <= maxAmountMinor,
  );
}

export function DonateScreen(): ReactNode {
  const { id, amount = '' } = useLocalSearchParams<{ id: string; amount?: string }>();
  const causeQuery = useCause(id);
  const settingsQuery = usePaymentSettings();
  const cause = causeQuery.data;
  const settings = settingsQuery.data;

  if (!cause || !settings) {
    return (
      <Screen>
        <QueryPlaceholder query={cause ? settingsQuery : causeQuery} skeleton={<AmountSkeleton />} />
      </Screen>
    );
  }
  if (!cause.isActive) {
    return (
      <Screen>
        <EmptyState
          icon={HandHeart}
          title={cause.title}
          message={INACTIVE_CAUSE_TEXT}
          action={{ label: 'See other causes', onPress: () => router.dismissTo('/give') }}
        />
      </Screen>
    );
  }

  const formatTotal = (totalMinor: number): string =>
    formatMoney(totalMinor, cause.currency, { omitZeroFraction: true });
  return (
    <AmountForm
      recipient={{ type: 'donation', causeId: cause.id }}
      payee={{ business: null, cause: { id: cause.id, title: cause.title, photo: cause.photo } }}
      caption={`${formatTotal(cause.raisedMinor)} raised of ${formatTotal(cause.goalMinor)}`}
      settings={settings}
      earnsPoints
      initialText={amount}
      presetAmountsMinor={listPresetAmounts(settings)}
    />
  );
}
