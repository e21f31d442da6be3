import { ApiError, hasErrorCode } from '@halal/contracts/client';
import { resolveMerchantCode } from '@halal/contracts/merchant-codes';
import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../data/queries.ts';
import { useIsOnline } from '../../../device/hooks.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { QueryPlaceholder } from '../../../ui/query-view.tsx';
import { goBack, Screen } from '../../../ui/screen.tsx';
import { useIsSignedIn } from '../../auth/session.ts';
import { usePaymentSettings } from '../../transactions/payment-settings.ts';
import { REFUSAL_TEXTS } from '../error-texts.ts';
import { GuestPaymentScreen } from '../guest-payment-screen.tsx';
import { OfflinePaymentScreen } from '../offline-payment-screen.tsx';
import { AmountForm } from './amount-form.tsx';
import { AmountSkeleton } from './amount-skeleton.tsx';

function MerchantAmount(): ReactNode {
  const { code, amount = '' } = useLocalSearchParams<{ code: string; amount?: string }>();
  const merchantCode = useApiQuery(['merchant-code', code], (client) => resolveMerchantCode(client, code));
  const settings = usePaymentSettings();
  const isOnline = useIsOnline();

  const refusalText = merchantCode.error instanceof ApiError ? REFUSAL_TEXTS[merchantCode.error.code] : undefined;
  if (refusalText) {
    return (
      <Screen>
        <EmptyState
          icon={Ban}
          tone="accent"
          title={
            hasErrorCode(merchantCode.error, 'merchant_code_not_found') ? 'Code not recognized' : "You can't pay here"
          }
          message={refusalText}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (merchantCode.data && settings.data) {
    const { business, earnsPoints, fixedAmountMinor, label } = merchantCode.data;
    return (
      <AmountForm
        recipient={{ type: 'payment', qrCode: merchantCode.data.code }}
        payee={{ business, cause: null }}
        caption={business.address}
        settings={settings.data}
        earnsPoints={earnsPoints}
        initialText={amount}
        fixedAmountMinor={fixedAmountMinor}
        fixedAmountLabel={label}
      />
    );
  }
  if (!isOnline) return <OfflinePaymentScreen />;
  return (
    <Screen>
      <QueryPlaceholder query={merchantCode.data ? settings : merchantCode} skeleton={<AmountSkeleton />} />
    </Screen>
  );
}

/** A QR code's link opens this route. It is public, so that the code is still there after signing in. */
export function AmountScreen(): ReactNode {
  return useIsSignedIn() ? <MerchantAmount /> : <GuestPaymentScreen />;
}
