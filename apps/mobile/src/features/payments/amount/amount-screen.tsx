import { ApiError } from '@halal/contracts/client';
import { resolveMerchantCode } from '@halal/contracts/merchant-codes';
import { parseAmount } from '@halal/domain/money';
import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../../data/queries.ts';
import { useIsOnline } from '../../../device/hooks.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Column } from '../../../ui/layout.tsx';
import { QueryPlaceholder } from '../../../ui/query-view.tsx';
import { goBack, Screen } from '../../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton.tsx';
import { RADIUS } from '../../../ui/theme.ts';
import { useIsSignedIn } from '../../auth/session.ts';
import { usePaymentSettings } from '../../transactions/payment-settings.ts';
import { REFUSAL_TEXTS } from '../error-texts.ts';
import { GuestPaymentScreen } from '../guest-payment-screen.tsx';
import { OfflinePaymentScreen } from '../offline-payment-screen.tsx';
import { AmountForm } from './amount-form.tsx';

function AmountSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={14} style={styles.skeleton}>
        <SkeletonBlock width={64} height={64} radius={RADIUS.input} />
        <SkeletonBlock width="45%" height={22} />
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="55%" height={72} radius={RADIUS.card} />
      </Column>
    </Skeleton>
  );
}

/** `amount` is the text of an earlier try that failed. */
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
          title="You can't pay here"
          message={refusalText}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (merchantCode.data && settings.data) {
    const initialText = parseAmount(amount, settings.data.currency) === null ? '' : amount;
    return <AmountForm merchantCode={merchantCode.data} settings={settings.data} initialText={initialText} />;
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

const styles = StyleSheet.create({ skeleton: { alignItems: 'center' } });
